import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import LargeAmount from "./LargeAmount";
import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectUserId } from "../../state/session";
import { describeCredit } from "../../utils/receiptText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import UserAvatar from "../common/UserAvatar";

export default function BalanceSummary({ balance: { userId, creditCents, settlements } }) {
  const { t } = useTranslation();
  const ownUserId = useSelector(selectUserId);
  const { firstName } = useUserName(userId);
  const [payerId, payeeId] = creditCents > 0 ? [userId, ownUserId] : [ownUserId, userId];

  return (
    <Card style={styles.card}>
      <View style={styles.parties}>
        <UserAvatar userId={payerId} size={56} />
        <Icon
          name={creditCents === 0 ? "swap-horizontal" : "arrow-forward"}
          size={24}
          color="accent"
        />
        <UserAvatar userId={payeeId} size={56} />
      </View>
      <ThemedText variant="heading" align="center">
        {describeCredit(creditCents, firstName, t)}
      </ThemedText>
      <LargeAmount cents={Math.abs(creditCents)} />
      <ThemedText variant="label" color="secondaryText" align="center">
        {t(creditCents === 0 ? "receipts.balance.evenHint" : "receipts.balance.hint", {
          count: settlements.length,
        })}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 0, marginBottom: SPACING.md, paddingVertical: SPACING.xl },
  parties: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: SPACING.md,
  },
});
