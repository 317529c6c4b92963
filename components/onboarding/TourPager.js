import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { SPACING } from "../../config/theme";

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 60;
const FLING_PROJECTION_SECONDS = 0.15;

/** Shows `pages[pageIndex]`, with the edges of its neighbours, and changes page on a swipe. */
export default function TourPager({ pages, pageIndex, onChange }) {
  const [pageWidth, setPageWidth] = useState(0);
  // A fractional page index, so that a change of width needs no animation.
  const position = useSharedValue(pageIndex);
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));

  useEffect(() => {
    position.set(withTiming(pageIndex));
  }, [position, pageIndex]);

  function handleSwipeEnd({ translationX, velocityX }) {
    const distance = translationX + velocityX * FLING_PROJECTION_SECONDS;
    const nextIndex = pageIndex - Math.sign(distance);
    if (Math.abs(distance) >= SWIPE_DISTANCE && pages[nextIndex]) {
      onChange(nextIndex);
    } else {
      position.set(withTiming(pageIndex));
    }
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(pageIndex - translationX / pageWidth))
    .onEnd(handleSwipeEnd);

  return (
    <GestureDetector gesture={swipe}>
      <View
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.track, { width: `${pages.length * 100}%` }, trackStyle]}>
          {pages.map((page, index) => (
            <View key={page.key} aria-hidden={index !== pageIndex} style={styles.page}>
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1 },
  track: { flexGrow: 1, flexDirection: "row" },
  page: { flex: 1, paddingHorizontal: SPACING.xs },
});
