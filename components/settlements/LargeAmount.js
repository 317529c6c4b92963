import { StyleSheet } from "react-native";

import { FONT_FAMILIES } from "../../config/theme";
import { formatCents } from "../../utils/money";
import ThemedText from "../common/ThemedText";

export default function LargeAmount({ cents }) {
  return (
    <ThemedText
      selectable
      variant="display"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={styles.amount}
    >
      {formatCents(cents)}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  // The title font draws the digit 1 like a capital I.
  amount: { fontFamily: FONT_FAMILIES.bold },
});
