import { StyleSheet, View } from "react-native";

import Emoji from "./Emoji";
import Icon from "./Icon";
import { useTheme } from "../../contexts/ThemeContext";

/** A tinted rounded square that holds an `emoji` shortcode or an `icon` name. */
export default function Tile({ emoji, icon, tone = "accent", size = 40 }) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      {emoji ? (
        <Emoji shortcode={emoji} size={size * 0.7} />
      ) : (
        <Icon name={icon} size={size * 0.52} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
