import { createSlice, isAnyOf } from "@reduxjs/toolkit";

const SIGNED_OUT_STATE = { userId: null, isSignedIn: false, hasExpired: false };

const sessionSlice = createSlice({
  name: "session",
  initialState: SIGNED_OUT_STATE,
  reducers: {
    sessionStarted: (_state, { payload: user }) => ({
      userId: user.id,
      isSignedIn: true,
      hasExpired: false,
    }),
    // Keeps userId: the account's data stays until it, or another account, signs in.
    sessionExpired: (state) => ({ ...state, isSignedIn: false, hasExpired: true }),
    // Precedes sessionStarted when userId changes. Payload: the new userId.
    sessionReplaced: () => SIGNED_OUT_STATE,
    sessionEnded: () => SIGNED_OUT_STATE,
  },
});

export const { sessionStarted, sessionExpired, sessionReplaced, sessionEnded } =
  sessionSlice.actions;

/** Matches the actions after which no data of the previous account may remain. */
export const isAccountRemoved = isAnyOf(sessionEnded, sessionReplaced);

export const selectUserId = (state) => state.session.userId;
export const selectIsSignedIn = (state) => state.session.isSignedIn;
export const selectHasSessionExpired = (state) => state.session.hasExpired;

/** Signs in with the response of `POST /auth/session`. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { tokenCache, flushStorage }) => {
    if (user.id !== selectUserId(getState())) {
      // The previous account's data leaves storage before this account's token enters it.
      dispatch(sessionReplaced(user.id));
      await flushStorage();
    }
    await tokenCache.setToken(token);
    dispatch(sessionStarted(user));
    await flushStorage();
  };
}

/** Removes the account from this device. It does not revoke the session on the server. */
export function endSession() {
  return async (dispatch, _getState, { tokenCache, flushStorage }) => {
    dispatch(sessionEnded());
    await Promise.all([tokenCache.clearToken(), flushStorage()]);
  };
}

export default sessionSlice.reducer;
