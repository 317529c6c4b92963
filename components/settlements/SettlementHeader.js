import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { MIN_TARGET_SIZE, SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import useTranslation from "../../hooks/useTranslation";
import { selectUserById } from "../../state/users";
import Badge from "../common/Badge";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import UserAvatar from "../common/UserAvatar";

function DeliveryBadge({ receipt: { request, settlement, isRunner } }) {
  const { t } = useTranslation();

  if (request.status === "delivered") {
    const icon = request.pendingSync ? "time-outline" : "checkmark";
    return <Badge tone="green" icon={icon} label={t("settlements.delivery.delivered")} />;
  }
  if (!isRunner) {
    return <Badge tone="blue" icon="car-outline" label={t("settlements.delivery.inTransit")} />;
  }
  const isOnMe = request.onMe && settlement.state === "waived";
  return isOnMe && <Badge tone="purple" icon="heart" label={t("settlements.onMe.title")} />;
}

/** The other party and the delivery status. The runner also sees the drop-off address. */
export default function SettlementHeader({ receipt, onPress }) {
  const { t } = useTranslation();
  const { items, isRunner, counterpartyId, counterpartyName } = receipt;
  const address = useSelector((state) => selectUserById(state, counterpartyId)?.address);
  const itemCount = t("items.count", { count: items.filter((item) => item.checked).length });
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.header}>
      {!isLargeText && <UserAvatar userId={counterpartyId} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <ThemedText variant="heading" style={styles.name}>
            {isRunner ? counterpartyName : t("receipts.from", { name: counterpartyName })}
          </ThemedText>
          <DeliveryBadge receipt={receipt} />
        </View>
        <ThemedText variant="caption" color="secondaryText">
          {[itemCount, isRunner && address].filter(Boolean).join(isLargeText ? "\n" : " · ")}
        </ThemedText>
      </View>
      {onPress && <Icon name="chevron-forward" color="secondaryText" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
