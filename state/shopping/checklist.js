import { createSlice } from "@reduxjs/toolkit";

/** Remembers whether the runner groups items by "person" or by "category". */
const checklistSlice = createSlice({
  name: "checklist",
  initialState: { grouping: "person" },
  reducers: {
    groupingSelected(state, { payload: grouping }) {
      state.grouping = grouping;
    },
  },
});

export const { groupingSelected } = checklistSlice.actions;

export const selectGrouping = (state) => state.checklist.grouping;

export default checklistSlice.reducer;
