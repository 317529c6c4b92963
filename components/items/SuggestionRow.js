import { ScrollView, StyleSheet } from "react-native";

import { MAX_FONT_SCALES, MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

/** A row of text `suggestions`. It scrolls to the screen's edges, past its parent's padding. */
export default function SuggestionRow({ suggestions, getLabel, renderIcon, onSelect }) {
  const { tones } = useTheme();

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion}
          aria-label={getLabel(suggestion)}
          onPress={() => onSelect(suggestion)}
          style={[styles.suggestion, { backgroundColor: tones.accent.tint }]}
        >
          {renderIcon(suggestion)}
          <ThemedText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}>
            {suggestion}
          </ThemedText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  suggestion: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
