import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 370;

/** Returns whether the window is narrow relative to the user's text size. */
export default function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
