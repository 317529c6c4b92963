import { createSelector } from "@reduxjs/toolkit";

import { selectFriends, selectMemberIdsByCircleId } from "../circles/selectors";
import { selectRunById, selectRunItems } from "../runs/selectors";
import { selectUserId } from "../session";
import { selectCollection, selectEntities } from "../sync/selectors";

/** Returns a new array on each call, so pass `shallowEqual` to useSelector. */
export const selectRunItemIds = (state, runId) => selectRunItems(state, runId).map(({ id }) => id);

/** Selects the friends who belong to one of the run's circles. */
export const selectRunMembers = createSelector(
  [selectRunById, (state) => selectFriends(state), (state) => selectMemberIdsByCircleId(state)],
  (run, friends, memberIdsByCircleId) => {
    const memberIds = new Set(run?.circleIds.flatMap((circleId) => memberIdsByCircleId[circleId]));
    return friends.filter((friend) => memberIds.has(friend.id));
  },
);

/** Selects the user's lists that a friend has bought and not yet delivered. */
export const selectIncomingRequests = createSelector(
  [
    (state) => selectEntities(state, "requests"),
    (state) => selectCollection(state, "runs"),
    selectUserId,
  ],
  (requests, runsById, userId) =>
    requests.filter(
      ({ requesterId, status, runId }) =>
        requesterId === userId && status === "open" && runsById[runId]?.status === "done",
    ),
);
