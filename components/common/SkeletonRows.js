import { StyleSheet, View } from "react-native";

import Card from "./Card";
import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";

export default function SkeletonRows({ rowCount = 4 }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const fill = { backgroundColor: colors.muted };

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: "40%", height: 12, borderRadius: 6 },
  longLine: { width: "70%" },
});
