import { requestSync, sendApiRequest } from "../apiRequests";

/** Sends the queue first, since `request` may refer to a circle whose creation is still queued. */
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
