import { createSelector } from "@reduxjs/toolkit";

import { isTaggedFor } from "../../utils/storeTag";
import { selectUserId } from "../session";
import { selectEntities, selectEntity } from "../sync/selectors";

/**
 * Selects what the user could add to the run `runId`: open entries tagged for its store, open
 * entries with no tag, and their own pins that fit the store. None of them is on a run yet.
 */
export const selectRunOffers = createSelector(
  [
    (state) => selectEntities(state, "listEntries"),
    (state) => selectEntities(state, "boardPins"),
    selectUserId,
    (state, runId) => selectEntity(state, "runs", runId)?.chainName ?? "",
  ],
  (entries, pins, userId, chainName) => {
    const availableEntries = entries.filter((entry) => !entry.done && !entry.claimedRunId);
    const availablePins = pins.filter((pin) => pin.userId === userId && !pin.claimedRunId);
    return {
      taggedEntries: availableEntries.filter((entry) => isTaggedFor(entry, chainName)),
      untaggedEntries: availableEntries.filter((entry) => !entry.storeTag),
      pins: availablePins.filter((pin) => !pin.storeTag || isTaggedFor(pin, chainName)),
    };
  },
);
