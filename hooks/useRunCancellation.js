import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import useConfirmation from "./useConfirmation";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { cancelRun } from "../state/runs/mutations";

/** A useConfirmation that cancels the run and returns to Home. */
export default function useRunCancellation(runId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();

  return useConfirmation(() => {
    dispatch(cancelRun({ id: runId }));
    navigation.navigate("MainTabs", { screen: "Home" }, { pop: true });
    showSnackbar({ messageKey: "shopping.cancel.done" });
  });
}
