import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const HEIGHT = 6;

/** A decorative bar that animates to `fraction`, between 0 and 1. */
export default function ProgressTrack({ fraction, color, trackColor, style }) {
  const progress = useSharedValue(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  useEffect(() => {
    progress.set(withTiming(fraction));
  }, [fraction, progress]);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }, style]}>
      <Animated.View style={[styles.track, { backgroundColor: color }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2 },
});
