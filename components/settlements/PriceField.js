import { useState } from "react";
import { Platform, StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import { FONT_FAMILIES, MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import usePriceDraft from "../../hooks/usePriceDraft";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";

const MIN_WIDTH = 72;
const CHARACTER_WIDTH = 11;
const MAX_WIDTH = 112;
const MAX_FONT_SCALE = 1.4;

/**
 * A compact amount input. It calls `onChange(cents | null)` on blur, submit and unmount. With
 * `onNext`, its return key reads Next and keeps the keyboard open. Other props go to the TextInput.
 */
export default function PriceField({ label, valueCents = null, onChange, onNext, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { text, errorMessage, changeText, commitDraft } = usePriceDraft(valueCents, onChange);
  const [isFocused, setIsFocused] = useState(false);

  const textWidth = Math.min(Math.max(text.length * CHARACTER_WIDTH, MIN_WIDTH), MAX_WIDTH);
  const width = (errorMessage ? MAX_WIDTH : textWidth) * Math.min(fontScale, MAX_FONT_SCALE);
  const neutralBorderColor = isFocused ? colors.accent : colors.muted;
  const stateStyle = {
    color: colors.text,
    backgroundColor: isFocused ? colors.surface : colors.muted,
    borderColor: errorMessage ? colors.danger : neutralBorderColor,
    fontFamily: text ? FONT_FAMILIES.bold : FONT_FAMILIES.regular,
  };

  useAnnouncement(errorMessage);

  function handleFocus(event) {
    setIsFocused(true);
    inputProps.onFocus?.(event);
  }

  function handleBlur() {
    setIsFocused(false);
    commitDraft();
  }

  function handleSubmit() {
    if (commitDraft()) {
      onNext?.();
    }
  }

  return (
    <View style={[styles.field, { width }]}>
      <TextInput
        aria-label={label}
        placeholder={t("settlements.price.placeholder")}
        placeholderTextColor={colors.secondaryText}
        keyboardType="decimal-pad"
        keyboardAppearance={isDark ? "dark" : "light"}
        enterKeyHint={onNext ? "next" : "done"}
        // The iOS number pad has no return key, so React Native adds a button with this label.
        inputAccessoryViewButtonLabel={t(onNext ? "settlements.price.next" : "common.done")}
        submitBehavior={onNext ? "submit" : "blurAndSubmit"}
        selectTextOnFocus={valueCents !== null}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        value={text}
        onChangeText={changeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        onSubmitEditing={handleSubmit}
        style={[styles.input, stateStyle]}
      />
      {Boolean(errorMessage) && (
        <ThemedText
          role="alert"
          variant="captionBold"
          color="danger"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {errorMessage}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
    fontSize: 15,
    ...Platform.select({
      // Android treats a centred input as scrollable, so a drag from it would not scroll the list.
      android: { textAlign: "left", paddingLeft: 10, paddingRight: 0 },
      default: { textAlign: "center", paddingHorizontal: SPACING.xs },
    }),
  },
});
