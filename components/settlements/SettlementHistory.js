import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { MIN_TARGET_SIZE, SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { updateSettlement } from "../../state/settlements/mutations";
import { formatCalendarDay } from "../../utils/dates";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

/** Says who last paid, waived or reopened the settlement, and offers to reopen it. */
export default function SettlementHistory({ receipt }) {
  const dispatch = useDispatch();
  const { t, language } = useTranslation();
  const { settlement, isRunner, counterpartyId, counterpartyName } = receipt;
  const { id, state, stateChangedById, stateChangedAt } = settlement;
  const actor = stateChangedById === counterpartyId ? "counterparty" : "self";
  const description = t(`settlements.history.${state}.${actor}`, { name: counterpartyName });
  const canReopen = state === "paid" || (state === "waived" && isRunner);

  function handleReopen() {
    dispatch(updateSettlement({ requestId: id, state: "open" }));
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginTop: -SPACING.xs },
  text: { flex: 1 },
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", marginVertical: -SPACING.sm },
});
