import { emitJoin } from "../../api/chat";

/** Resolves with `{isReadOnly}`, or rejects if the user may not open the thread. */
export function joinThread(threadId) {
  return async (_dispatch, _getState, { socket }) =>
    (await socket.sendRequest(emitJoin(threadId))).data;
}
