import { createSelector } from "@reduxjs/toolkit";

import { CATALOGUE_CHAIN_NAMES, findChain } from "../../utils/chainCatalogue";
import { normalizeForMatching } from "../../utils/text";
import { selectEntities } from "../sync/selectors";

export const selectRecentStoreChoices = (state) => state.recentChoices.storeChoices;
export const selectRecentCircleIds = (state) => state.recentChoices.circleIds;

/** Selects the stores that are available offline: the synced ones, then the recently chosen. */
export const selectCachedStores = createSelector(
  [(state) => selectEntities(state, "stores"), selectRecentStoreChoices],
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
