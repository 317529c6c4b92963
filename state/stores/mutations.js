import { deleteStore, patchStore, postStore } from "../../api/stores";
import { defineMutation } from "../sync/defineMutation";

/** Returns the entity that the server creates for `{id, chainName, lat, lon}`. */
export function buildUserStore(fields) {
  return { ...fields, branchName: "", category: "other", sourceId: null };
}

function updateStoreFavourites(overlay, storeId, fields) {
  overlay
    .listEntities("favourites")
    .filter((favourite) => favourite.storeId === storeId)
    .forEach(({ id }) => overlay.updateEntity("favourites", id, fields));
}

export const createStore = defineMutation({
  type: "stores/create",
  buildRequest: postStore,
  applyOptimistically: (overlay, fields, { userId }) =>
    overlay.createEntity("stores", { ...buildUserStore(fields), creatorId: userId }),
  getResponseEntities: (store) => ({ stores: [store] }),
  getScopeIds: ({ id }) => [id],
  getTypedText: ({ chainName }) => chainName,
});

/** Payload: `{id, chainName?, lat?, lon?}`. */
export const updateStore = defineMutation({
  type: "stores/update",
  buildRequest: ({ id, ...fields }) => patchStore(id, fields),
  applyOptimistically(overlay, { id, ...fields }) {
    overlay.updateEntity("stores", id, fields);
    if (fields.chainName) {
      updateStoreFavourites(overlay, id, { chainName: fields.chainName });
    }
  },
  getScopeIds: ({ id }) => [id],
  getTypedText: ({ chainName }) => chainName,
});

export const removeStore = defineMutation({
  type: "stores/remove",
  buildRequest: ({ id }) => deleteStore(id),
  applyOptimistically(overlay, { id }) {
    overlay.deleteEntity("stores", id);
    updateStoreFavourites(overlay, id, { storeId: null, store: null });
  },
  getScopeIds: ({ id }) => [id],
  silentErrorCodes: ["notFound"],
});
