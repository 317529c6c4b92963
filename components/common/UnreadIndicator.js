import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";

/** A dot at the top right corner of its parent. The parent's label must announce it. */
export default function UnreadIndicator() {
  const { colors } = useTheme();

  return <View style={[styles.dot, { backgroundColor: colors.unread }]} />;
}

const styles = StyleSheet.create({
  dot: { position: "absolute", top: -1, right: -6, width: 10, height: 10, borderRadius: 5 },
});
