/** Receipts that are too old for `GET /sync`. They are paged in on demand and never persisted. */
import { createSlice } from "@reduxjs/toolkit";

import { getReceipt, getReceiptPage } from "../../api/settlements";
import { sendApiRequest } from "../apiRequests";
import { selectUserId } from "../session";
import { selectEntity } from "../sync/selectors";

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

const archiveSlice = createSlice({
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

export default archiveSlice.reducer;
export const { receiptsArchived, archiveCleared } = archiveSlice.actions;

export const selectArchivedCollection = (state, name) => state.receiptArchive.collections[name];
export const selectIsArchiveComplete = (state) => state.receiptArchive.nextBefore === null;

/** Resolves with null when the account has changed before the response arrives. */
function fetchReceipts(request) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const page = await dispatch(sendApiRequest(request));
    return selectUserId(getState()) === userId ? page : null;
  };
}

function isRequestCached(state, id) {
  return Boolean(
    selectEntity(state, "requests", id) ?? selectArchivedCollection(state, "requests")[id],
  );
}

/** Continues past pages that hold only cached receipts, since they would not extend the list. */
export function loadNextReceiptPage() {
  return async (dispatch, getState) => {
    const page = await dispatch(
      fetchReceipts(getReceiptPage(getState().receiptArchive.nextBefore)),
    );
    if (!page) {
      return;
    }
    const isRedundant = page.requests.every(({ id }) => isRequestCached(getState(), id));
    dispatch(archiveSlice.actions.pageReceived(page));
    if (isRedundant && page.nextBefore) {
      await dispatch(loadNextReceiptPage());
    }
  };
}

export function loadReceipt(requestId) {
  return async (dispatch) => {
    const page = await dispatch(fetchReceipts(getReceipt(requestId)));
    if (page) {
      dispatch(receiptsArchived(page));
    }
  };
}
