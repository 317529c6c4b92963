import { useState } from "react";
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

/**
 * Calls `onDelete` after a swipe to the left. The row must also offer a button that deletes.
 * `children(isSwiping)` renders the row, which should ignore presses while it moves.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const { colors, tones } = useTheme();
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .withTestId("swipeToDelete")
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_DISTANCE) {
        offset.set(withTiming(-width, TIMING, () => scheduleOnRN(onDelete)));
      } else {
        offset.set(withTiming(0, TIMING, () => scheduleOnRN(setIsSwiping, false)));
      }
    });

  return (
    <>
      {isSwiping && (
        <View style={[styles.indicator, { backgroundColor: tones.red.solid }]}>
          <Icon name="trash" size={24} color="onSolid" />
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, offsetStyle]}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    ...StyleSheet.absoluteFill,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACING.xl,
  },
});
