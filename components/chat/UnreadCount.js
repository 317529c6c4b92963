import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import ThemedText from "../common/ThemedText";

const MAX_DISPLAYED_COUNT = 99;
const MIN_DIAMETER = 24;
const MAX_FONT_SCALE = 1.4;

export default function UnreadCount({ count }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const diameter = MIN_DIAMETER * Math.min(fontScale, MAX_FONT_SCALE);
  const shape = { minWidth: diameter, minHeight: diameter };

  return (
    <View style={[styles.badge, shape, { backgroundColor: colors.accent }]}>
      <ThemedText
        variant="captionBold"
        color="surface"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: "center", paddingHorizontal: 7, borderRadius: RADIUS.pill },
});
