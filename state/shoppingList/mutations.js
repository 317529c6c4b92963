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

const ENTRY_UPDATE = {
  buildRequest: ({ id, ...fields }) => patchListEntry(id, fields),
  applyOptimistically: (overlay, { id, ...fields }) =>
    overlay.updateEntity("listEntries", id, fields),
  getResponseEntities: (entry) => ({ listEntries: [entry] }),
  getScopeIds: ({ id }) => [id],
};

/** Payload: `{id, text?, storeTag?, done?}`. */
export const updateListEntry = defineMutation({
  ...ENTRY_UPDATE,
  type: "shoppingList/update",
  getTypedText: ({ text }) => text,
});

/** Payload: `{id, done}`. An entry that the partner has cleared meanwhile needs no message. */
export const checkListEntry = defineMutation({
  ...ENTRY_UPDATE,
  type: "shoppingList/check",
  silentErrorCodes: ["notFound"],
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
