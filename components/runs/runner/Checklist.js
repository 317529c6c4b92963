import { useCallback, useRef, useState } from "react";
import { Keyboard } from "react-native";

import ChecklistFooter from "./ChecklistFooter";
import ChecklistRow from "./ChecklistRow";
import ChecklistSectionHeader from "./ChecklistSectionHeader";
import EmptyChecklist from "./EmptyChecklist";
import ItemOptionsSheet from "./ItemOptionsSheet";
import RequesterPickerSheet from "./RequesterPickerSheet";
import RequestOptionsSheet from "./RequestOptionsSheet";
import useAdditionAnnouncement from "../../../hooks/useAdditionAnnouncement";
import useChecklistLayout from "../../../hooks/useChecklistLayout";
import useMarkRequestsSeen from "../../../hooks/useMarkRequestsSeen";
import useSheetTarget from "../../../hooks/useSheetTarget";
import { isRunActive } from "../../../utils/runs";
import ScreenList from "../../common/ScreenList";
import ItemEditSheet from "../../items/ItemEditSheet";

export default function Checklist({ run, grouping }) {
  const listRef = useRef(null);
  const { entries, rows, needsSorting, sortRows } = useChecklistLayout(run.id, grouping);
  const { openSheet: openItemOptions, ...itemOptions } = useSheetTarget();
  const { openSheet: openItemEditor, ...itemEditor } = useSheetTarget();
  const { openSheet: openRequestOptions, ...requestOptions } = useSheetTarget();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isActive = isRunActive(run);
  useMarkRequestsSeen(run.id);
  useAdditionAnnouncement(entries, () => listRef.current?.scrollToEnd());

  const renderRow = useCallback(
    ({ item: row, index }) =>
      row.section ? (
        <ChecklistSectionHeader
          section={row.section}
          isFirstSection={index === 0}
          onOptionsPress={openRequestOptions}
        />
      ) : (
        <ChecklistRow
          entry={row.entry}
          showsRequester={row.showsRequester}
          isLast={row.isLast}
          isCheckable={isActive}
          onOptionsPress={isActive ? openItemOptions : openItemEditor}
        />
      ),
    [isActive, openItemEditor, openItemOptions, openRequestOptions],
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        hasInputs
        onScrollBeginDrag={Keyboard.dismiss}
        ListEmptyComponent={<EmptyChecklist run={run} />}
        ListFooterComponent={
          <ChecklistFooter
            run={run}
            needsSorting={needsSorting}
            onSort={sortRows}
            onAddForMember={() => setIsPickerVisible(true)}
          />
        }
      />
      <ItemOptionsSheet
        key={itemOptions.target}
        itemId={itemOptions.target}
        {...itemOptions.sheetProps}
        onEdit={openItemEditor}
      />
      <ItemEditSheet itemId={itemEditor.target} {...itemEditor.sheetProps} onRemoved={sortRows} />
      <RequestOptionsSheet
        requestId={requestOptions.target}
        {...requestOptions.sheetProps}
        onDeclined={sortRows}
      />
      <RequesterPickerSheet
        runId={run.id}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
