import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { groupEntriesByStore } from "../../utils/listSections";
import { normalizeForMatching } from "../../utils/text";
import { selectUserId } from "../session";
import { selectCachedStores, selectChainNames } from "../stores/selectors";
import { selectEntities, selectEntity } from "../sync/selectors";

const getTextKey = weakMapMemoize((entry) => normalizeForMatching(entry.text));

const selectHouseholds = (state) => selectEntities(state, "households");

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

export const selectActiveHousehold = (state) =>
  selectHouseholds(state).find((household) => household.status === "active");

export function selectPartnerId(state) {
  const household = selectActiveHousehold(state);
  return household?.inviterId === selectUserId(state) ? household.inviteeId : household?.inviterId;
}

export const selectSentInvitation = (state) =>
  selectHouseholds(state).find(
    ({ status, inviterId }) => status === "pending" && inviterId === selectUserId(state),
  );

export const selectReceivedInvitations = createSelector(
  [selectHouseholds, selectUserId],
  (households, userId) =>
    households.filter(({ status, inviteeId }) => status === "pending" && inviteeId === userId),
);
