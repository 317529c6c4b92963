import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { EMPTY_ARRAY, groupBy } from "../../utils/arrays";
import { canAdvanceStatus, isRunActive, isRunFinished } from "../../utils/runs";
import { selectUserId } from "../session";
import createStructuralSharing from "../structuralSharing";
import { selectCollection, selectEntities, selectEntity } from "../sync/selectors";

/** createSelector options that keep the previous result when its elements are the same. */
const STABLE_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** Creates a selector of sorted groups in which each unchanged group keeps its identity. */
function createGroupSelector(collectionName, fieldName, compareEntities) {
  const reuseEqualGroups = createStructuralSharing();
  return createSelector([(state) => selectEntities(state, collectionName)], (entities) => {
    const groups = groupBy(entities, (entity) => entity[fieldName]);
    Object.values(groups).forEach((group) => group.sort(compareEntities));
    return reuseEqualGroups(groups);
  });
}

const selectRequestsByRunId = createGroupSelector(
  "requests",
  "runId",
  (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
);

const selectItemsByRequestId = createGroupSelector(
  "items",
  "requestId",
  (first, second) => first.position - second.position,
);

export const selectRequestById = (state, requestId) => selectEntity(state, "requests", requestId);

export const selectItemById = (state, itemId) => selectEntity(state, "items", itemId);

/** Selects the run's requests that the user may see, oldest first, whatever their status. */
export const selectRunRequests = (state, runId) =>
  selectRequestsByRunId(state)[runId] ?? EMPTY_ARRAY;

/** Selects the user's own list on the run. */
export const selectOwnRequest = (state, runId) =>
  selectRunRequests(state, runId).find(
    (request) => request.requesterId === selectUserId(state) && !request.surprise,
  );

/** Selects the request's items in the order in which they were added. */
export const selectRequestItems = (state, requestId) =>
  selectItemsByRequestId(state)[requestId] ?? EMPTY_ARRAY;

export const selectOwnItems = (state, runId) =>
  selectRequestItems(state, selectOwnRequest(state, runId)?.id);

/** Selects every item of the run that the user may see, grouped by request. */
export const selectRunItems = createSelector(
  [selectRunRequests, (state) => selectItemsByRequestId(state)],
  (requests, itemsByRequestId) => requests.flatMap(({ id }) => itemsByRequestId[id] ?? EMPTY_ARRAY),
);

const selectRunIdsWithCheckedItems = createSelector(
  [(state) => selectEntities(state, "requests"), selectItemsByRequestId],
  (requests, itemsByRequestId) => {
    const checkedRequests = requests.filter(
      ({ id, surprise }) => !surprise && itemsByRequestId[id]?.some((item) => item.checked),
    );
    return [...new Set(checkedRequests.map((request) => request.runId))];
  },
  STABLE_RESULT,
);

// The first checked item moves a run to `shopping`, before the server has confirmed it.
const selectRunsById = createSelector(
  [(state) => selectCollection(state, "runs"), selectRunIdsWithCheckedItems],
  (cachedRuns, runIds) => {
    const runs = { ...cachedRuns };
    for (const runId of runIds) {
      if (runs[runId] && canAdvanceStatus(runs[runId], "shopping")) {
        const startedAt = runs[runId].startedAt ?? runs[runId].scheduledFor;
        runs[runId] = { ...runs[runId], status: "shopping", startedAt };
      }
    }
    return runs;
  },
);

/** @returns {import("../../api/schema").components["schemas"]["RunResponse"] | undefined} */
export const selectRunById = (state, runId) => selectRunsById(state)[runId];

function compareUnfinishedRuns(first, second) {
  if (isRunActive(first) !== isRunActive(second)) {
    return isRunActive(first) ? -1 : 1;
  }
  return isRunActive(first)
    ? Date.parse(second.startedAt) - Date.parse(first.startedAt)
    : Date.parse(first.scheduledFor) - Date.parse(second.scheduledFor);
}

/** Selects active runs, newest first, and then scheduled runs, soonest first. */
export const selectUnfinishedRuns = createSelector(
  [selectRunsById],
  (runs) =>
    Object.values(runs)
      .filter((run) => !isRunFinished(run))
      .sort(compareUnfinishedRuns),
  STABLE_RESULT,
);

export const selectOwnActiveRun = (state) =>
  selectUnfinishedRuns(state).find(
    (run) => run.runnerId === selectUserId(state) && isRunActive(run),
  );

/** Selects the surprises that the user has yet to deliver. */
export const selectPendingSurprises = createSelector(
  [(state) => selectEntities(state, "requests")],
  (requests) => requests.filter((request) => request.surprise && request.status === "open"),
  STABLE_RESULT,
);
