import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import useTranslation from "./useTranslation";
import { useShowSnackbar } from "../contexts/SnackbarContext";

/** Returns `showJoinedSnackbar(circleId, circleName)`, which offers to open that circle. */
export default function useJoinedSnackbar() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (circleId, circleName) =>
      showSnackbar({
        message: t("invites.join.joined", { circle: circleName }),
        actionLabel: t("invites.join.open"),
        onAction: () => navigation.navigate("Circle", { circleId }),
      }),
    [navigation, showSnackbar, t],
  );
}
