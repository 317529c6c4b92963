import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";

import { useShowSnackbar } from "../contexts/SnackbarContext";
import { selectRunById } from "../state/runs/selectors";

/**
 * Returns a function that shows `messageKey` for a claimed entry or pin, with a link to its run if
 * the user may see it. After a delete it replaces Undo, whose unclaimed copy could be bought twice.
 */
export default function useClaimSnackbar() {
  const navigation = useNavigation();
  const store = useStore();
  const showSnackbar = useShowSnackbar();

  return function showClaimSnackbar(messageKey, { text, claimedRunId }) {
    const run = selectRunById(store.getState(), claimedRunId);
    showSnackbar({
      messageKey,
      values: { text },
      actionKey: "list.claim.openRun",
      onAction: run && (() => navigation.navigate("Run", { runId: run.id })),
    });
  };
}
