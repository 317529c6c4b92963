import { createSlice } from "@reduxjs/toolkit";

import { selectRunOffers } from "./offers";
import { addEntriesToRun } from "./thunks";
import { MAX_REQUEST_ITEMS } from "../../config/limits";
import { isRunStale } from "../../utils/runs";
import { normalizeForMatching } from "../../utils/text";
import { selectOwnActiveRun, selectOwnItems } from "../runs/selectors";
import { getServerTime } from "../sync/clock";

/** The entries that have been on the user's own run, so that a removed one does not join again. */
const joinedEntriesSlice = createSlice({
  name: "joinedEntries",
  initialState: { runId: null, entryIds: [] },
  reducers: {
    joinedEntriesChanged: (_state, { payload }) => payload,
  },
});

function findJoiningEntries(state, run, ownItems, joinedIds) {
  const isOnRun = (entry) =>
    ownItems.some((item) => normalizeForMatching(item.text) === normalizeForMatching(entry.text));
  return selectRunOffers(state, run.id)
    .taggedEntries.filter((entry) => !joinedIds.has(entry.id))
    .slice(0, Math.max(MAX_REQUEST_ITEMS - ownItems.length, 0))
    .filter((entry) => !isOnRun(entry));
}

/** Adds the entries that are tagged for the store of the user's own active run to that run. */
export function joinTaggedEntries(_action, { dispatch, getState }) {
  const state = getState();
  const run = selectOwnActiveRun(state);
  if (!run || isRunStale(run, getServerTime(state))) {
    return;
  }
  const storedIds = state.joinedEntries.runId === run.id ? state.joinedEntries.entryIds : [];
  const ownItems = selectOwnItems(state, run.id);
  const claimedIds = ownItems.map((item) => item.listEntryId).filter(Boolean);
  const joinedIds = new Set([...storedIds, ...claimedIds]);
  const entries = findJoiningEntries(state, run, ownItems, joinedIds);
  const entryIds = [...joinedIds, ...entries.map((entry) => entry.id)];

  if (entryIds.length > storedIds.length) {
    dispatch(joinedEntriesSlice.actions.joinedEntriesChanged({ runId: run.id, entryIds }));
  }
  if (entries.length > 0) {
    dispatch(addEntriesToRun(run.id, entries));
  }
}

export default joinedEntriesSlice.reducer;
