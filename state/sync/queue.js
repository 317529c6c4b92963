import { createAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionReplaced } from "../session";
import { mutationConfirmed, mutationEnqueued, mutationRejected } from "./actions";

const MAX_SERVER_ERRORS = 5;
const EMPTY_QUEUE = { mutations: [], rejections: [] };

/** Payload: the id of a mutation that was answered with status 500. */
export const mutationErrored = createAction("queue/mutationErrored");
export const failedMutationsRetried = createAction("queue/failedMutationsRetried");
/** Payload: `{id, noteKey}`. The translation of `noteKey` says what became of the change. */
export const rejectionAnnotated = createAction("queue/rejectionAnnotated");
/** Payload: rejection ids. */
export const rejectionsDismissed = createAction("queue/rejectionsDismissed");

function removeMutation(queue, mutationId) {
  return { ...queue, mutations: queue.mutations.filter(({ id }) => id !== mutationId) };
}

// A plain reducer: Immer would create a proxy for each of hundreds of queued mutations per action.
export default function queueReducer(queue = EMPTY_QUEUE, { type, payload }) {
  switch (type) {
    case mutationEnqueued.type:
      return { ...queue, mutations: [...queue.mutations, { ...payload, errorCount: 0 }] };
    case mutationConfirmed.type:
      return removeMutation(queue, payload.mutation.id);
    case mutationRejected.type: {
      const { mutation, error, typedText, isSilent } = payload;
      const rejection = { id: mutation.id, userId: mutation.userId, error, typedText };
      const rejections = isSilent ? queue.rejections : [...queue.rejections, rejection];
      return { ...removeMutation(queue, mutation.id), rejections };
    }
    case mutationErrored.type:
      return {
        ...queue,
        mutations: queue.mutations.map((mutation) =>
          mutation.id === payload ? { ...mutation, errorCount: mutation.errorCount + 1 } : mutation,
        ),
      };
    case failedMutationsRetried.type:
      return {
        ...queue,
        mutations: queue.mutations.map((mutation) => ({ ...mutation, errorCount: 0 })),
      };
    case rejectionAnnotated.type:
      return {
        ...queue,
        rejections: queue.rejections.map((rejection) =>
          rejection.id === payload.id ? { ...rejection, ...payload } : rejection,
        ),
      };
    case rejectionsDismissed.type:
      return { ...queue, rejections: queue.rejections.filter(({ id }) => !payload.includes(id)) };
    case sessionReplaced.type:
      return {
        mutations: queue.mutations.filter(({ userId }) => userId === payload),
        rejections: queue.rejections.filter(({ userId }) => userId === payload),
      };
    case sessionEnded.type:
      return EMPTY_QUEUE;
    default:
      return queue;
  }
}

export function hasMutationFailed(mutation) {
  return mutation.errorCount >= MAX_SERVER_ERRORS;
}

/**
 * Splits `mutations` into those that can be sent and those that must wait: each one for which
 * `isBlocked` holds, and each later one that shares a scope id with a waiting one.
 */
export function partitionMutations(mutations, isBlocked) {
  const sendable = [];
  const blocked = [];
  const blockedScopeIds = new Set();
  for (const mutation of mutations) {
    if (isBlocked(mutation) || mutation.scopeIds.some((id) => blockedScopeIds.has(id))) {
      blocked.push(mutation);
      mutation.scopeIds.forEach((id) => blockedScopeIds.add(id));
    } else {
      sendable.push(mutation);
    }
  }
  return { sendable, blocked };
}
