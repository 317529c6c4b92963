import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectReceiptEntity } from "../../state/settlements/selectors";
import { formatCents } from "../../utils/money";
import { describeCredit, describeDoneRun } from "../../utils/receiptText";
import ListRow from "../common/ListRow";
import ThemedText from "../common/ThemedText";
import UserAvatar from "../common/UserAvatar";

/** One person's netted balance. With a single settlement behind it, it opens that receipt. */
export default function BalanceRow({ balance: { userId, settlements, creditCents } }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t, language } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { firstName } = useUserName(userId);
  const run = useSelector((state) => selectReceiptEntity(state, "runs", settlements[0].runId));
  const isSingle = settlements.length === 1 && Boolean(run?.doneAt);
  const label = describeCredit(creditCents, firstName, t);

  function handlePress() {
    if (isSingle) {
      navigation.navigate("Receipt", { requestId: settlements[0].id });
    } else {
      navigation.navigate("Balance", { userId });
    }
  }

  const payLabel = (
    <View style={[styles.payLabel, { backgroundColor: colors.primary }]}>
      <ThemedText variant="labelBold" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {t("settlements.payment.pay")}
      </ThemedText>
    </View>
  );

  return (
    <ListRow
      hasWideTrailing
      leading={<UserAvatar userId={userId} />}
      title={creditCents === 0 ? label : `${label} ${formatCents(Math.abs(creditCents))}`}
      subtitle={
        isSingle
          ? describeDoneRun(run, language)
          : t("receipts.receiptCount", { count: settlements.length })
      }
      trailing={creditCents < 0 && !isCompact ? payLabel : undefined}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  payLabel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
