import { createAction } from "@reduxjs/toolkit";

/**
 * @typedef {object} EntityChanges
 * @property {Record<string, object[]>} [updated] Whole entities, keyed by collection.
 * @property {Record<string, string[]>} [deleted] Ids, keyed by collection.
 */

/** Payload: `{snapshot, changes}`; `changes` lists the EntityChanges received during the request. */
export const snapshotReceived = createAction("sync/snapshotReceived");

/** `GET /sync` answered 200 or 304. */
export const syncCompleted = createAction("sync/syncCompleted");

/** Payload: `{event, data, changes}`. */
export const socketEventReceived = createAction("sync/socketEventReceived");

/** Payload: the mutation, `{id, type, payload, userId, editedAt, scopeIds}`. */
export const mutationEnqueued = createAction("sync/mutationEnqueued");

/** Payload: `{mutation, body, changes}`. `body` is absent after an idempotent replay. */
export const mutationConfirmed = createAction("sync/mutationConfirmed");

/** Payload: `{mutation, error: {status, code, details}, typedText, isSilent}`. */
export const mutationRejected = createAction("sync/mutationRejected");
