import { useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Path, Rect, Svg } from "react-native-svg";

import { useServices } from "../../contexts/ServicesContext";

const LIGHT_COLORS = { land: "#EFEBE2", park: "#CFE8C8", water: "#BFDFF0", street: "#FFFFFF" };
const DARK_COLORS = { land: "#252C28", park: "#24402E", water: "#1F3844", street: "#3D4741" };
const STREETS =
  "M0 48H400M0 186H400M52 0V240M128 0V240M282 0V240M352 0V186M128 88H282M205 124V240M0 86H52";
const AVENUES = "M0 132L400 116M232 0L226 122";

/**
 * A static drawing that, like tiles, fails to load offline. A press reports `center`, where the
 * marker is always drawn.
 */
export default function FakeStoreMap({
  label,
  center,
  isDark,
  markerPosition,
  marker,
  onPress,
  onLoadError,
}) {
  const { system } = useServices();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => {
    if (system.getState().network === "offline") {
      onLoadError();
    }
  }, [system, onLoadError]);

  return (
    <Pressable
      role={onPress ? "button" : "img"}
      aria-label={label}
      onPress={() => onPress?.({ lat: center.lat, lon: center.lon })}
      style={styles.map}
    >
      <Svg width="100%" height="100%" viewBox="0 0 400 240" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={240} fill={colors.land} />
        <Rect x={60} y={56} width={60} height={60} rx={8} fill={colors.park} />
        <Rect x={213} y={134} width={61} height={44} rx={8} fill={colors.park} />
        <Path d={STREETS} stroke={colors.street} strokeWidth={5} />
        <Path d={AVENUES} stroke={colors.street} strokeWidth={10} />
        <Path d="M300 240C305 195 345 205 360 170S390 145 400 142V240Z" fill={colors.water} />
      </Svg>
      {markerPosition && <View style={styles.marker}>{marker}</View>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  marker: { position: "absolute", bottom: "50%", alignSelf: "center" },
});
