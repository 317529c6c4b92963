import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import HeaderCurve from "../common/HeaderCurve";
import OrbitIllustration from "../common/OrbitIllustration";

const MIN_ILLUSTRATION_SIZE = 140;
const SATELLITES = [
  ":strawberry:",
  ":glass-of-milk:",
  ":avocado:",
  ":baguette-bread:",
  ":hot-beverage:",
];

/** Takes the height that the rest of the screen leaves, and scales its illustration to fit. */
export default function WelcomeHero() {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(MIN_ILLUSTRATION_SIZE);

  return (
    <View style={[styles.hero, { paddingTop: insets.top, backgroundColor: tones.accent.solid }]}>
      <View
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
        style={styles.frame}
      >
        <View style={styles.illustration}>
          <OrbitIllustration
            emoji=":shopping-bags:"
            satellites={SATELLITES}
            size={size}
            tone="amber"
          />
        </View>
      </View>
      <HeaderCurve color={tones.accent.solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  frame: {
    flexGrow: 1,
    minHeight: MIN_ILLUSTRATION_SIZE,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  // Out of the flow, so that its size does not feed back into the measured frame.
  illustration: { position: "absolute" },
});
