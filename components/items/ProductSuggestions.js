import { ScrollView, StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import { getItemEmoji } from "../../utils/itemCategory";
import { suggestProducts } from "../../utils/productSuggestions";
import Emoji from "../common/Emoji";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

/** A row of completions for `text`. It scrolls to the screen's edges, past its parent's padding. */
export default function ProductSuggestions({ text, historyTexts, onSelect }) {
  const { tones } = useTheme();
  const { t, language } = useTranslation();
  const suggestions = suggestProducts(text, language, historyTexts);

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
          aria-label={t("items.addSuggestion", { text: suggestion })}
          onPress={() => onSelect(suggestion)}
          style={[styles.suggestion, { backgroundColor: tones.accent.tint }]}
        >
          <Emoji shortcode={getItemEmoji(suggestion)} size={22} />
          <ThemedText variant="label">{suggestion}</ThemedText>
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
