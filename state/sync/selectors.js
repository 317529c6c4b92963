import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { getMutationDefinition } from "./defineMutation";
import { createOverlay } from "./overlay";
import { hasMutationFailed, partitionMutations } from "./queue";
import { COLLECTIONS } from "../../config/collections";
import createStructuralSharing from "../structuralSharing";

export const selectQueuedMutations = (state) => state.queue.mutations;
export const selectRejections = (state) => state.queue.rejections;
export const selectHasSnapshot = (state) => state.cacheStatus.hasSnapshot;

export const selectFailedMutationCount = createSelector(
  [selectQueuedMutations],
  (mutations) => partitionMutations(mutations, hasMutationFailed).blocked.length,
);

const memoizersByCollection = Object.fromEntries(
  COLLECTIONS.map((name) => [name, createStructuralSharing()]),
);

const applyPendingMutations = weakMapMemoize((confirmed, mutations) => {
  const overlay = createOverlay(confirmed);
  for (const mutation of mutations) {
    getMutationDefinition(mutation).applyOptimistically(overlay, mutation.payload, mutation);
  }
  return Object.fromEntries(
    Object.entries(overlay.changedCollections).map(([name, collection]) => [
      name,
      memoizersByCollection[name](collection),
    ]),
  );
});

/** Selects the collection `name` keyed by id, with pending mutations applied. */
export function selectCollection(state, name) {
  const changedCollections = applyPendingMutations(state.confirmed, state.queue.mutations);
  return changedCollections[name] ?? state.confirmed[name].byId;
}

export function selectEntity(state, name, id) {
  return selectCollection(state, name)[id];
}

/** Selects the entities of the collection `name` as an array with a stable identity. */
export const selectEntities = createSelector([selectCollection], (collection) =>
  Object.values(collection),
);
