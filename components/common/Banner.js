import { StyleSheet, View } from "react-native";

import Emoji from "./Emoji";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

export default function Banner({
  message,
  icon,
  emoji,
  tone = "amber",
  actionLabel,
  onAction,
  style,
}) {
  const { tones } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon name={icon} />}
      {emoji && <Emoji shortcode={emoji} size={24} />}
      <ThemedText variant="label" aria-live="polite" style={styles.message}>
        {message}
      </ThemedText>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <ThemedText variant="labelBold" color="accent" align="right">
            {actionLabel}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "40%",
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
  },
});
