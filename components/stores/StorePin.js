import { StyleSheet, View } from "react-native";

import StoreIcon from "./StoreIcon";
import { useTheme } from "../../contexts/ThemeContext";

const TIP_SIZE = 8;

/** A map marker whose tip is at the centre of its bottom edge. */
export default function StorePin({ category }) {
  const { colors } = useTheme();

  return (
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.frame, { backgroundColor: colors.accent }]}>
        <StoreIcon category={category} />
      </View>
      <View style={[styles.tip, { borderTopColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: "center" },
  frame: { padding: 3, borderRadius: 14 },
  tip: {
    borderTopWidth: TIP_SIZE,
    borderLeftWidth: TIP_SIZE,
    borderRightWidth: TIP_SIZE,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
});
