import { selectUserId } from "./session";

/** Sends a request that needs a connection, bypassing the queue. Resolves with the response body. */
export function sendApiRequest(request) {
  return async (_dispatch, _getState, { api }) => (await api.sendRequest(request)).data;
}

/** Like sendApiRequest, but resolves with null if the account changes before the response arrives. */
export function fetchAccountData(request) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const body = await dispatch(sendApiRequest(request));
    return selectUserId(getState()) === userId ? body : null;
  };
}

/** Sends what is queued and fetches `GET /sync`. Resolves when that attempt ends; never rejects. */
export function requestSync() {
  return (_dispatch, _getState, { syncEngine }) => syncEngine.requestSync();
}

/** Sends the queue first, since `request` may depend on, or invalidate, a queued change. */
export function sendRequestAfterQueue(request) {
  return async (dispatch, _getState, { syncEngine }) => {
    await syncEngine.flushQueue();
    return dispatch(sendApiRequest(request));
  };
}

/** Sends a request that changes what the user may see. Resolves with its body after a sync. */
export function sendRequestAndSync(request) {
  return async (dispatch) => {
    const body = await dispatch(sendRequestAfterQueue(request));
    await dispatch(requestSync());
    return body;
  };
}
