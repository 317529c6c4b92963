import { createSlice } from "@reduxjs/toolkit";

import { removeDuplicateChoices } from "../../utils/storeChoices";

const MAX_RECENT_STORES = 12;

/** What the user last chose in Go Live. Whole stores are kept, so that they work offline. */
const recentChoicesSlice = createSlice({
  name: "recentChoices",
  initialState: { storeChoices: [], circleIds: [] },
  reducers: {
    runChoicesSubmitted(state, { payload: { storeChoice, circleIds } }) {
      const storeChoices = removeDuplicateChoices([storeChoice, ...state.storeChoices]);
      state.storeChoices = storeChoices.slice(0, MAX_RECENT_STORES);
      state.circleIds = circleIds;
    },
  },
});

export const { runChoicesSubmitted } = recentChoicesSlice.actions;

export default recentChoicesSlice.reducer;
