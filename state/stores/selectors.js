import { createSelector } from "@reduxjs/toolkit";

import { CATALOGUE_CHAIN_NAMES, findChain } from "../../utils/chainCatalogue";
import { buildBranchChoice, isUserStore } from "../../utils/storeChoices";
import { normalizeForMatching } from "../../utils/text";
import { selectUserId } from "../session";
import { selectEntities } from "../sync/selectors";

export const selectSyncedStores = (state) => selectEntities(state, "stores");
export const selectRecentCircleIds = (state) => state.recentChoices.circleIds;

export const selectOwnStores = createSelector(
  [selectSyncedStores, selectUserId],
  (stores, userId) =>
    stores
      .filter((store) => store.creatorId === userId)
      .sort((first, second) => first.chainName.localeCompare(second.chainName)),
);

/** A user-created store can be edited or deleted, so it is read from the synced stores. */
export const selectRecentStoreChoices = createSelector(
  [(state) => state.recentChoices.storeChoices, selectSyncedStores],
  (choices, stores) =>
    choices.flatMap((choice) =>
      isUserStore(choice.store)
        ? stores.filter((store) => store.id === choice.store.id).map(buildBranchChoice)
        : choice,
    ),
);

/** Selects the stores that are available offline: the synced ones, then the recently chosen. */
export const selectCachedStores = createSelector(
  [selectSyncedStores, selectRecentStoreChoices],
  (syncedStores, choices) => [...syncedStores, ...choices.flatMap(({ store }) => store ?? [])],
);

/** @returns {import("../../api/schema").components["schemas"]["StoreResponse"] | undefined} */
export const selectStoreById = (state, storeId) =>
  selectCachedStores(state).find((store) => store.id === storeId);

/** Selects every name that a store tag can resolve to, those of cached stores first. */
export const selectChainNames = createSelector([selectCachedStores], (stores) => [
  ...new Set([...stores.map((store) => store.chainName), ...CATALOGUE_CHAIN_NAMES]),
]);

const selectCategoriesByName = createSelector(
  [selectCachedStores],
  (stores) =>
    new Map(stores.map((store) => [normalizeForMatching(store.chainName), store.category])),
);

export const selectChainCategory = (state, chainName) =>
  findChain(chainName)?.category ??
  selectCategoriesByName(state).get(normalizeForMatching(chainName)) ??
  "other";
