import { StyleSheet, View } from "react-native";

import ThemedText from "./ThemedText";
import { SPACING } from "../../config/theme";

export default function SectionHeading({ title, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
