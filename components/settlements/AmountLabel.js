import { StyleSheet, View } from "react-native";

import useTranslation from "../../hooks/useTranslation";
import { formatCents } from "../../utils/money";
import ThemedText from "../common/ThemedText";

const TONE_BY_STATUS = {
  credit: "green",
  debt: "amber",
  awaitingPrices: "amber",
  waived: "purple",
  paid: "neutral",
};

/** The end of a receipt's row: an amount, unless it is zero, above its `status`. */
export default function AmountLabel({ amountCents, status }) {
  const { t } = useTranslation();

  return (
    <View style={styles.label}>
      {amountCents > 0 && (
        <ThemedText variant="bodyBold" maxFontSizeMultiplier={1.4}>
          {formatCents(amountCents)}
        </ThemedText>
      )}
      {status && (
        <ThemedText variant="captionBold" tone={TONE_BY_STATUS[status]} maxFontSizeMultiplier={1.4}>
          {t(`receipts.status.${status}`)}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: "flex-end" },
});
