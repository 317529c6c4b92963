import { StyleSheet, View } from "react-native";

import UserAvatar from "./UserAvatar";
import { useTheme } from "../../contexts/ThemeContext";

const MAX_AVATARS = 3;
const AVATAR_DIAMETER = 31;
const OVERLAP = 9;

export default function AvatarStack({ userIds }) {
  const { colors } = useTheme();

  return (
    <View style={styles.stack}>
      {userIds.slice(0, MAX_AVATARS).map((userId) => (
        <UserAvatar
          key={userId}
          userId={userId}
          size={AVATAR_DIAMETER}
          style={[styles.member, { borderColor: colors.surface }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    width: MAX_AVATARS * (AVATAR_DIAMETER - OVERLAP) + OVERLAP,
    flexDirection: "row",
    justifyContent: "center",
    paddingLeft: OVERLAP,
  },
  member: { marginLeft: -OVERLAP, borderWidth: 2 },
});
