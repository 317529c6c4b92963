import { StyleSheet } from "react-native";

import { SPACING } from "../../config/theme";
import CardSegment from "../common/CardSegment";
import ScreenList from "../common/ScreenList";

/** A ScreenList that draws `renderRow(userId)` for each of `userIds` as one card. */
export default function PersonList({ userIds, renderRow, header }) {
  return (
    <ScreenList
      data={userIds}
      keyExtractor={(userId) => userId}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: userId, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === userIds.length - 1}>
          {renderRow(userId)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
