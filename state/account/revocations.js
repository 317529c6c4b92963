/** Signed-out sessions that await revocation. Only their ids are kept, never a token. */
import { createSlice } from "@reduxjs/toolkit";

import { postRevocation } from "../../api/account";
import { createRetryLoop } from "../sync/retryLoop";

const revocationsSlice = createSlice({
  name: "revocations",
  initialState: { sessionIds: [] },
  reducers: {
    revocationDeferred(state, { payload: sessionId }) {
      state.sessionIds.push(sessionId);
    },
    revocationConfirmed(state, { payload: sessionId }) {
      state.sessionIds = state.sessionIds.filter((id) => id !== sessionId);
    },
  },
});

const { revocationDeferred, revocationConfirmed } = revocationsSlice.actions;

/** Returns the action that schedules the revocation of the session that the JWT `token` names. */
export function deferRevocation(token) {
  const encodedClaims = token.split(".")[1].replace(/-/g, "+").replace(/_/g, "/");
  return revocationDeferred(JSON.parse(atob(encodedClaims)).sid);
}

export function startRevocationRetries({ store, api, startListening }) {
  const loop = createRetryLoop({ runStep: revokeNextSession });

  async function revokeNextSession() {
    const [sessionId] = store.getState().revocations.sessionIds;
    if (!sessionId) {
      return false;
    }
    await loop.waitUnlessStopped(api.sendRequest(postRevocation({ sessionId })));
    store.dispatch(revocationConfirmed(sessionId));
    return true;
  }

  loop.runNow();
  startListening({ actionCreator: revocationDeferred, effect: loop.runNow });
  return loop.stopLoop;
}

export default revocationsSlice.reducer;
