import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import Avatar from "../common/Avatar";
import Icon from "../common/Icon";
import PendingSyncIcon from "../common/PendingSyncIcon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

const MAX_SHORT_NAME_LENGTH = 20;

export default function ProfileSummary({ profile }) {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <Touchable
      accessibilityHint={t("account.details.edit")}
      onPress={() => navigation.navigate("ProfileDetails")}
      style={styles.row}
    >
      <Avatar name={profile.displayName} size={64} />
      <View style={styles.text}>
        <ThemedText
          variant={profile.displayName.length > MAX_SHORT_NAME_LENGTH ? "heading" : "title"}
        >
          {profile.displayName}
        </ThemedText>
        <ThemedText variant="label" color={profile.address ? "secondaryText" : "accent"}>
          {profile.address ?? t("account.details.addAddress")}
        </ThemedText>
      </View>
      {profile.pendingSync ? (
        <PendingSyncIcon />
      ) : (
        <Icon name="create-outline" color="accent" size={22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  text: { flex: 1 },
});
