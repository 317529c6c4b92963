import { createSlice } from "@reduxjs/toolkit";

import { createMessage } from "./mutations";
import { setNewestEntry } from "./threadCaches";
import { parseThreadKey } from "../../utils/messages";

const MAX_DRAFT_COUNT = 50;

const draftsSlice = createSlice({
  name: "messageDrafts",
  initialState: { byThreadKey: {} },
  reducers: {
    messageDraftChanged(state, { payload: { threadKey, text } }) {
      state.byThreadKey = setNewestEntry(state.byThreadKey, threadKey, text, MAX_DRAFT_COUNT);
    },
    messageDraftSent(state, { payload: threadKey }) {
      delete state.byThreadKey[threadKey];
    },
  },
});

export const { messageDraftChanged } = draftsSlice.actions;

export const selectMessageDraft = (state, threadKey) =>
  state.messageDrafts.byThreadKey[threadKey] ?? "";

/** Reads the draft from the store, so that the second tap of a double tap finds it empty. */
export function sendMessageDraft(threadKey) {
  return (dispatch, getState, { services }) => {
    const body = selectMessageDraft(getState(), threadKey).trim();
    if (body) {
      const id = services.system.createId();
      dispatch(createMessage({ id, ...parseThreadKey(threadKey), body }));
      dispatch(draftsSlice.actions.messageDraftSent(threadKey));
    }
  };
}

export default draftsSlice.reducer;
