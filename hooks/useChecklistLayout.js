import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";

import { selectRunItems, selectRunRequests } from "../state/runs/selectors";
import { selectRunItemIds } from "../state/shopping/selectors";
import { appendEntries, buildChecklistRows, hasUnsortedEntries } from "../utils/checklistLayout";

/**
 * Lays out a run's items so that no row shifts while the screen has focus: added items are appended
 * and removed items keep their row, until `sortRows` is called or the focus changes.
 */
export default function useChecklistLayout(runId, grouping) {
  // Only the ids are subscribed to, so a change within an item does not render the list.
  const store = useStore();
  const itemIds = useSelector((state) => selectRunItemIds(state, runId), shallowEqual);
  const isFocused = useIsFocused();

  function buildLayout(fixedEntries) {
    const items = selectRunItems(store.getState(), runId);
    const requests = selectRunRequests(store.getState(), runId);
    return { itemIds, isFocused, entries: appendEntries(fixedEntries, items, requests) };
  }

  const [layout, setLayout] = useState(() => buildLayout([]));
  const { entries } = layout;
  if (layout.isFocused !== isFocused) {
    setLayout(buildLayout([]));
  } else if (layout.itemIds !== itemIds) {
    setLayout(buildLayout(entries));
  }

  return {
    entries,
    rows: useMemo(() => buildChecklistRows(entries, grouping), [entries, grouping]),
    needsSorting: entries.length > itemIds.length || hasUnsortedEntries(entries, grouping),
    sortRows: () => setLayout(buildLayout([])),
  };
}
