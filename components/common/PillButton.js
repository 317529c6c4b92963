import { ActivityIndicator, StyleSheet } from "react-native";

import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { MAX_FONT_SCALES, MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useIsLargeText from "../../hooks/useIsLargeText";

const VARIANT_COLORS = {
  primary: { fill: "primary", border: "primary", label: "onPrimary" },
  secondary: { fill: "surface", border: "outline", label: "text" },
  danger: { fill: "surface", border: "danger", label: "danger" },
  destructive: { fill: "danger", border: "danger", label: "surface" },
  plain: { label: "accent" },
};

function getColorNames(variant, isDisabled) {
  if (!isDisabled) {
    return VARIANT_COLORS[variant];
  }
  return variant === "plain"
    ? { label: "secondaryText" }
    : { fill: "muted", border: "border", label: "secondaryText" };
}

export default function PillButton({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  fillsRow = false,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const colorNames = getColorNames(variant, disabled);
  const colorStyle = {
    backgroundColor: colors[colorNames.fill],
    borderColor: colors[colorNames.border] ?? "transparent",
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      disabledStyle={null}
      style={[
        styles.button,
        isCompact && styles.compact,
        fillsRow && styles.fill,
        colorStyle,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[colorNames.label]} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} color={colorNames.label} />}
      <ThemedText
        variant={isCompact ? "labelBold" : "heading"}
        color={colorNames.label}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
