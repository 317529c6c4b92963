import { StyleSheet, View } from "react-native";

import TabButton from "./TabButton";
import ThemedText from "./ThemedText";
import UnreadIndicator from "./UnreadIndicator";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** Tabs within a screen. Each option is `{value, label, hasIndicator?, accessibilityLabel?}`. */
export default function SegmentedControl({ options, value, onChange }) {
  const { colors, tones } = useTheme();

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: tones.neutral.tint }]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <TabButton
            key={option.value}
            label={option.accessibilityLabel ?? option.label}
            index={index}
            tabCount={options.length}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && [styles.selectedThumb, { backgroundColor: colors.raisedSurface }],
              ]}
            >
              <View>
                <ThemedText
                  variant={isSelected ? "labelBold" : "label"}
                  color={isSelected ? "accent" : "secondaryText"}
                  align="center"
                  maxFontSizeMultiplier={1.4}
                >
                  {option.label}
                </ThemedText>
                {option.hasIndicator && (
                  <View style={styles.indicator}>
                    <UnreadIndicator />
                  </View>
                )}
              </View>
            </View>
          </TabButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.pill },
  segment: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selectedThumb: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.14)" },
  indicator: { position: "absolute", top: 0, right: -6 },
});
