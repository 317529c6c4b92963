import { ActivityIndicator } from "react-native";
import { useDispatch } from "react-redux";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useTheme } from "../../contexts/ThemeContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { shareAccountExport } from "../../state/account/thunks";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

export default function ExportRow() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { runAction, isRunning } = useAsyncAction(() =>
    dispatch(shareAccountExport()).catch((error) => showSnackbar({ error })),
  );

  return (
    <ListRow
      aria-busy={isRunning}
      leading={<Tile icon="download-outline" tone="blue" />}
      title={t("account.export.title")}
      subtitle={t("account.export.detail")}
      trailing={isRunning ? <ActivityIndicator color={colors.accent} /> : undefined}
      onPress={runAction}
    />
  );
}
