import { createSelector, createSlice } from "@reduxjs/toolkit";

/** Checked items that their requester removed, which the runner has to take out of the cart. */
const removalNoticesSlice = createSlice({
  name: "removalNotices",
  initialState: { runId: null, byItemId: {} },
  reducers: {
    checkedItemsRemoved(state, { payload: { runId, notices } }) {
      if (state.runId !== runId) {
        state.runId = runId;
        state.byItemId = {};
      }
      for (const notice of notices) {
        state.byItemId[notice.id] = notice;
      }
    },
    removalNoticeDismissed(state, { payload: itemId }) {
      delete state.byItemId[itemId];
    },
  },
});

export const { checkedItemsRemoved, removalNoticeDismissed } = removalNoticesSlice.actions;

/** Selects `{id, text, requesterId}` for each removed item that the runner has not dismissed. */
export const selectRemovalNotices = createSelector(
  [(state) => state.removalNotices, (_state, runId) => runId],
  (notices, runId) => (notices.runId === runId ? Object.values(notices.byItemId) : []),
);

export default removalNoticesSlice.reducer;
