import { v5 as createNamespacedId } from "uuid";

import { HOUR_MS, MINUTE_MS } from "./dates";

/** @typedef {import("../api/schema").components["schemas"]["RunResponse"]} Run */

const MAX_RUN_AGE_MS = 12 * HOUR_MS;
const ACTIVE_STATUSES = ["live", "arrived", "shopping"];
const FINISHED_STATUSES = ["done", "cancelled"];
const STATUS_ORDER = ["scheduled", ...ACTIVE_STATUSES, ...FINISHED_STATUSES];

/** @param {Run} run */
export function isRunActive(run) {
  return ACTIVE_STATUSES.includes(run.status);
}

/** @param {Run} run */
export function isRunFinished(run) {
  return FINISHED_STATUSES.includes(run.status);
}

/** Returns whether the run is still active twelve hours after it started. */
export function isRunStale(run, currentTime) {
  return isRunActive(run) && currentTime - Date.parse(run.startedAt) >= MAX_RUN_AGE_MS;
}

/** A status moves only forward, and may skip steps. */
export function canAdvanceStatus(run, status) {
  return !isRunFinished(run) && STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(run.status);
}

/** Returns whether the server would accept a list from `userId`. */
export function canAddItems(run, userId, currentTime) {
  const isOpenToMember =
    run.acceptsRequests && run.circleIds.length > 0 && !isRunStale(run, currentTime);
  return !isRunFinished(run) && (run.runnerId === userId || isOpenToMember);
}

/** Returns when the runner expects to reach the store, in epoch milliseconds. */
export function getExpectedArrivalTime(run) {
  return Date.parse(run.startedAt ?? run.scheduledFor) + run.etaMinutes * MINUTE_MS;
}

/** Returns the id of a user's one request on a run. The server derives the same id. */
export function getRequestId(runId, requesterId) {
  return createNamespacedId(requesterId, runId);
}

/** Returns whether `request` holds the runner's own items. */
export function isRunnerRequest(request) {
  return request.requesterId === request.runnerId;
}

/** Returns whether the runner has seen every item of `request`. */
export function isRequestSeen(request) {
  return isRunnerRequest(request) || request.seenItemCount >= request.addedItemCount;
}
