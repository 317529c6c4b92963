import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import Icon from "./Icon";
import { useTheme } from "../../contexts/ThemeContext";

const SIZE = 28;

/** The round mark of a checkbox or radio button. Its parent supplies the role and the state. */
export default function CheckMark({ checked }) {
  const { colors } = useTheme();
  const scale = useSharedValue(checked ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: scale.get(),
    transform: [{ scale: Math.max(scale.get(), 0) }],
  }));

  useEffect(() => {
    scale.set(withSpring(checked ? 1 : 0, { duration: 220, dampingRatio: 0.6 }));
  }, [checked, scale]);

  return (
    <View aria-hidden>
      <View
        style={[
          styles.circle,
          styles.outline,
          { borderColor: checked ? colors.accent : colors.outline },
        ]}
      />
      <Animated.View
        style={[styles.circle, styles.fill, { backgroundColor: colors.accent }, fillStyle]}
      >
        <Icon name="checkmark" size={18} color="surface" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
  outline: { borderWidth: 2 },
  fill: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
