import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import EntryDraftSheet from "./EntryDraftSheet";
import ListEntryRow from "./ListEntryRow";
import StoreHeading from "./StoreHeading";
import TaggedEntriesSheet from "./TaggedEntriesSheet";
import { SPACING } from "../../config/theme";
import useListActions from "../../hooks/useListActions";
import useTranslation from "../../hooks/useTranslation";
import { updateListEntry } from "../../state/shoppingList/mutations";
import { selectCheckedEntries, selectListSections } from "../../state/shoppingList/selectors";
import CardSegment from "../common/CardSegment";
import PillButton from "../common/PillButton";
import ScreenList from "../common/ScreenList";

function flattenSection({ key, storeTag, entries }) {
  return [
    { key: `store:${key}`, storeTag },
    ...entries.map(({ id }, index) => ({
      key: id,
      entryId: id,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/** My List, grouped by store. */
export default function EntryList({ header, emptyView }) {
  const dispatch = useDispatch();
  const { deleteEntries } = useListActions();
  const { t } = useTranslation();
  const sections = useSelector(selectListSections);
  const checkedEntries = useSelector(selectCheckedEntries);
  const [editedEntry, setEditedEntry] = useState(null);
  const [requestedRun, setRequestedRun] = useState(null);
  const rows = useMemo(() => sections.flatMap(flattenSection), [sections]);

  function renderRow({ item: { storeTag, entryId, isFirst, isLast } }) {
    if (!entryId) {
      return <StoreHeading storeTag={storeTag} onRequest={setRequestedRun} />;
    }
    return (
      <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.lastRow}>
        <ListEntryRow entryId={entryId} onEdit={setEditedEntry} />
      </CardSegment>
    );
  }

  const clearButton = (
    <PillButton
      isCompact
      variant="plain"
      icon="checkmark-done"
      label={t("list.clearChecked", { count: checkedEntries.length })}
      onPress={() => deleteEntries(checkedEntries)}
    />
  );

  return (
    <>
      <ScreenList
        keyboardDismissMode="on-drag"
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        ListFooterComponent={checkedEntries.length > 0 ? clearButton : null}
        contentContainerStyle={rows.length > 0 && styles.contentAboveSnackbar}
      />
      {editedEntry && (
        <EntryDraftSheet
          title={t("list.draft.title")}
          saveLabel={t("common.save")}
          original={editedEntry}
          onSave={(changes) => dispatch(updateListEntry({ id: editedEntry.id, ...changes }))}
          onDelete={() => deleteEntries([editedEntry])}
          onClose={() => setEditedEntry(null)}
        />
      )}
      {requestedRun && (
        <TaggedEntriesSheet run={requestedRun} onClose={() => setRequestedRun(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lastRow: { marginBottom: SPACING.lg },
  contentAboveSnackbar: { paddingBottom: 64 },
});
