import { StyleSheet } from "react-native";

import { SPACING } from "../../../config/theme";
import { useTheme } from "../../../contexts/ThemeContext";
import useRunTotals from "../../../hooks/useRunTotals";
import ProgressTrack from "../ProgressTrack";

export default function CartProgress({ runId }) {
  const { colors } = useTheme();
  const { itemCount, resolvedCount } = useRunTotals(runId);

  return (
    <ProgressTrack
      fraction={itemCount === 0 ? 0 : resolvedCount / itemCount}
      color={colors.primary}
      trackColor={itemCount === 0 ? "transparent" : colors.orbit}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: "52%", alignSelf: "center", marginTop: SPACING.xs, marginBottom: 2 },
});
