import { Text } from "react-native";

import { MAX_FONT_SCALES, TEXT_VARIANTS } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";

/** `color` names a theme colour; `tone` names a tone and takes precedence. */
export default function ThemedText({
  variant = "body",
  color = "text",
  tone,
  align,
  style,
  ...textProps
}) {
  const { colors, tones } = useTheme();
  const textColor = tone ? tones[tone].text : colors[color];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant === "title" ? "chrome" : "content"]}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
