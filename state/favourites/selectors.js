import { createSelector } from "@reduxjs/toolkit";

import { FAVOURITE_SLOT_NAMES } from "../../config/favourites";
import { selectMemberIds } from "../circles/selectors";
import { selectUserId } from "../session";
import { selectSyncedStores } from "../stores/selectors";
import { selectEntities } from "../sync/selectors";

/** The server embeds only an imported `store`; a user-created one is among the synced stores. */
export const selectAllFavourites = createSelector(
  [(state) => selectEntities(state, "favourites"), selectSyncedStores],
  (favourites, stores) => {
    const storesById = new Map(stores.map((store) => [store.id, store]));
    return favourites.map((favourite) => ({
      ...favourite,
      store: storesById.get(favourite.storeId) ?? favourite.store,
    }));
  },
);

/** Selects the filled slots of `userId`, in display order. */
export const selectUserFavourites = createSelector(
  [selectAllFavourites, (_state, userId) => userId],
  (favourites, userId) =>
    FAVOURITE_SLOT_NAMES.flatMap((slot) =>
      favourites.filter((favourite) => favourite.userId === userId && favourite.slot === slot),
    ),
);

/** Selects the circle's other members who have at least one favourite. */
export const selectMemberIdsWithFavourites = createSelector(
  [selectMemberIds, selectAllFavourites, selectUserId],
  (memberIds, favourites, ownUserId) => {
    const userIds = new Set(favourites.map(({ userId }) => userId));
    return memberIds.filter((memberId) => memberId !== ownUserId && userIds.has(memberId));
  },
);
