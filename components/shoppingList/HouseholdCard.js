import { StyleSheet, View } from "react-native";

import { SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import Card from "../common/Card";
import ThemedText from "../common/ThemedText";
import UserAvatar from "../common/UserAvatar";

/** A household or an invitation with the friend `userId`. `children` are its actions. */
export default function HouseholdCard({ userId, title, message, children }) {
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <View style={styles.titleRow}>
        {!isLargeText && <UserAvatar userId={userId} size={48} />}
        <ThemedText variant="heading" style={styles.title}>
          {title}
        </ThemedText>
      </View>
      <ThemedText variant="label" color="secondaryText">
        {message}
      </ThemedText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
