import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** A bordered surface. With `hasRows`, it has no padding and draws a line between its children. */
export default function Card({ hasRows = false, style, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  if (!hasRows) {
    return <View style={[styles.card, styles.padded, colorStyle, style]}>{children}</View>;
  }
  return (
    <View style={[styles.card, colorStyle, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1 },
});
