import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { HEADER_CURVE_HEIGHT } from "../../config/theme";

/** The curved edge that hangs below its parent and overlaps the content beneath. */
export default function HeaderCurve({ color }) {
  return (
    <View aria-hidden style={styles.curve}>
      <Svg width="100%" height="100%" viewBox="0 0 100 10" preserveAspectRatio="none">
        <Path d="M0 0H100V0.5C85 7 68 10 50 10S15 7 0 0.5Z" fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: {
    position: "absolute",
    left: 0,
    right: 0,
    // One point of overlap hides the seam at fractional pixel densities.
    bottom: 1 - HEADER_CURVE_HEIGHT,
    height: HEADER_CURVE_HEIGHT,
    pointerEvents: "none",
  },
});
