/** Receipts that are too old for `GET /sync`. They are paged in on demand and never persisted. */
import { createSlice } from "@reduxjs/toolkit";

import { getReceipt, getReceiptPage } from "../../api/settlements";
import { fetchAccountData } from "../apiRequests";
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

export const { receiptsArchived, archiveCleared } = archiveSlice.actions;

export const selectArchivedCollection = (state, name) => state.receiptArchive.collections[name];
export const selectIsArchiveComplete = (state) => state.receiptArchive.nextBefore === null;

function isRequestCached(state, id) {
  return Boolean(
    selectEntity(state, "requests", id) ?? selectArchivedCollection(state, "requests")[id],
  );
}

/** Continues past pages that hold only cached receipts, since they would not extend the list. */
export function loadNextReceiptPage() {
  return async (dispatch, getState) => {
    const page = await dispatch(
      fetchAccountData(getReceiptPage(getState().receiptArchive.nextBefore)),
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
    const page = await dispatch(fetchAccountData(getReceipt(requestId)));
    if (page) {
      dispatch(receiptsArchived(page));
    }
  };
}

export default archiveSlice.reducer;
