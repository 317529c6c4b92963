import { latestPageReceived, olderPageReceived } from "./actions";
import { selectHistory } from "./selectors";
import { getMessages } from "../../api/chat";
import { parseThreadKey } from "../../utils/messages";
import { fetchAccountData } from "../apiRequests";

function loadPage(threadKey, bounds, createAction) {
  return async (dispatch) => {
    const request = getMessages({ ...parseThreadKey(threadKey), ...bounds });
    const page = await dispatch(fetchAccountData(request));
    if (page) {
      dispatch(createAction({ threadKey, ...bounds, ...page }));
    }
  };
}

export function loadLatestMessages(threadKey) {
  return (dispatch, getState) => {
    const after = selectHistory(getState(), threadKey).syncedSequence;
    return dispatch(loadPage(threadKey, { after }, latestPageReceived));
  };
}

export function loadOlderMessages(threadKey) {
  return (dispatch, getState) => {
    const before = selectHistory(getState(), threadKey).messages[0].sequence;
    return dispatch(loadPage(threadKey, { before }, olderPageReceived));
  };
}
