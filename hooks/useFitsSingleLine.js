import { useWindowDimensions } from "react-native";

import { LINE_BREAK } from "../utils/pastedList";

const AVERAGE_CHARACTER_WIDTH = 8.5;

/** Estimates whether `text` fits an input that is `reservedWidth` narrower than the window. */
export default function useFitsSingleLine(text, reservedWidth) {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = text.length * AVERAGE_CHARACTER_WIDTH * fontScale;

  return !LINE_BREAK.test(text) && textWidth <= width - reservedWidth;
}
