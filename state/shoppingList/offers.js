import { createSelector } from "@reduxjs/toolkit";

import { selectOpenEntries } from "./selectors";
import { EMPTY_ARRAY } from "../../utils/arrays";
import { canAddItems } from "../../utils/runs";
import { isTaggedFor } from "../../utils/storeTag";
import { selectPinsForRun } from "../board/selectors";
import { selectRunById, selectUnfinishedRuns } from "../runs/selectors";
import { selectUserId } from "../session";

/**
 * Selects what the user could add to the run `runId`: open entries tagged for its store, open
 * entries with no tag, and their own pins that fit the store. None of them is on a run yet.
 */
export const selectRunOffers = createSelector(
  [
    (state) => selectOpenEntries(state),
    selectPinsForRun,
    selectUserId,
    (state, runId) => selectRunById(state, runId)?.chainName ?? "",
  ],
  (openEntries, pins, userId, chainName) => {
    const entries = openEntries.filter((entry) => !entry.claimedRunId);
    return {
      taggedEntries: entries.filter((entry) => isTaggedFor(entry, chainName)),
      untaggedEntries: entries.filter((entry) => !entry.storeTag),
      pins: pins.filter((pin) => pin.userId === userId),
    };
  },
);

/** Selects the entries tagged for the store of the run `runId`, while that run takes lists. */
export function selectRequestableEntries(state, runId, currentTime) {
  const run = selectRunById(state, runId);
  const isOpen = run && canAddItems(run, selectUserId(state), currentTime);
  return isOpen ? selectRunOffers(state, runId).taggedEntries : EMPTY_ARRAY;
}

/** Selects a friend's run, active before scheduled, that could take the entries with `storeTag`. */
export function selectFriendRunForTag(state, storeTag, currentTime) {
  const userId = selectUserId(state);
  return selectUnfinishedRuns(state).find(
    (run) =>
      run.runnerId !== userId &&
      isTaggedFor({ storeTag }, run.chainName) &&
      selectRequestableEntries(state, run.id, currentTime).length > 0,
  );
}
