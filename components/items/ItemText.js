import { StyleSheet, View } from "react-native";

import ThemedText from "../common/ThemedText";

/** Draws the result of useItemDescription. */
export default function ItemText({ title, details, status, maxStatusLines, isStruck }) {
  return (
    <View style={styles.lines}>
      <ThemedText color={isStruck ? "secondaryText" : "text"} style={isStruck && styles.struck}>
        {title}
      </ThemedText>
      {Boolean(details) && (
        <ThemedText variant="caption" color="secondaryText">
          {details}
        </ThemedText>
      )}
      {status && (
        <ThemedText variant="caption" tone={status.tone} numberOfLines={maxStatusLines}>
          {status.text}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
});
