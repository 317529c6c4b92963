import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import Icon from "./Icon";
import ThemedText from "./ThemedText";
import { FONT_FAMILIES, MAX_FONT_SCALES, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import useIsLargeText from "../../hooks/useIsLargeText";

/** A labelled input with its `error` or `hint` beneath. Other props go to the TextInput. */
export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  leading,
  trailing,
  hint,
  error,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const neutralBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = error ? colors.danger : neutralBorderColor;

  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <ThemedText variant="labelBold">{label}</ThemedText>}
      <View style={[styles.frame, { borderColor, backgroundColor: colors.surface }]}>
        {icon && !isLargeText && (
          <Icon name={icon} color={isFocused ? "accent" : "secondaryText"} />
        )}
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? "dark" : "light"}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          maxFontSizeMultiplier={MAX_FONT_SCALES.content}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            !trailing && styles.inputWithoutTrailing,
            { color: colors.text },
            inputStyle,
          ]}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <ThemedText
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "danger" : "secondaryText"}
        >
          {error || hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 14,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  inputWithoutTrailing: { marginRight: SPACING.sm },
});
