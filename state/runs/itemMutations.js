import {
  applyItemAddition,
  applyItemRemoval,
  applyItemRestoration,
  applyItemUpdate,
} from "./optimisticRequests";
import { selectItemById, selectRequestById } from "./selectors";
import {
  deleteItem,
  patchItem,
  patchProposal,
  postItemRestoration,
  postRequest,
} from "../../api/runs";
import { addImpliedChanges } from "../../utils/itemChanges";
import { getItemSourceId } from "../../utils/itemSources";
import { selectUserId } from "../session";
import { defineMutation } from "../sync/defineMutation";

/** Defines a mutation of the item `payload.id` that stays in order with the rest of its run. */
function defineItemMutation(definition) {
  const enqueueMutation = defineMutation({
    getResponseEntities: (item) => ({ items: [item] }),
    getScopeIds: ({ id, runId }) => [id, runId],
    // The other party removed the item, and a delete is final.
    silentErrorCodes: ["notFound"],
    ...definition,
  });
  return ({ id, ...changes }) =>
    (dispatch, getState) => {
      const item = selectItemById(getState(), id);
      if (item) {
        const runId = selectRequestById(getState(), item.requestId)?.runId;
        dispatch(enqueueMutation({ id, runId, changes }));
      }
    };
}

/** Payload: `{runId, requesterId?, items: ItemCreate[]}`. Only the runner sets `requesterId`. */
export const addItems = defineMutation({
  type: "items/add",
  buildRequest: ({ runId, ...data }) => postRequest(runId, data),
  applyOptimistically: applyItemAddition,
  getResponseEntities: ({ items, skippedItemIds: _skippedItemIds, ...request }) => ({
    requests: [request],
    items,
  }),
  getScopeIds: ({ runId, items }) => [runId, ...items.map(getItemSourceId)],
  getTypedText: ({ items }) => items.map((item) => item.text).join("\n"),
});

const updateItemFields = defineItemMutation({
  type: "items/update",
  buildRequest: ({ id, changes }) => patchItem(id, changes),
  applyOptimistically: applyItemUpdate,
  getTypedText: ({ changes }) => [changes.text, changes.note].filter(Boolean).join("\n"),
});

/** Payload: `{id, ...ItemUpdate}`. */
export function updateItem({ id, ...changes }) {
  return (dispatch, getState) => {
    const item = selectItemById(getState(), id);
    if (item) {
      dispatch(updateItemFields({ id, ...addImpliedChanges(item, changes) }));
    }
  };
}

/** Payload: `{id, ...ProposalAnswer}`. */
export const answerProposal = defineItemMutation({
  type: "items/answerProposal",
  buildRequest: ({ id, changes }) => patchProposal(id, changes),
  applyOptimistically(overlay, { id, changes }) {
    if (overlay.getEntity("items", id)?.proposalText === changes.proposalText) {
      overlay.updateEntity("items", id, changes);
    }
  },
});

export const removeItem = defineItemMutation({
  type: "items/remove",
  buildRequest: ({ id }) => deleteItem(id),
  applyOptimistically: applyItemRemoval,
  getResponseEntities: () => ({}),
});

const undoRunnerRemoval = defineMutation({
  type: "items/restore",
  buildRequest: ({ removedItemId, item }) => postItemRestoration(removedItemId, { id: item.id }),
  applyOptimistically: applyItemRestoration,
  getResponseEntities: (item) => ({ items: [item] }),
  getScopeIds: ({ runId, item }) => [runId, getItemSourceId(item)],
  getTypedText: ({ item }) => item.text,
  // The requester removed the item first.
  silentErrorCodes: ["notFound"],
});

/**
 * Undoes removeItem. A delete is final, so the copy of `item` gets a new id. A requester's copy is
 * sent as a new item, because the runner may already have taken the original out of the cart.
 */
export function restoreItem(item) {
  return (dispatch, getState, { services }) => {
    const request = selectRequestById(getState(), item.requestId);
    if (!request) {
      return;
    }
    const { runId, runnerId } = request;
    const id = services.system.createId();
    if (runnerId === selectUserId(getState())) {
      dispatch(undoRunnerRemoval({ runId, removedItemId: item.id, item: { ...item, id } }));
      return;
    }
    const { text, note, soldOutPreference, listEntryId, boardPinId, photoId } = item;
    const items = [{ id, text, note, soldOutPreference, listEntryId, boardPinId }];
    dispatch(addItems({ runId, items }));
    if (photoId) {
      dispatch(updateItem({ id, photoId }));
    }
  };
}
