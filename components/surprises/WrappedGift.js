import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import Emoji from "../common/Emoji";

const SHAKE_ANGLES = [-9, 9, -6, 6, 0];
const SHAKE_COUNT = 4;

/** A gift box that shakes a few times. Reanimated skips the animation under reduced motion. */
export default function WrappedGift({ size }) {
  const angle = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    const steps = SHAKE_ANGLES.map((degrees) => withTiming(degrees, { duration: 90 }));
    angle.set(withRepeat(withDelay(900, withSequence(...steps)), SHAKE_COUNT));
  }, [angle]);

  return (
    <Animated.View style={rotationStyle}>
      <Emoji shortcode=":wrapped-gift:" size={size} />
    </Animated.View>
  );
}
