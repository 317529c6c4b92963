import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { MAX_FONT_SCALES, MIN_TARGET_SIZE, RADIUS, SPACING } from "../../config/theme";
import { useCurrentSnackbar, useShowSnackbar } from "../../contexts/SnackbarContext";
import { useTheme } from "../../contexts/ThemeContext";

export default function Snackbar() {
  const { tones } = useTheme();
  const snackbar = useCurrentSnackbar();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();

  function handleAction() {
    showSnackbar(null);
    snackbar.onAction();
  }

  if (!snackbar || !isFocused) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.bar, { backgroundColor: tones.neutral.solid }]}
    >
      <ThemedText
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
        color="onSolid"
        numberOfLines={3}
        style={styles.message}
      >
        {snackbar.message}
      </ThemedText>
      {snackbar.onAction && (
        <Touchable onPress={handleAction} style={styles.action}>
          <ThemedText
            variant="labelBold"
            maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            color="primary"
          >
            {snackbar.actionLabel}
          </ThemedText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, marginVertical: 14 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
