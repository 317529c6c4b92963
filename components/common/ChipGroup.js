import { StyleSheet, View } from "react-native";

import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { MAX_FONT_SCALES, MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** A single choice among `options`, each `{value, label}`. */
export default function ChipGroup({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.accent, borderColor: colors.accent };
  const unselectedColors = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected ? selectedColors : unselectedColors]}
          >
            <ThemedText
              variant={isSelected ? "labelBold" : "label"}
              maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
              color={isSelected ? "surface" : "text"}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
