import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "../../contexts/ThemeContext";

/** Fades out the content that scrolls behind a floating button. */
export default function BottomGradient() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="bottomGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#bottomGradient)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 88,
    pointerEvents: "none",
  },
});
