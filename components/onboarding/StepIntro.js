import { StyleSheet, View } from "react-native";

import { MAX_FONT_SCALES, SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import ThemedText from "../common/ThemedText";
import Tile from "../common/Tile";

/** Explains a form. It is compact, so that the fields stay visible above the keyboard. */
export default function StepIntro({ emoji, message, recipient }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && <Tile emoji={emoji} tone="amber" size={64} />}
      <View style={styles.message}>
        <ThemedText color="secondaryText">{message}</ThemedText>
        {Boolean(recipient) && (
          <ThemedText variant="bodyBold" maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}>
            {recipient}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, marginVertical: SPACING.sm },
  message: { flex: 1 },
});
