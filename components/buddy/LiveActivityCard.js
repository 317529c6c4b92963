import { StyleSheet, View } from "react-native";

import BuddyAvatar from "./BuddyAvatar";
import { RADIUS, SPACING, THEMES } from "../../config/theme";
import ThemedText from "../common/ThemedText";

const { colors } = THEMES.dark;
const LINE_PROPS = { numberOfLines: 1, allowFontScaling: false };

/** A preview of the Live Activity's Lock Screen layout, from the same props. */
export default function LiveActivityCard({
  caption,
  headline,
  countText,
  progress,
  cartText,
  newItemsText,
}) {
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <BuddyAvatar size={46} />
        <View style={styles.titles}>
          <ThemedText {...LINE_PROPS} variant="caption" style={styles.secondaryText}>
            {caption}
          </ThemedText>
          <ThemedText {...LINE_PROPS} variant="heading" color="onSolid">
            {headline}
          </ThemedText>
        </View>
        <ThemedText {...LINE_PROPS} variant="heading" color="primary">
          {countText}
        </ThemedText>
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      </View>
      <ThemedText {...LINE_PROPS} variant="caption" style={styles.secondaryText}>
        {cartText}
      </ThemedText>
      <ThemedText {...LINE_PROPS} variant="caption" color="primary">
        {newItemsText}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 14, borderRadius: 22, backgroundColor: colors.background },
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
  secondaryText: { color: colors.secondaryText },
  track: { marginVertical: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  progress: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
});
