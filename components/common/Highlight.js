import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "../../contexts/ThemeContext";

const HOLD_DURATION_MS = 900;

/** As the first child, tints its parent briefly when it mounts. Reduced motion skips it. */
export default function Highlight({ tone }) {
  const { tones } = useTheme();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: 150 });
    const fadeOut = withDelay(HOLD_DURATION_MS, withTiming(0, { duration: 700 }));
    opacity.set(withSequence(fadeIn, fadeOut));
  }, [opacity]);

  return <Animated.View style={[styles.tint, { backgroundColor: tones[tone].tint }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  tint: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
