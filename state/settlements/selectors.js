import { createSelector } from "@reduxjs/toolkit";

import { selectArchivedCollection, selectIsArchiveComplete } from "./archive";
import { groupBy } from "../../utils/arrays";
import { getCounterpartyId, isPayable, sumCreditCents } from "../../utils/settlements";
import { selectRequestItems } from "../runs/selectors";
import { selectUserId } from "../session";
import { selectCollection, selectEntities, selectEntity } from "../sync/selectors";

// The number of recent receipts that `GET /sync` returns.
const SYNCED_RECEIPT_COUNT = 20;

/** Selects a run, request, item or settlement from the synced cache or from the archive. */
export const selectReceiptEntity = (state, name, id) =>
  selectEntity(state, name, id) ?? selectArchivedCollection(state, name)[id];

const selectArchivedItems = createSelector(
  [(state) => selectArchivedCollection(state, "items"), (_state, requestId) => requestId],
  (items, requestId) =>
    Object.values(items)
      .filter((item) => item.requestId === requestId)
      .sort((first, second) => first.position - second.position),
);

export const selectReceiptItems = (state, requestId) =>
  selectEntity(state, "requests", requestId)
    ? selectRequestItems(state, requestId)
    : selectArchivedItems(state, requestId);

const selectCompletedRequests = createSelector(
  [
    (state) => selectArchivedCollection(state, "requests"),
    (state) => selectCollection(state, "requests"),
  ],
  (archivedRequests, requests) =>
    Object.values({ ...archivedRequests, ...requests })
      .filter(({ completedAt }) => completedAt)
      .sort(
        (first, second) =>
          Date.parse(second.completedAt) - Date.parse(first.completedAt) ||
          Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
);

/** Selects the lists of a run that is done, in the order in which they were sent. */
export const selectCompletedRunRequests = createSelector(
  [selectCompletedRequests, (_state, runId) => runId],
  (requests, runId) => requests.filter((request) => request.runId === runId && !request.surprise),
);

/** Selects arrays of requests, newest first: one per own run, and one per other receipt. */
export const selectReceiptGroups = createSelector(
  [selectCompletedRequests, selectUserId],
  (requests, userId) => {
    const getGroupKey = ({ id, runId, runnerId, surprise }) =>
      runnerId === userId && !surprise ? runId : id;
    return Object.values(groupBy(requests, getGroupKey));
  },
);

export const selectHasOlderReceipts = (state) =>
  !selectIsArchiveComplete(state) && selectCompletedRequests(state).length >= SYNCED_RECEIPT_COUNT;

/**
 * Selects `{userId, settlements, creditCents}` per user with whom money is outstanding, netted
 * in both directions. Debts come first.
 */
export const selectBalances = createSelector(
  [(state) => selectEntities(state, "settlements"), selectUserId],
  (allSettlements, ownUserId) => {
    const settlementsByUserId = groupBy(allSettlements.filter(isPayable), (settlement) =>
      getCounterpartyId(settlement, ownUserId),
    );
    return Object.entries(settlementsByUserId)
      .map(([userId, settlements]) => ({
        userId,
        settlements,
        creditCents: sumCreditCents(settlements, ownUserId),
      }))
      .sort((first, second) => first.creditCents - second.creditCents);
  },
);

export const selectBalance = (state, userId) =>
  selectBalances(state).find((balance) => balance.userId === userId);

/** Selects `{runId, undeliveredCount, missingPriceCount}` per own run that still needs work. */
export const selectUnsettledRuns = createSelector(
  [
    (state) => selectEntities(state, "settlements"),
    (state) => selectCollection(state, "requests"),
    selectUserId,
  ],
  (settlements, requests, userId) => {
    const runs = {};
    for (const { id, runId, runnerId, state, missingPriceCount } of settlements) {
      if (runnerId === userId) {
        runs[runId] ??= { runId, undeliveredCount: 0, missingPriceCount: 0 };
        runs[runId].undeliveredCount += requests[id]?.status === "open" ? 1 : 0;
        runs[runId].missingPriceCount += state === "open" ? missingPriceCount : 0;
      }
    }
    return Object.values(runs).filter((run) => run.undeliveredCount + run.missingPriceCount > 0);
  },
);

export const selectIsOnMe = (state, userId) =>
  selectEntities(state, "onMeRelations").some(({ receiverId }) => receiverId === userId);
