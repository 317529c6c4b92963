import { StyleSheet, View } from "react-native";

import Emoji from "./Emoji";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { MAX_FONT_SCALES, MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import useIsLargeText from "../../hooks/useIsLargeText";

const MAX_SHORT_MESSAGE_LENGTH = 80;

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
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactLayout();
  const isActionBelow = isLargeText || (isCompact && message.length > MAX_SHORT_MESSAGE_LENGTH);

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon name={icon} />}
      {emoji && <Emoji shortcode={emoji} size={24} />}
      <ThemedText
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
        style={styles.message}
      >
        {message}
      </ThemedText>
      {onAction && (
        <Touchable
          onPress={onAction}
          style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
        >
          <ThemedText
            variant="labelBold"
            maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            color={tone === "red" ? "danger" : "accent"}
            align="right"
          >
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
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
  },
  actionBeside: { maxWidth: "40%" },
  actionBelow: { width: "100%", marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
