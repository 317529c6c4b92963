/** Receipts that are too old for `GET /sync`. They are paged in on demand and never persisted. */
import { createSlice } from "@reduxjs/toolkit";

import { getReceipt, getReceiptPage } from "../../api/settlements";
import { sendApiRequest } from "../apiRequests";
import { selectUserId } from "../session";

const INITIAL_STATE = {
  collections: { users: {}, runs: {}, requests: {}, items: {}, settlements: {} },
  // Undefined before the first page, and null after the last.
  nextBefore: undefined,
};

function addEntities(archive, { payload }) {
  for (const [name, collection] of Object.entries(archive.collections)) {
    for (const entity of payload[name]) {
      collection[entity.id] = entity;
    }
  }
}

const slice = createSlice({
  name: "receiptArchive",
  initialState: INITIAL_STATE,
  reducers: {
    receiptsArchived: addEntities,
    pageReceived(archive, action) {
      addEntities(archive, action);
      archive.nextBefore = action.payload.nextBefore;
    },
    archiveCleared: () => INITIAL_STATE,
  },
});

export default slice.reducer;
export const { receiptsArchived, archiveCleared } = slice.actions;

export const selectArchivedCollection = (state, name) => state.receiptArchive.collections[name];
export const selectIsArchiveComplete = (state) => state.receiptArchive.nextBefore === null;

/** Discards a response that arrives after the account has changed. */
function loadReceipts(request, createAction) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const page = await dispatch(sendApiRequest(request));
    if (selectUserId(getState()) === userId) {
      dispatch(createAction(page));
    }
  };
}

export function loadNextReceiptPage() {
  return (dispatch, getState) => {
    const request = getReceiptPage(getState().receiptArchive.nextBefore);
    return dispatch(loadReceipts(request, slice.actions.pageReceived));
  };
}

export function loadReceipt(requestId) {
  return loadReceipts(getReceipt(requestId), receiptsArchived);
}
