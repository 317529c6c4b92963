import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";

export default function PageDots({ pageCount, pageIndex }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const label = t("onboarding.tour.position", { number: pageIndex + 1, total: pageCount });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: pageCount }, (_value, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { backgroundColor: index === pageIndex ? colors.accent : colors.orbit },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm, marginTop: SPACING.xs },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  currentDot: { width: SPACING.xl },
});
