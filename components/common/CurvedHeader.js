import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import HeaderCurve from "./HeaderCurve";
import ThemedText from "./ThemedText";
import { MIN_TARGET_SIZE, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

const MAX_SHORT_TITLE_LENGTH = 24;
const HEADER_TEXT_PROPS = {
  color: "onSolid",
  align: "center",
  numberOfLines: 2,
  maxFontSizeMultiplier: 1.4,
};

export default function CurvedHeader({ title, subtitle, leading, trailing, children }) {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isLongTitle = title.length > MAX_SHORT_TITLE_LENGTH;

  return (
    <View style={[styles.header, { paddingTop: insets.top, backgroundColor: tones.accent.solid }]}>
      <View style={styles.row}>
        <View style={styles.side}>{leading}</View>
        <View style={styles.titles}>
          <ThemedText
            {...HEADER_TEXT_PROPS}
            role="heading"
            variant="title"
            style={isLongTitle && styles.longTitle}
          >
            {title}
          </ThemedText>
          {Boolean(subtitle) && (
            <ThemedText {...HEADER_TEXT_PROPS} variant="label">
              {subtitle}
            </ThemedText>
          )}
        </View>
        <View style={styles.side}>{trailing}</View>
      </View>
      {children}
      <HeaderCurve color={tones.accent.solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 2 },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  side: { width: MIN_TARGET_SIZE },
  titles: { flex: 1 },
  longTitle: { fontSize: 19, lineHeight: 24 },
});
