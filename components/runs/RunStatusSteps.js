import { StyleSheet, View } from "react-native";

import ProgressTrack from "./ProgressTrack";
import { SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";

const STEPS = ["live", "arrived", "shopping", "done"];

export default function RunStatusSteps({ status }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const currentIndex = STEPS.indexOf(status);

  if (currentIndex === -1) {
    return null;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(`shopping.steps.${status}`)}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={currentIndex + 1}
      style={styles.steps}
    >
      {STEPS.map((step, index) => (
        <View key={step} style={isCompact ? styles.step : [styles.step, styles.equalWidth]}>
          <ProgressTrack
            fraction={index <= currentIndex ? 1 : 0}
            color={colors.accent}
            trackColor={colors.border}
          />
          <ThemedText
            variant={index === currentIndex ? "captionBold" : "caption"}
            color={index === currentIndex ? "accent" : "secondaryText"}
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {t(`shopping.steps.${step}`)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: SPACING.xs },
  step: { flexGrow: 1, flexShrink: 1, minWidth: "15%", gap: SPACING.xs },
  equalWidth: { flexBasis: 0 },
  label: { fontSize: 12 },
});
