import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "./IconButton";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { MAX_FONT_SCALES, RADIUS, SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import useAutoDismiss from "../../hooks/useAutoDismiss";
import useTranslation from "../../hooks/useTranslation";

const DISPLAY_DURATION_MS = 5000;

/** Announces something over any screen, and calls `onDismiss` after a few seconds. */
export default function SlideInBanner({ leading, title, body, onPress, onDismiss }) {
  const { system } = useServices();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const label = `${title}. ${body}`;

  useEffect(() => {
    system.announceMessage(label);
  }, [label, system]);

  useAutoDismiss(label, DISPLAY_DURATION_MS, onDismiss);

  return (
    <Animated.View
      entering={FadeInUp.duration(220)}
      exiting={FadeOutUp.duration(160)}
      style={[
        styles.banner,
        {
          top: insets.top + SPACING.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <Touchable aria-label={label} onPress={onPress} style={styles.content}>
        {leading}
        <View style={styles.text}>
          <ThemedText
            variant="labelBold"
            maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            numberOfLines={2}
          >
            {title}
          </ThemedText>
          <ThemedText
            variant="label"
            maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            color="secondaryText"
            numberOfLines={2}
          >
            {body}
          </ThemedText>
        </View>
      </Touchable>
      <IconButton icon="close" size={20} label={t("notifications.dismiss")} onPress={onDismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: "0 6px 20px #00000040",
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
});
