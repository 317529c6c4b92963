import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches briefly after `layoutKey` changes. A button that removes itself leaves another
 * one under the finger, which the second half of a double tap would press.
 */
export default function DoubleTapGuard({ layoutKey, style, children }) {
  const [stableLayoutKey, setStableLayoutKey] = useState(layoutKey);
  const isBlocking = layoutKey !== stableLayoutKey;

  useEffect(() => {
    if (!isBlocking) {
      return undefined;
    }
    const timer = setTimeout(() => setStableLayoutKey(layoutKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlocking, layoutKey]);

  return <View style={[style, isBlocking && styles.blocking]}>{children}</View>;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: "none" },
});
