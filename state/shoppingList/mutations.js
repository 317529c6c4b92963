import { patchListEntry, postListDeletions, postListEntries } from "../../api/shoppingList";
import { formatTaggedText } from "../../utils/storeTag";
import { defineMutation } from "../sync/defineMutation";

/** Payload: `{entries: [{id, text, storeTag?, done?}]}`. */
export const createListEntries = defineMutation({
  type: "shoppingList/create",
  buildRequest: postListEntries,
  applyOptimistically(overlay, { entries }, { userId, editedAt }) {
    for (const entry of entries) {
      overlay.createEntity("listEntries", {
        ownerId: userId,
        storeTag: null,
        done: false,
        claimedRunId: null,
        claimedById: null,
        createdAt: editedAt,
        ...entry,
      });
    }
  },
  getResponseEntities: ({ entries }) => ({ listEntries: entries }),
  getScopeIds: ({ entries }) => entries.map(({ id }) => id),
  getTypedText: ({ entries }) => entries.map(formatTaggedText).join("\n"),
});

/** Payload: `{id, text?, storeTag?, done?}`. */
export const updateListEntry = defineMutation({
  type: "shoppingList/update",
  buildRequest: ({ id, ...fields }) => patchListEntry(id, fields),
  applyOptimistically: (overlay, { id, ...fields }) =>
    overlay.updateEntity("listEntries", id, fields),
  getResponseEntities: (entry) => ({ listEntries: [entry] }),
  getScopeIds: ({ id }) => [id],
  getTypedText: ({ text }) => text,
});

/** Payload: `{ids}`. */
export const deleteListEntries = defineMutation({
  type: "shoppingList/delete",
  buildRequest: postListDeletions,
  applyOptimistically: (overlay, { ids }) =>
    ids.forEach((id) => overlay.deleteEntity("listEntries", id)),
  getResponseEntities: () => ({}),
  getScopeIds: ({ ids }) => ids,
});
