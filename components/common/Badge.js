import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import ThemedText from "./ThemedText";
import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

export default function Badge({ label, icon, tone = "accent" }) {
  const { tones } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <ThemedText
        variant="captionBold"
        tone={tone}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
