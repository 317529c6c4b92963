import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { groupEntriesByStore } from "../../utils/listSections";
import { normalizeForMatching } from "../../utils/text";
import { selectCachedStores, selectChainNames } from "../stores/selectors";
import { selectEntities, selectEntity } from "../sync/selectors";

const getTextKey = weakMapMemoize((entry) => normalizeForMatching(entry.text));

export const selectListEntries = (state) => selectEntities(state, "listEntries");

/** @returns {import("../../api/schema").components["schemas"]["ListEntryResponse"] | undefined} */
export const selectListEntryById = (state, entryId) => selectEntity(state, "listEntries", entryId);

export const selectListSections = createSelector([selectListEntries], groupEntriesByStore);

export const selectCheckedEntries = createSelector([selectListEntries], (entries) =>
  entries.filter((entry) => entry.done),
);

export const selectOpenEntries = createSelector([selectListEntries], (entries) =>
  entries.filter((entry) => !entry.done),
);

/** Selects the open entries' texts as a Set of normalizeForMatching keys. */
export const selectOpenTextKeys = createSelector(
  [selectOpenEntries],
  (entries) => new Set(entries.map(getTextKey)),
);

/** Selects the names of the stores in the user's runs, tags and recent choices. */
export const selectRecentStoreNames = createSelector(
  [(state) => selectEntities(state, "runs"), selectCachedStores, selectListEntries],
  (runs, stores, entries) => [
    ...new Set([
      ...[...stores, ...runs].map(({ chainName }) => chainName),
      ...entries.map((entry) => entry.storeTag).filter(Boolean),
    ]),
  ],
);

/** Selects every name that a tag can resolve to. */
export const selectStoreTagNames = createSelector(
  [selectChainNames, selectRecentStoreNames],
  (chainNames, recentNames) => [...chainNames, ...recentNames],
);
