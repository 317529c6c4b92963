/** Account deletion. It revokes the session, so a 401 can precede or replace its response. */
import { createSlice } from "@reduxjs/toolkit";

import { deleteOwnAccount } from "../../api/account";
import { requestSync, sendApiRequest } from "../apiRequests";
import { endSession, sessionExpired } from "../session";
import { syncCompleted } from "../sync/actions";

const deletionSlice = createSlice({
  name: "accountDeletion",
  // "unconfirmed" means that the request failed, but may have been processed.
  initialState: { status: "idle" },
  reducers: {
    deletionRequested: () => ({ status: "pending" }),
    deletionFailed: (_state, { payload: httpStatus }) => ({
      status: httpStatus === 401 ? "idle" : "unconfirmed",
    }),
  },
  extraReducers(builder) {
    builder.addCase(syncCompleted, (state) =>
      state.status === "unconfirmed" ? { status: "idle" } : state,
    );
  },
});

const { deletionRequested, deletionFailed } = deletionSlice.actions;

export function eraseAccount() {
  return async (dispatch) => {
    dispatch(deletionRequested());
    try {
      await dispatch(sendApiRequest(deleteOwnAccount()));
    } catch (error) {
      dispatch(deletionFailed(error.status));
      // The sync's response reveals whether the account still exists.
      dispatch(requestSync());
      throw error;
    }
    await dispatch(endSession());
  };
}

/** Treats a 401 response as an expired session, unless this device's deletion request caused it. */
export function handleUnauthorizedResponse() {
  return async (dispatch, getState) => {
    const { status } = getState().accountDeletion;
    if (status === "idle") {
      dispatch(sessionExpired());
    } else if (status === "unconfirmed") {
      await dispatch(endSession());
    }
  };
}

export default deletionSlice.reducer;
