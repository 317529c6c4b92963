import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import WrappedGift from "./WrappedGift";
import { THEMES } from "../../config/theme";
import Emoji from "../common/Emoji";

const SIZE = 280;
const DISC_SIZE = 176;
const EMOJI_SIZE = 112;
const CONFETTI_COLORS = ["#FFB23E", "#F0567A", "#3FBF86", "#5C8DFF", "#A277F2"];
// Stepping by the golden angle spreads the pieces evenly without an obvious pattern.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const CONFETTI_PIECES = Array.from({ length: 34 }, (_, index) => {
  const distance = DISC_SIZE / 2 + 12 + index * 1.2;
  return {
    x: distance * Math.cos(index * GOLDEN_ANGLE),
    y: distance * Math.sin(index * GOLDEN_ANGLE),
    degrees: 180 + index * 47,
    shape: {
      height: index % 3 === 0 ? 8 : 16,
      backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
    },
  };
});

function ConfettiPiece({ x, y, degrees, shape, progress }) {
  const burstStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));

  return <Animated.View style={[styles.layer, styles.confetti, shape, burstStyle]} />;
}

/** A gift box that bursts into confetti and `emoji` when `isRevealed` becomes true. */
export default function SurpriseIllustration({ emoji, isRevealed }) {
  const progress = useSharedValue(0);
  const boxStyle = useAnimatedStyle(() => ({
    opacity: clamp(1 - 2 * progress.get(), 0, 1),
    transform: [{ scale: 1 + progress.get() }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: clamp(progress.get(), 0, 1),
    transform: [{ scale: progress.get() }],
  }));

  useEffect(() => {
    const shrink = withTiming(-0.25, { duration: 280 });
    const burst = withSpring(1, { duration: 1100, dampingRatio: 0.6 });
    progress.set(isRevealed ? withSequence(shrink, burst) : 0);
  }, [isRevealed, progress]);

  return (
    <View aria-hidden style={styles.illustration}>
      {CONFETTI_PIECES.map((piece) => (
        <ConfettiPiece key={piece.degrees} {...piece} progress={progress} />
      ))}
      <View style={[styles.layer, styles.disc]} />
      <Animated.View style={[styles.layer, boxStyle]}>
        <WrappedGift size={EMOJI_SIZE} />
      </Animated.View>
      <Animated.View style={[styles.layer, contentStyle]}>
        <Emoji shortcode={emoji} size={EMOJI_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { height: SIZE, alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute" },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: THEMES.light.tones.amber.tint,
  },
  confetti: { width: 8, borderRadius: 4 },
});
