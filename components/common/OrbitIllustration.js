import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import Emoji from "./Emoji";
import Ripple from "./Ripple";
import { THEMES } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

function getDiscStyle(centerX, centerY, diameter) {
  const radius = diameter / 2;
  return {
    left: centerX - radius,
    top: centerY - radius,
    width: diameter,
    height: diameter,
    borderRadius: radius,
  };
}

/** The brand illustration: one large `emoji` with `satellites` on a dashed ring around it. */
export default function OrbitIllustration({
  emoji,
  satellites = [],
  size = 240,
  tone,
  hasRipple = false,
}) {
  const { accentTone, colors, tones } = useTheme();
  const toneName = tone ?? accentTone;
  // The emoji are drawn for a light background, so the discs are light in both themes.
  const mainDiscColor = THEMES.light.tones[toneName].tint;
  const center = size / 2;
  const satelliteSize = size * 0.21;
  const orbitRadius = center - satelliteSize / 2;
  const mainDiscStyle = [styles.disc, getDiscStyle(center, center, size * 0.5)];

  function renderSatellite(shortcode, index) {
    const angle = Math.PI / 2 + (index * 2 * Math.PI) / satellites.length;
    const discStyle = getDiscStyle(
      center + orbitRadius * Math.cos(angle),
      center + orbitRadius * Math.sin(angle),
      satelliteSize,
    );
    return (
      <View
        key={shortcode}
        style={[styles.disc, styles.satellite, discStyle, { backgroundColor: colors.onSolid }]}
      >
        <Emoji shortcode={shortcode} size={satelliteSize * 0.62} />
      </View>
    );
  }

  return (
    <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
      <Svg width={size} height={size}>
        <Circle
          cx={center}
          cy={center}
          r={orbitRadius}
          fill="none"
          stroke={colors.orbit}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      </Svg>
      {hasRipple && <Ripple style={[mainDiscStyle, { backgroundColor: tones[toneName].text }]} />}
      <View style={[mainDiscStyle, { backgroundColor: mainDiscColor }]}>
        <Emoji shortcode={emoji} size={size * 0.31} />
      </View>
      {satellites.map(renderSatellite)}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: "center" },
  disc: { position: "absolute", alignItems: "center", justifyContent: "center" },
  satellite: { boxShadow: "0 3px 10px rgba(0, 0, 0, 0.14)" },
});
