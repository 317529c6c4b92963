import { StyleSheet, View } from "react-native";

import OrbitIllustration from "./OrbitIllustration";
import ThemedText from "./ThemedText";
import { SPACING } from "../../config/theme";

/** An illustration, a title and one sentence. `children` are its action buttons. */
export default function EmptyView({
  emoji,
  satellites,
  illustrationSize = 220,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      <OrbitIllustration emoji={emoji} satellites={satellites} size={illustrationSize} />
      <ThemedText role="heading" variant="title" align="center">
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
  message: { paddingHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
