import { StyleSheet, TextInput, View } from "react-native";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";

export const CODE_LENGTH = 6;

/** One transparent input over six boxes, so that paste and one-time-code autofill work. */
export default function CodeField({ code, hasError, onChange }) {
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();

  function renderBox(_value, index) {
    const isNext = index === code.length;
    const neutralColor = isNext ? colors.accent : colors.outline;
    const colorStyle = {
      backgroundColor: colors.surface,
      borderColor: hasError ? colors.danger : neutralColor,
    };
    return (
      <View key={index} style={[styles.box, isNext && styles.nextBox, colorStyle]}>
        <ThemedText variant="amount" maxFontSizeMultiplier={1.4}>
          {code[index]}
        </ThemedText>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, renderBox)}
      </View>
      <TextInput
        aria-label={t("onboarding.code.label")}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? "dark" : "light"}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(-CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: SPACING.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  nextBox: { borderWidth: 2 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02 },
});
