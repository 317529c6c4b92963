import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { groupEntriesByStore } from "../../utils/listSections";
import { normalizeForMatching } from "../../utils/text";
import { selectUserId } from "../session";
import { selectChainNames } from "../stores/selectors";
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

/** Selects the names that a tag can resolve to. Stores that the user's circles use come first. */
export const selectStoreTagNames = createSelector(
  [(state) => selectEntities(state, "runs"), selectListEntries, selectChainNames],
  (runs, entries, chainNames) => [
    ...new Set([
      ...runs.map((run) => run.chainName),
      ...entries.map((entry) => entry.storeTag).filter(Boolean),
      ...chainNames,
    ]),
  ],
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
