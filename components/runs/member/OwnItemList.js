import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import OwnItemRow from "./OwnItemRow";
import OwnListHeader from "./OwnListHeader";
import { SPACING } from "../../../config/theme";
import useSheetTarget from "../../../hooks/useSheetTarget";
import { selectOwnItems } from "../../../state/runs/selectors";
import { isRunFinished } from "../../../utils/runs";
import ScreenList from "../../common/ScreenList";
import ItemEditSheet from "../../items/ItemEditSheet";
import RunStoreMap from "../../stores/RunStoreMap";

export default function OwnItemList({ run, acceptsItems }) {
  const itemEditor = useSheetTarget();
  const itemIds = useSelector(
    (state) => selectOwnItems(state, run.id).map(({ id }) => id),
    shallowEqual,
  );
  const isFinished = isRunFinished(run);

  return (
    <>
      <ScreenList
        data={itemIds}
        keyExtractor={(itemId) => itemId}
        renderItem={({ item: itemId, index }) => (
          <OwnItemRow
            itemId={itemId}
            isLast={index === itemIds.length - 1}
            isRunDone={run.status === "done"}
            onEdit={isFinished ? undefined : itemEditor.openSheet}
          />
        )}
        ListHeaderComponent={<OwnListHeader run={run} acceptsItems={acceptsItems} />}
        ListFooterComponent={
          <View style={styles.footer}>{!isFinished && <RunStoreMap runId={run.id} />}</View>
        }
      />
      <ItemEditSheet itemId={itemEditor.target} {...itemEditor.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
});
