import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const REPEAT_COUNT = 4;
const TIMING = { duration: 1400, easing: Easing.out(Easing.quad) };

/** A shape that doubles in size as it fades, a few times. Reduced motion skips the animation. */
export default function Ripple({ style }) {
  const progress = useSharedValue(0);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: 1 + progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, TIMING), REPEAT_COUNT));
  }, [progress]);

  return <Animated.View style={[style, rippleStyle]} />;
}
