import { deleteFavourite, putFavourite } from "../../api/favourites";
import { defineMutation } from "../sync/defineMutation";

function findFavourite(overlay, userId, slot) {
  return overlay
    .listEntities("favourites")
    .find((favourite) => favourite.userId === userId && favourite.slot === slot);
}

/** Payload: `{slot, item, chainName, store}`. `store` is null for a store used by name. */
export const setFavourite = defineMutation({
  type: "favourites/set",
  buildRequest: ({ slot, item, chainName, store }) =>
    putFavourite(slot, { item, chainName, storeId: store?.id }),
  applyOptimistically(overlay, { slot, item, chainName, store }, { id, userId }) {
    const fields = { item, chainName, store, storeId: store?.id ?? null };
    const favourite = findFavourite(overlay, userId, slot);
    if (favourite) {
      overlay.updateEntity("favourites", favourite.id, fields);
    } else {
      overlay.createEntity("favourites", { id, userId, slot, ...fields });
    }
  },
  getResponseEntities: (favourite) => ({ favourites: [favourite] }),
  getScopeIds: ({ slot, store }) => [slot, store?.id],
  getTypedText: ({ item }) => item,
});

export const removeFavourite = defineMutation({
  type: "favourites/remove",
  buildRequest: ({ slot }) => deleteFavourite(slot),
  applyOptimistically(overlay, { slot }, { userId }) {
    const favourite = findFavourite(overlay, userId, slot);
    if (favourite) {
      overlay.deleteEntity("favourites", favourite.id);
    }
  },
  getResponseEntities: () => ({}),
  getScopeIds: ({ slot }) => [slot],
});
