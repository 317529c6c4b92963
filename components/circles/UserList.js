import { StyleSheet } from "react-native";

import { SPACING } from "../../config/theme";
import CardList from "../common/CardList";

/** A CardList of `userIds` below `header`. */
export default function UserList({ userIds, renderRow, header }) {
  return (
    <CardList
      rows={userIds}
      keyExtractor={(userId) => userId}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
