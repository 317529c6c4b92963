/** Sends a request that needs a connection, bypassing the queue. Resolves with the response body. */
export function sendApiRequest(request) {
  return async (_dispatch, _getState, { api }) => (await api.sendRequest(request)).data;
}

/** Sends what is queued and fetches `GET /sync`. Resolves when that attempt ends; never rejects. */
export function requestSync() {
  return (_dispatch, _getState, { syncEngine }) => syncEngine.requestSync();
}
