import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import useTranslation from "../../hooks/useTranslation";

// Even, so that the shapes end opaque if loading outlasts the animation.
const FADE_COUNT = 12;

/** A loading indicator that fades `children`, the shapes of the expected content, in and out. */
export default function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), FADE_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[style, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}
