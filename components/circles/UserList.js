import { StyleSheet } from "react-native";

import { SPACING } from "../../config/theme";
import CardList from "../common/CardList";

/** A CardList of `userIds` between `header` and `footer`. */
export default function UserList({ userIds, renderRow, header, footer }) {
  return (
    <CardList
      rows={userIds}
      keyExtractor={(userId) => userId}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  footer: { flexGrow: 1, marginTop: SPACING.md },
});
