import { StyleSheet, View } from "react-native";

import Card from "./Card";
import Skeleton from "./Skeleton";
import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

export default function SkeletonRows({ rowCount = 4 }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.border };

  return (
    <Skeleton>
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
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: "40%", height: 12, borderRadius: 6 },
  longLine: { width: "70%" },
});
