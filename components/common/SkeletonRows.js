import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import Card from "./Card";
import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";

// Even, so that the rows end opaque if loading outlasts the animation.
const FADE_COUNT = 12;

export default function SkeletonRows({ rowCount = 4 }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: colors.border };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), FADE_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={fadeStyle}>
      <Card hasRows>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.longLine, fill]} />
              <View style={[styles.line, fill]} />
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: "40%", height: 12, borderRadius: 6 },
  longLine: { width: "70%" },
});
