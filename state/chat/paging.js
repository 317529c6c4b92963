import { latestPageReceived, olderPageReceived } from "./actions";
import { selectHistory } from "./selectors";
import { getMessages } from "../../api/chat";
import { parseThreadKey } from "../../utils/messages";
import { sendApiRequest } from "../apiRequests";
import { selectUserId } from "../session";

function loadPage(threadKey, getBounds, createAction) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const bounds = getBounds(selectHistory(getState(), threadKey));
    const request = getMessages({ ...parseThreadKey(threadKey), ...bounds });
    const page = await dispatch(sendApiRequest(request));
    // A response that outlives its session must not reach the next account.
    if (selectUserId(getState()) === userId) {
      dispatch(createAction({ threadKey, ...bounds, ...page }));
    }
  };
}

export function loadLatestMessages(threadKey) {
  return loadPage(
    threadKey,
    ({ syncedSequence }) => ({ after: syncedSequence }),
    latestPageReceived,
  );
}

export function loadOlderMessages(threadKey) {
  return loadPage(
    threadKey,
    ({ messages }) => ({ before: messages[0].sequence }),
    olderPageReceived,
  );
}
