import { shallowEqual } from "react-redux";

import { selectIsSignedIn, sessionStarted } from "../session";
import { syncCompleted } from "../sync/actions";

/**
 * Keeps the server's copy of this session's push tokens current. `readTokens` resolves with the
 * request body, or with null when there is none. Returns a function that sends a change at once.
 */
export function startRegistration({ store, api, startListening }, buildRequest, readTokens) {
  let registeredTokens = null;
  let lastAttempt = Promise.resolve();

  async function registerTokens() {
    const tokens = await readTokens();
    if (tokens && selectIsSignedIn(store.getState()) && !shallowEqual(tokens, registeredTokens)) {
      await api.sendRequest(buildRequest(tokens));
      registeredTokens = tokens;
    }
  }

  function sendRegistration() {
    // Reading or sending a token fails without a connection, and the next sync tries again.
    lastAttempt = lastAttempt.then(registerTokens).catch(() => {});
  }

  startListening({ actionCreator: sessionStarted, effect: () => (registeredTokens = null) });
  startListening({ actionCreator: syncCompleted, effect: sendRegistration });
  return sendRegistration;
}
