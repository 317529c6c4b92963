import { createSelector, createSlice } from "@reduxjs/toolkit";

import { selectUserId } from "../session";
import { selectEntities } from "../sync/selectors";

const MAX_STORED_IDS = 100;

const revealedSurprisesSlice = createSlice({
  name: "revealedSurprises",
  initialState: { ids: [] },
  reducers: {
    surpriseRevealed: ({ ids }, { payload }) => ({ ids: [...ids, payload].slice(-MAX_STORED_IDS) }),
  },
});

export const { surpriseRevealed } = revealedSurprisesSlice.actions;

/** Selects the delivered surprises that the user has not revealed on this device. */
export const selectUnrevealedSurprises = createSelector(
  [
    (state) => selectEntities(state, "requests"),
    selectUserId,
    (state) => state.revealedSurprises.ids,
  ],
  (requests, userId, revealedIds) =>
    requests.filter(
      ({ id, surprise, requesterId }) =>
        surprise && requesterId === userId && !revealedIds.includes(id),
    ),
);

export default revealedSurprisesSlice.reducer;
