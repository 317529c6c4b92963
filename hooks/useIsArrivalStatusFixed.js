import { useWindowDimensions } from "react-native";

const MIN_SCALED_WINDOW_HEIGHT = 660;

/**
 * Returns whether the arrival status is fixed above the runner's buttons. Once shopping starts, or
 * when a short window or large text leaves no room for the checklist, it follows the checklist.
 */
export default function useIsArrivalStatusFixed(run) {
  const { height, fontScale } = useWindowDimensions();

  return run.status !== "shopping" && height / fontScale >= MIN_SCALED_WINDOW_HEIGHT;
}
