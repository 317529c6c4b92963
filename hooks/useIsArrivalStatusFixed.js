import { useWindowDimensions } from "react-native";

const MIN_SCALED_WINDOW_HEIGHT = 480;

/**
 * Returns whether the arrival status is fixed above the runner's buttons. Once shopping starts, or
 * when large text would leave no room for the checklist, it follows the checklist instead.
 */
export default function useIsArrivalStatusFixed(run) {
  const { height, fontScale } = useWindowDimensions();

  return run.status !== "shopping" && height / fontScale >= MIN_SCALED_WINDOW_HEIGHT;
}
