import { StyleSheet, Text, View } from "react-native";

import { AVATAR_COLORS, FONT_FAMILIES } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { abbreviateName } from "../../utils/text";

const MIN_FONT_SIZE = 12;

function getBackgroundColor(name) {
  const hash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** A decorative disc with the initials of `name`; one initial when it is small. */
export default function Avatar({ name, size = 40, style }) {
  const { colors } = useTheme();
  const initials = [...abbreviateName(name)].slice(0, size < 32 ? 1 : 2).join("");
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const fontSize = Math.max(size * 0.38, MIN_FONT_SIZE);

  return (
    <View
      aria-hidden
      style={[styles.disc, shape, { backgroundColor: getBackgroundColor(name) }, style]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { color: colors.onSolid, fontSize }]}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
  initials: { fontFamily: FONT_FAMILIES.bold },
});
