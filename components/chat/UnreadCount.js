import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import ThemedText from "../common/ThemedText";

const MAX_DISPLAYED_COUNT = 99;

export default function UnreadCount({ count }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <ThemedText variant="captionBold" color="surface" align="center" maxFontSizeMultiplier={1.4}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24, paddingHorizontal: 7, paddingVertical: 3, borderRadius: RADIUS.pill },
});
