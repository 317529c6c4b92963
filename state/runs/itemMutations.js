import { applyItemAddition, applyItemRemoval } from "./optimisticRequests";
import { selectItemById, selectRequestById } from "./selectors";
import { deleteItem, patchItem, patchProposal, postRequest } from "../../api/runs";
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
  applyOptimistically(overlay, { id, changes }) {
    overlay.updateEntity("items", id, {
      ...changes,
      ...("proposalText" in changes && { proposalStatus: changes.proposalText ? "pending" : null }),
    });
  },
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

/** Undoes removeItem. A delete is final, so the copy of `item` gets a new id. */
export function restoreItem(item) {
  return (dispatch, getState, { services }) => {
    const request = selectRequestById(getState(), item.requestId);
    if (!request) {
      return;
    }
    const { runId, runnerId, requesterId } = request;
    const { text, note, soldOutPreference, boardPinId, photoId } = item;
    const { checked, priceCents, soldOut, substituteText } = item;
    const id = services.system.createId();
    const userId = selectUserId(getState());
    // Only their owner can claim a list entry or attach a photo.
    const listEntryId = userId === requesterId ? item.listEntryId : null;
    const items = [{ id, text, note, soldOutPreference, listEntryId, boardPinId }];
    dispatch(addItems({ runId, requesterId, items }));
    if (userId === requesterId && photoId) {
      dispatch(updateItem({ id, photoId }));
    }
    if (userId === runnerId && (checked || soldOut || priceCents !== null)) {
      dispatch(updateItem({ id, checked, priceCents, soldOut, substituteText }));
    }
  };
}
