import { createSelector } from "@reduxjs/toolkit";

import { createListEntries } from "./mutations";
import { selectCheckedEntries } from "./selectors";
import { getItemSourceId } from "../../utils/itemSources";
import { normalizeForMatching } from "../../utils/text";
import { addItems } from "../runs/mutations";
import { selectUserId } from "../session";
import { mutationEnqueued } from "../sync/actions";
import { selectCollection, selectEntities } from "../sync/selectors";

const MAX_HISTORY_RECORDS = 300;
const EMPTY_HISTORY = { records: [] };

/** Returns the items of an addItems `mutation` that the user typed for themselves. */
export function getTypedItems({ type, payload, userId }) {
  const isOwnList = type === addItems.mutationType && (payload.requesterId ?? userId) === userId;
  return isOwnList ? payload.items.filter((item) => !getItemSourceId(item)) : [];
}

function recordText(records, text) {
  const key = normalizeForMatching(text);
  const useCount = (records.find((record) => record.key === key)?.useCount ?? 0) + 1;
  const otherRecords = records.filter((record) => record.key !== key);
  return [{ key, text, useCount }, ...otherRecords].slice(0, MAX_HISTORY_RECORDS);
}

/** What the user has typed into their list or a run on this device, most recent first. */
export default function historyReducer(history = EMPTY_HISTORY, action) {
  if (!mutationEnqueued.match(action)) {
    return history;
  }
  const mutation = action.payload;
  const isListAddition = mutation.type === createListEntries.mutationType;
  const drafts = isListAddition ? mutation.payload.entries : getTypedItems(mutation);
  if (drafts.length === 0) {
    return history;
  }
  return { records: drafts.map(({ text }) => text).reduce(recordText, history.records) };
}

const selectPurchasedItems = createSelector(
  [
    (state) => selectEntities(state, "items"),
    (state) => selectCollection(state, "requests"),
    selectUserId,
  ],
  (items, requests, userId) =>
    items.filter(({ checked, surprise, requestId }) => {
      const request = requests[requestId];
      return checked && !surprise && request?.requesterId === userId && request.deliveredAt;
    }),
);

/** Selects the user's own products, most used first. Synced entities supply them on a new device. */
export const selectHistoryTexts = createSelector(
  [(state) => state.listHistory.records, selectPurchasedItems, selectCheckedEntries],
  (records, purchasedItems, checkedEntries) => {
    const rankedRecords = [...records].sort((first, second) => second.useCount - first.useCount);
    const sources = [...rankedRecords, ...purchasedItems, ...checkedEntries];
    return [...new Set(sources.map(({ text }) => text))];
  },
);
