import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import useConfirmation from "../../hooks/useConfirmation";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { cancelSurprise, createSurprise, deliverRequest } from "../../state/runs/mutations";
import { selectItemById, selectOwnActiveRun } from "../../state/runs/selectors";
import { getItemTitle } from "../../utils/itemTitle";
import ButtonRow from "../common/ButtonRow";
import Card from "../common/Card";
import ConfirmSheet from "../common/ConfirmSheet";
import PendingSyncIcon from "../common/PendingSyncIcon";
import PillButton from "../common/PillButton";
import ThemedText from "../common/ThemedText";
import Tile from "../common/Tile";

/** A surprise that the user has yet to hand over. */
export default function PendingSurpriseCard({ request: { id, runId, requesterId, pendingSync } }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const { firstName: name } = useUserName(requesterId);
  const item = useSelector((state) => selectItemById(state, id));
  const isOnActiveRun = useSelector((state) => selectOwnActiveRun(state)?.id === runId);
  // Delivery reveals the surprise and cannot be undone.
  const { requestConfirmation, sheetProps } = useConfirmation(handleDeliver);
  const text = item && getItemTitle(item);

  function handleDeliver() {
    dispatch(deliverRequest({ id }));
    system.playSuccessHaptic();
    showSnackbar({ messageKey: "surprises.pending.delivered", values: { name } });
  }

  function restoreSurprise() {
    const surprise = { id: system.createId(), recipientId: requesterId, text };
    dispatch(createSurprise(isOnActiveRun ? { ...surprise, runId } : surprise));
  }

  function handleCancel() {
    dispatch(cancelSurprise({ id }));
    showSnackbar({
      messageKey: "surprises.pending.cancelled",
      values: { name },
      actionKey: "common.undo",
      onAction: restoreSurprise,
    });
  }

  return (
    <Card>
      <View style={styles.row}>
        <Tile emoji=":wrapped-gift:" tone="berry" size={48} />
        <View style={styles.text}>
          <ThemedText variant="bodyBold">{text}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {t("surprises.pending.subtitle", { name })}
          </ThemedText>
        </View>
        {pendingSync && <PendingSyncIcon />}
      </View>
      <ButtonRow>
        <PillButton
          isCompact
          variant="secondary"
          label={t("common.cancel")}
          aria-label={t("surprises.pending.cancel", { name })}
          onPress={handleCancel}
          style={styles.button}
        />
        <PillButton
          isCompact
          label={t("surprises.pending.markDelivered")}
          onPress={requestConfirmation}
          style={styles.button}
        />
      </ButtonRow>
      <ConfirmSheet
        {...sheetProps}
        emoji=":wrapped-gift:"
        title={t("surprises.delivery.title", { name })}
        message={t("surprises.delivery.message", { name })}
        confirmLabel={t("surprises.delivery.confirm")}
        cancelLabel={t("surprises.delivery.cancel")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
