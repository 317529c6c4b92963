import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "../../contexts/ThemeContext";

/** A decorative Ionicon. `color` names a theme colour; `tone` names a tone and takes precedence. */
export default function Icon({ name, size = 20, color = "text", tone }) {
  const { colors, tones } = useTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
}
