import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Skeleton from "../common/Skeleton";

const BUBBLE_SHAPES = [
  { width: "55%", height: 44 },
  { width: "72%", height: 66 },
  { width: "64%", height: 44, alignSelf: "flex-end" },
  { width: "45%", height: 44 },
];

export default function SkeletonMessages() {
  const { colors } = useTheme();

  return (
    <Skeleton style={styles.thread}>
      {BUBBLE_SHAPES.map((shape, index) => (
        <View key={index} style={[styles.bubble, shape, { backgroundColor: colors.border }]} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: "flex-end", gap: SPACING.sm },
  bubble: { borderRadius: RADIUS.card },
});
