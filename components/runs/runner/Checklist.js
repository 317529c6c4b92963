import { useCallback, useRef } from "react";
import { Keyboard } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import ChecklistFooter from "./ChecklistFooter";
import ChecklistRow from "./ChecklistRow";
import ChecklistSectionHeader from "./ChecklistSectionHeader";
import ItemOptionsSheet from "./ItemOptionsSheet";
import RequestOptionsSheet from "./RequestOptionsSheet";
import { FOOTER_KEYBOARD_OFFSET } from "../../../config/theme";
import useAdditionAnnouncement from "../../../hooks/useAdditionAnnouncement";
import useChecklistLayout from "../../../hooks/useChecklistLayout";
import useMarkRequestsSeen from "../../../hooks/useMarkRequestsSeen";
import useSheetTarget from "../../../hooks/useSheetTarget";
import useTranslation from "../../../hooks/useTranslation";
import { isRunActive } from "../../../utils/runs";
import EmptyView from "../../common/EmptyView";
import ScreenList from "../../common/ScreenList";
import ItemEditSheet from "../../items/ItemEditSheet";

function renderScrollView(scrollViewProps) {
  return <KeyboardAwareScrollView {...scrollViewProps} bottomOffset={FOOTER_KEYBOARD_OFFSET} />;
}

export default function Checklist({ run, grouping }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { entries, rows, needsSorting, sortRows } = useChecklistLayout(run.id, grouping);
  const { openSheet: openItemOptions, ...itemOptions } = useSheetTarget();
  const { openSheet: openItemEditor, ...itemEditor } = useSheetTarget();
  const { openSheet: openRequestOptions, ...requestOptions } = useSheetTarget();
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
        renderScrollComponent={renderScrollView}
        // On Android, clipping a row takes the focus from its price field.
        removeClippedSubviews={false}
        onScrollBeginDrag={Keyboard.dismiss}
        ListEmptyComponent={
          <EmptyView
            emoji=":memo:"
            satellites={[":avocado:", ":glass-of-milk:", ":bread:"]}
            illustrationSize={150}
            title={t("shopping.checklist.emptyTitle")}
            message={t(`shopping.checklist.${run.acceptsRequests ? "emptyOpen" : "emptyClosed"}`)}
          />
        }
        ListFooterComponent={
          <ChecklistFooter run={run} needsSorting={needsSorting} onSort={sortRows} />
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
    </>
  );
}
