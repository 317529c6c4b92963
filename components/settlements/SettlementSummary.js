import { StyleSheet, View } from "react-native";
import Animated, { LayoutAnimationConfig, ZoomIn } from "react-native-reanimated";
import { Line, Svg } from "react-native-svg";

import { SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import useIsLargeText from "../../hooks/useIsLargeText";
import useTranslation from "../../hooks/useTranslation";
import { describeOutcome, listAmountLines } from "../../utils/receiptText";
import Emoji from "../common/Emoji";
import Icon from "../common/Icon";
import PendingSyncIcon from "../common/PendingSyncIcon";
import ThemedText from "../common/ThemedText";

function AmountLine({ label, amountText, isDeduction }) {
  const color = isDeduction ? "success" : "secondaryText";

  return (
    <View accessible style={styles.line}>
      <ThemedText color={color} style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText color={color}>{amountText}</ThemedText>
    </View>
  );
}

/** Items, tax, tip and gift, and below a dashed rule who owes what. */
export default function SettlementSummary({ receipt }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { state, payeeId, pendingSync } = receipt.settlement;
  const lines = listAmountLines(receipt, t);
  const outcome = describeOutcome(receipt, t);

  useAnnouncement([outcome.label, outcome.amountText].filter(Boolean).join(" "));

  return (
    <View style={styles.summary}>
      {lines.map((line) => (
        <AmountLine key={line.label} {...line} />
      ))}
      <Svg width="100%" height={SPACING.md}>
        <Line x1="0" x2="100%" y1="50%" y2="50%" stroke={colors.orbit} strokeDasharray="4 4" />
      </Svg>
      <LayoutAnimationConfig skipEntering>
        <View style={[styles.line, styles.outcome]}>
          {state === "paid" && !payeeId && (
            <Animated.View entering={ZoomIn}>
              <Icon name="checkmark-circle" size={26} color="success" />
            </Animated.View>
          )}
          <ThemedText variant="bodyBold" style={isLargeText ? styles.fullWidthLabel : styles.label}>
            {outcome.label}
          </ThemedText>
          {pendingSync && <PendingSyncIcon />}
          {outcome.amountText && (
            <ThemedText variant="amount" maxFontSizeMultiplier={1.3}>
              {outcome.amountText}
            </ThemedText>
          )}
          {state === "waived" && (
            <Animated.View entering={ZoomIn}>
              <Emoji shortcode=":wrapped-gift:" size={32} />
            </Animated.View>
          )}
        </View>
      </LayoutAnimationConfig>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  outcome: { minHeight: 32, flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  label: { flex: 1 },
  fullWidthLabel: { flexGrow: 1, flexBasis: "75%" },
});
