import { createSlice } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { DAY_MS } from "../../utils/dates";
import { selectIsSignedIn, sessionStarted } from "../session";
import { syncCompleted } from "../sync/actions";
import { getServerTime } from "../sync/clock";

// The server deletes a token that the push service rejects, so an unchanged one is resent daily.
const MAX_REGISTRATION_AGE_MS = DAY_MS;

/** The `{tokens, registeredAt}` that the server last accepted for this session, keyed by name. */
const registrationsSlice = createSlice({
  name: "registrations",
  initialState: {},
  reducers: {
    tokensRegistered(state, { payload: { name, ...registration } }) {
      state[name] = registration;
    },
  },
  extraReducers(builder) {
    // The server deletes tokens with their session, so a new session registers them again.
    builder.addCase(sessionStarted, () => ({}));
  },
});

const { tokensRegistered } = registrationsSlice.actions;

export const selectRegisteredTokens = (state, name) => state.registrations[name]?.tokens;

function isRegistrationCurrent(state, name, tokens) {
  return (
    shallowEqual(tokens, selectRegisteredTokens(state, name)) &&
    getServerTime(state) - state.registrations[name].registeredAt < MAX_REGISTRATION_AGE_MS
  );
}

/**
 * Keeps the server's copy of this session's push tokens current. `readTokens` resolves with the
 * request body, or with null when there is none. Returns a function that sends a change at once.
 */
export function startRegistration(context, { name, buildRequest, readTokens }) {
  const { store, api, tokenCache, startListening } = context;
  let lastAttempt = Promise.resolve();

  async function registerTokens() {
    const tokens = await readTokens();
    const sessionToken = await tokenCache.getToken();
    const state = store.getState();
    if (!tokens || !selectIsSignedIn(state) || isRegistrationCurrent(state, name, tokens)) {
      return;
    }
    await api.sendRequest(buildRequest(tokens));
    // A response that outlives its session says nothing about the next session.
    if (sessionToken === (await tokenCache.getToken())) {
      store.dispatch(tokensRegistered({ name, tokens, registeredAt: getServerTime(state) }));
    }
  }

  function sendRegistration() {
    // Reading or sending a token fails without a connection, and the next sync tries again.
    lastAttempt = lastAttempt.then(registerTokens).catch(() => {});
  }

  startListening({ actionCreator: syncCompleted, effect: sendRegistration });
  return sendRegistration;
}

export default registrationsSlice.reducer;
