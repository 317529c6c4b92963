import { StyleSheet, View } from "react-native";

import { SPACING } from "../../config/theme";

/** A row of PillButtons that wraps. Those with `fillsRow` share the remaining width. */
export default function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
