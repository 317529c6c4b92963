import { createSelector } from "@reduxjs/toolkit";

import { EMPTY_ARRAY } from "../../utils/arrays";
import { selectUserId } from "../session";
import { selectCollection, selectEntities, selectEntity } from "../sync/selectors";

const selectMemberships = (state) => selectEntities(state, "memberships");

/** Selects the user's circles, sorted by name. */
export const selectCircles = createSelector(
  [(state) => selectEntities(state, "circles")],
  (circles) => [...circles].sort((first, second) => first.name.localeCompare(second.name)),
);

/** @returns {import("../../api/schema").components["schemas"]["CircleResponse"] | undefined} */
export const selectCircleById = (state, circleId) => selectEntity(state, "circles", circleId);

export const selectIsCircleOwner = (state, circleId) =>
  selectCircleById(state, circleId)?.ownerId === selectUserId(state);

/** Selects each circle's user ids in order of joining, the signed-in user's included. */
export const selectMemberIdsByCircleId = createSelector([selectMemberships], (memberships) => {
  const memberIdsByCircleId = {};
  for (const { circleId, userId } of memberships) {
    memberIdsByCircleId[circleId] ??= [];
    memberIdsByCircleId[circleId].push(userId);
  }
  return memberIdsByCircleId;
});

export const selectMemberIds = (state, circleId) =>
  selectMemberIdsByCircleId(state)[circleId] ?? EMPTY_ARRAY;

/** Selects friends, sorted by name. Former friends and blocked users have `isRestricted` set. */
export const selectFriends = createSelector(
  [(state) => selectCollection(state, "users")],
  (users) =>
    Object.values(users)
      .filter((user) => !user.isRestricted)
      .sort((first, second) => first.displayName.localeCompare(second.displayName)),
);

export function selectIsFriend(state, userId) {
  const user = selectEntity(state, "users", userId);
  return Boolean(user) && !user.isRestricted;
}

const selectMutedCircleIds = createSelector(
  [selectMemberships, selectUserId],
  (memberships, userId) =>
    memberships
      .filter((membership) => membership.userId === userId && membership.muted)
      .map((membership) => membership.circleId),
);

export const selectIsCircleMuted = (state, circleId) =>
  selectMutedCircleIds(state).includes(circleId);

/** Selects the names of the circles shared with `userId`, as one line of text. */
export const selectSharedCircleNames = createSelector(
  [selectCircles, selectMemberIdsByCircleId, (_state, userId) => userId],
  (circles, memberIdsByCircleId, userId) =>
    circles
      .filter((circle) => memberIdsByCircleId[circle.id]?.includes(userId))
      .map((circle) => circle.name)
      .join(" · "),
);

export const selectBlockedUserIds = createSelector(
  [(state) => selectEntities(state, "blocks")],
  (blocks) => blocks.map((block) => block.blockedId),
);

export const selectIsBlocked = (state, userId) => selectBlockedUserIds(state).includes(userId);

export const selectPendingInvites = (state) => selectEntities(state, "pendingInvites");
