import { createSelector } from "@reduxjs/toolkit";

import { FAVOURITE_SLOT_NAMES } from "../../config/favourites";
import { selectMemberIds } from "../circles/selectors";
import { selectUserId } from "../session";
import { selectEntities } from "../sync/selectors";

const selectAllFavourites = (state) => selectEntities(state, "favourites");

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
