import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../config/theme";
import useUserName from "../../hooks/useUserName";
import ListRow from "../common/ListRow";
import UserAvatar from "../common/UserAvatar";

/** A ListRow that opens a profile. `action` sits beside it, where a screen reader can reach it. */
export default function UserRow({ userId, action, ...rowProps }) {
  const navigation = useNavigation();
  const { displayName } = useUserName(userId);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<UserAvatar userId={userId} />}
          title={displayName}
          trailing={action ? null : undefined}
          onPress={() => navigation.navigate("FriendProfile", { userId })}
          {...rowProps}
        />
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
  action: { maxWidth: "50%", padding: SPACING.xs },
});
