import { selectUserId } from "../session";
import { mutationEnqueued } from "./actions";
import { getEditTimestamp } from "./clock";

/**
 * @typedef {object} MutationDefinition
 * @property {string} type Unique name. It is stored in the queue, as is the payload.
 * @property {(payload) => object} buildRequest Returns the result of an endpoint function.
 * @property {(overlay, payload, mutation) => void} applyOptimistically Shows the change while it is
 *   queued. Entities that it deletes are deleted from the cache on confirmation.
 * @property {(payload) => string[]} getScopeIds Ids of the run or entities that it changes or
 *   depends on. Mutations that share one are never reordered.
 * @property {(body, payload) => Record<string, object[]>} [getResponseEntities] The confirmed
 *   entities by collection. Without it, the app syncs before it dequeues the mutation.
 * @property {(payload) => string} [getTypedText] Text to give back to the user on rejection.
 * @property {string[]} [silentErrorCodes] Rejections that need no message.
 */

const definitionsByType = new Map();

/** @returns {MutationDefinition} */
export function getMutationDefinition(mutation) {
  return definitionsByType.get(mutation.type);
}

/**
 * Defines a write that works offline, and returns the thunk creator that enqueues it.
 *
 * @param {MutationDefinition} definition
 */
export function defineMutation(definition) {
  definitionsByType.set(definition.type, definition);

  function enqueueMutation(payload) {
    return (dispatch, getState, { services }) => {
      const userId = selectUserId(getState());
      if (!userId) {
        return;
      }
      dispatch(
        mutationEnqueued({
          id: services.system.createId(),
          type: definition.type,
          payload,
          userId,
          editedAt: getEditTimestamp(getState()),
          scopeIds: definition.getScopeIds(payload).filter(Boolean),
        }),
      );
    };
  }

  enqueueMutation.mutationType = definition.type;
  return enqueueMutation;
}
