import { StyleSheet, useWindowDimensions, View } from "react-native";

import OrbitIllustration from "./OrbitIllustration";
import ThemedText from "./ThemedText";
import { SPACING } from "../../config/theme";

// In a short window or with large text, a smaller illustration keeps the action in view.
const MIN_REGULAR_HEIGHT = 700;
const COMPACT_SCALE = 0.6;
const MIN_COMPACT_SIZE = 130;

/** An illustration, a title and one sentence. `children` are its action buttons. */
export default function EmptyView({
  illustrationSize = 220,
  title,
  message,
  children,
  ...illustrationProps
}) {
  const { height, fontScale } = useWindowDimensions();
  const compactSize = Math.max(MIN_COMPACT_SIZE, illustrationSize * COMPACT_SCALE);
  const size = height / fontScale < MIN_REGULAR_HEIGHT ? compactSize : illustrationSize;

  return (
    <View style={styles.container}>
      <OrbitIllustration {...illustrationProps} size={size} />
      <ThemedText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </ThemedText>
      {Boolean(message) && (
        <ThemedText color="secondaryText" align="center" style={styles.message}>
          {message}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.md },
  title: { marginTop: SPACING.xs },
  message: { paddingHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
