import { createSlice } from "@reduxjs/toolkit";

import { presentPrompt } from "./prompts";
import { DAY_MS } from "../../utils/dates";
import { getFirstName } from "../../utils/text";
import { selectIsFriend } from "../circles/selectors";
import { selectPendingSurprises } from "../runs/selectors";
import { selectUserId } from "../session";
import { getServerTime } from "../sync/clock";
import { selectEntities } from "../sync/selectors";
import { selectUserById } from "../users";

const NUDGE_INTERVAL_MS = DAY_MS;

function filterRecentNudges(log, currentTime) {
  return log.filter(({ sentAt }) => currentTime - sentAt < NUDGE_INTERVAL_MS);
}

const nudgesSlice = createSlice({
  name: "nudges",
  // The log stays on the device: on the server it would be a location history.
  initialState: { isEnabled: true, log: [] },
  reducers: {
    nudgesToggled(state, { payload: isEnabled }) {
      state.isEnabled = isEnabled;
    },
    nudgeSent(state, { payload: { kind, storeId, sentAt } }) {
      state.log = [...filterRecentNudges(state.log, sentAt), { kind, storeId, sentAt }];
    },
  },
});

export const { nudgesToggled } = nudgesSlice.actions;

export const selectAreNudgesEnabled = (state) => state.nudges.isEnabled;

function findSurpriseNudge(state, storeFavourites, currentTime) {
  const recipientIds = selectPendingSurprises(state).map((surprise) => surprise.requesterId);
  const favourites = storeFavourites.filter(
    ({ userId }) => selectIsFriend(state, userId) && !recipientIds.includes(userId),
  );
  if (favourites.length === 0) {
    return null;
  }
  // Rotates daily, so that a store that several friends like does not always suggest the same one.
  const dayIndex = Math.floor(currentTime / NUDGE_INTERVAL_MS);
  const { userId, item, chainName } = favourites[dayIndex % favourites.length];
  const name = getFirstName(selectUserById(state, userId).displayName);
  return {
    kind: "surprise",
    values: { name, item, store: chainName },
    route: { name: "Surprise", params: { userId, text: item } },
  };
}

function findFavouriteStoreNudge(state, storeFavourites) {
  const favourite = storeFavourites.find(({ userId }) => userId === selectUserId(state));
  if (!favourite) {
    return null;
  }
  return {
    kind: "favouriteStore",
    values: { item: favourite.item, store: favourite.chainName },
    route: { name: "GoLive", params: { storeName: favourite.chainName } },
  };
}

/** Shows at most one nudge for entering `storeId`, within each kind's own 24-hour limit. */
export function sendNudge(storeId) {
  return async (dispatch, getState) => {
    const state = getState();
    const currentTime = getServerTime(state);
    const recentNudges = filterRecentNudges(state.nudges.log, currentTime);
    const isSurpriseAllowed = !recentNudges.some(
      (nudge) => nudge.kind === "surprise" && nudge.storeId === storeId,
    );
    const isFavouriteStoreAllowed = !recentNudges.some((nudge) => nudge.kind === "favouriteStore");
    const favourites = selectEntities(state, "favourites").filter(
      (favourite) => favourite.storeId === storeId,
    );
    const prompt =
      (isSurpriseAllowed && findSurpriseNudge(state, favourites, currentTime)) ||
      (isFavouriteStoreAllowed && findFavouriteStoreNudge(state, favourites));
    if (prompt) {
      dispatch(nudgesSlice.actions.nudgeSent({ kind: prompt.kind, storeId, sentAt: currentTime }));
      await dispatch(presentPrompt(prompt));
    }
  };
}

export default nudgesSlice.reducer;
