import { deleteFavourite, putFavourite } from "../../api/favourites";
import { defineMutation } from "../sync/defineMutation";

function findFavourite(overlay, userId, slot) {
  return overlay
    .listEntities("favourites")
    .find((favourite) => favourite.userId === userId && favourite.slot === slot);
}

/** Payload: `{slot, item, store}`. */
export const setFavourite = defineMutation({
  type: "favourites/set",
  buildRequest: ({ slot, item, store }) => putFavourite(slot, { item, storeId: store.id }),
  applyOptimistically(overlay, { slot, item, store }, { id, userId }) {
    const fields = { item, store, storeId: store.id };
    const favourite = findFavourite(overlay, userId, slot);
    if (favourite) {
      overlay.updateEntity("favourites", favourite.id, fields);
    } else {
      overlay.createEntity("favourites", { id, userId, slot, ...fields });
    }
  },
  getResponseEntities: (favourite) => ({ favourites: [favourite] }),
  getScopeIds: ({ slot, store }) => [slot, store.id],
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
