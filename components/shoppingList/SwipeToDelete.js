import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Icon from "../common/Icon";

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
const TIMING = { duration: 160 };

/** Calls `onDelete` after a swipe to the left. The row must also offer a button that deletes. */
export default function SwipeToDelete({ onDelete, children }) {
  const { tones } = useTheme();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .withTestId("swipeToDelete")
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_DISTANCE) {
        offset.set(withTiming(-width, TIMING, () => scheduleOnRN(onDelete)));
      } else {
        offset.set(withTiming(0, TIMING));
      }
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={offsetStyle}>
        {children}
        <View style={[styles.indicator, { backgroundColor: tones.red.solid }]}>
          <Icon name="trash" size={24} color="onSolid" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Lies outside the row's right edge, where the card clips it, and follows the row in.
  indicator: {
    position: "absolute",
    left: "100%",
    width: "200%",
    height: "100%",
    justifyContent: "center",
    paddingLeft: SPACING.xl,
  },
});
