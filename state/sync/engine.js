import {
  mutationConfirmed,
  mutationRejected,
  snapshotReceived,
  socketEventReceived,
  syncCompleted,
} from "./actions";
import { connectionChanged, selectIsSocketConnected } from "./connection";
import { getMutationDefinition } from "./defineMutation";
import { createOverlay } from "./overlay";
import { hasMutationFailed, mutationErrored, partitionMutations } from "./queue";
import { createRetryLoop } from "./retryLoop";
import { selectQueuedMutations } from "./selectors";
import { getEventChanges } from "./socketEvents";
import { ApiError, isRejection } from "../../api/client";
import { getSnapshot } from "../../api/sync";

function buildRequest(mutation) {
  const request = getMutationDefinition(mutation).buildRequest(mutation.payload);
  return {
    ...request,
    headers: { "Idempotency-Key": mutation.id, "Edited-At": mutation.editedAt },
  };
}

/** Sends queued mutations and fetches snapshots, one request at a time. */
export function createSyncEngine({ dispatch, getState }, { api, socket }) {
  let isSyncRequested = false;
  // Held in memory only: after a restart, the stored collections may not all match one snapshot.
  let etag = null;
  let changesDuringSync = null;
  const rateLimitedIds = new Set();
  // One per session, so that a late response cannot reach the next account. Null while signed out.
  let loop = null;

  function findSendableMutation() {
    const state = getState();
    const isBlocked = (mutation) =>
      hasMutationFailed(mutation) ||
      (!selectIsSocketConnected(state) && Boolean(buildRequest(mutation).socketEvent));
    const { sendable } = partitionMutations(selectQueuedMutations(state), isBlocked);
    // A rate limit covers one endpoint, so unrelated mutations go first.
    const isRateLimited = (mutation) => rateLimitedIds.has(mutation.id);
    return partitionMutations(sendable, isRateLimited).sendable[0] ?? sendable[0];
  }

  async function runStep() {
    const mutation = findSendableMutation();
    if (mutation) {
      await sendMutation(mutation).catch((error) => {
        recordFailure(mutation, error);
        throw error;
      });
    } else if (isSyncRequested) {
      await fetchSnapshot();
    } else {
      return false;
    }
    dispatch(connectionChanged({ errorCode: null }));
    return true;
  }

  function recordFailure(mutation, { status }) {
    if (status === 429) {
      rateLimitedIds.add(mutation.id);
    } else if (status === 500) {
      dispatch(mutationErrored(mutation.id));
    }
  }

  function handleError(error) {
    if (!(error instanceof ApiError)) {
      console.error(error);
    }
    dispatch(connectionChanged({ errorCode: error.code ?? "serverError" }));
  }

  async function fetchSnapshot() {
    const changes = [];
    changesDuringSync = changes;
    isSyncRequested = false;
    try {
      const response = await loop.waitUnlessStopped(api.sendRequest(getSnapshot(etag)));
      if (response.status === 200) {
        etag = changes.length === 0 ? response.headers.etag : null;
        dispatch(snapshotReceived({ snapshot: response.data, changes }));
      }
      dispatch(syncCompleted());
    } catch (error) {
      isSyncRequested = true;
      throw error;
    } finally {
      changesDuringSync = null;
    }
  }

  async function sendMutation(mutation) {
    const request = buildRequest(mutation);
    const client = request.socketEvent ? socket : api;
    let response;
    try {
      response = await loop.waitUnlessStopped(client.sendRequest(request));
    } catch (error) {
      if (isRejection(error)) {
        rejectMutation(mutation, error);
        return;
      }
      throw error;
    }

    const isReplay = Boolean(response.headers["idempotent-replayed"]);
    if (isReplay || !getMutationDefinition(mutation).getResponseEntities) {
      await fetchSnapshot();
      dispatch(mutationConfirmed({ mutation, body: response.data || undefined, changes: {} }));
    } else {
      confirmMutation(mutation, response.data);
    }
  }

  function confirmMutation(mutation, body) {
    const { applyOptimistically, getResponseEntities } = getMutationDefinition(mutation);
    const overlay = createOverlay(getState().confirmed);
    applyOptimistically(overlay, mutation.payload, mutation);
    const updated = getResponseEntities(body, mutation.payload);
    etag = null;
    dispatch(
      mutationConfirmed({ mutation, body, changes: { updated, deleted: overlay.deletedIds } }),
    );
  }

  function rejectMutation(mutation, { status, code, details }) {
    const { getTypedText, silentErrorCodes = [] } = getMutationDefinition(mutation);
    isSyncRequested = true;
    dispatch(
      mutationRejected({
        mutation,
        error: { status, code, details },
        typedText: getTypedText?.(mutation.payload),
        isSilent: silentErrorCodes.includes(code),
      }),
    );
  }

  function receiveSocketEvent(event, data) {
    if (event === "sync:required") {
      requestSync();
      return;
    }
    const changes = getEventChanges(event, data);
    changesDuringSync?.push(changes);
    etag = null;
    dispatch(socketEventReceived({ event, data, changes }));
  }

  async function flushQueue() {
    await loop?.runNow();
  }

  function flushQueueAfterBackoff() {
    loop?.runAfterBackoff();
  }

  function requestSync() {
    isSyncRequested = true;
    return flushQueue();
  }

  function startEngine() {
    stopEngine();
    loop = createRetryLoop({ runStep, onError: handleError });
  }

  function stopEngine() {
    loop?.stopLoop();
    loop = null;
    etag = null;
    changesDuringSync = null;
    rateLimitedIds.clear();
  }

  return {
    startEngine,
    stopEngine,
    flushQueue,
    flushQueueAfterBackoff,
    requestSync,
    receiveSocketEvent,
  };
}
