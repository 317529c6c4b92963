import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** One row of a card that a virtualized list draws row by row. */
export default function CardSegment({ isFirst, isLast, style, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, colorStyle, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
