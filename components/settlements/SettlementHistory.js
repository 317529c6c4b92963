import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { MIN_TARGET_SIZE, SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { updateSettlement } from "../../state/settlements/mutations";
import { formatCalendarDay } from "../../utils/dates";
import { formatCents } from "../../utils/money";
import ConfirmSheet from "../common/ConfirmSheet";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

/** Says who last paid, waived or reopened the settlement, and offers to reopen it. */
export default function SettlementHistory({ receipt }) {
  const dispatch = useDispatch();
  const { t, language } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { settlement, isRunner, counterpartyId, counterpartyName } = receipt;
  const { id, state, paidCents, stateChangedById, stateChangedAt } = settlement;
  const actor = stateChangedById === counterpartyId ? "counterparty" : "self";
  const description = t(`settlements.history.${state}.${actor}`, { name: counterpartyName });
  const canReopen = state === "paid" || (state === "waived" && isRunner);

  function reopenSettlement() {
    setIsConfirming(false);
    dispatch(updateSettlement({ requestId: id, state: "open" }));
  }

  function handleReopen() {
    if (paidCents > 0) {
      setIsConfirming(true);
    } else {
      reopenSettlement();
    }
  }

  if (!stateChangedById) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ThemedText variant="caption" color="secondaryText" style={styles.text}>
        {description} · {formatCalendarDay(stateChangedAt, language)}
      </ThemedText>
      {canReopen && (
        <Touchable onPress={handleReopen} style={styles.button}>
          <ThemedText variant="labelBold" color="accent">
            {t("settlements.history.reopen")}
          </ThemedText>
        </Touchable>
      )}
      {paidCents > 0 && (
        <ConfirmSheet
          isVisible={isConfirming}
          emoji=":receipt:"
          title={t("settlements.history.reopenTitle")}
          message={t("settlements.history.reopenMessage", { amount: formatCents(paidCents) })}
          confirmLabel={t("settlements.history.reopenConfirm")}
          onConfirm={reopenSettlement}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginTop: -SPACING.xs },
  text: { flex: 1 },
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", marginVertical: -SPACING.sm },
});
