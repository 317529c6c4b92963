import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useShowSnackbar } from "../contexts/SnackbarContext";

/** Returns `showJoinedSnackbar(circleId, circleName)`, which offers to open that circle. */
export default function useJoinedSnackbar() {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (circleId, circleName) =>
      showSnackbar({
        messageKey: "invites.join.joined",
        values: { circle: circleName },
        actionKey: "invites.join.open",
        onAction: () => navigation.navigate("Circle", { circleId }),
      }),
    [navigation, showSnackbar],
  );
}
