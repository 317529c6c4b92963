import {
  inviteLinkOpened,
  inviteLinkResolved,
  selectInvitePreview,
  selectInviteToken,
} from "./inviteLink";
import { getInvitePreview, postInviteAcceptance } from "../../api/invites";
import { parseInviteToken } from "../../utils/inviteLinks";
import { sendApiRequest, sendRequestAndSync } from "../apiRequests";
import { matchChange } from "../listenerPredicates";
import { selectIsSignedIn } from "../session";
import { selectProfile } from "../users";

/** Selects the stored token once there is a named account that could join with it. */
function selectUnresolvedToken(state) {
  const canJoin = selectIsSignedIn(state) && Boolean(selectProfile(state)?.displayName);
  return canJoin && !selectInvitePreview(state).isResolved ? selectInviteToken(state) : null;
}

/** Someone who signs up through a contacts invite joins here, and is never asked. */
function fetchPreview(token) {
  return async (dispatch, getState) => {
    const isSigningUp = !selectProfile(getState()).tourDone;
    const preview = await dispatch(sendApiRequest(getInvitePreview(token)));
    if (isSigningUp && preview.isForContacts) {
      const circle = await dispatch(sendRequestAndSync(postInviteAcceptance(token)));
      return { ...preview, circleId: circle.id };
    }
    return preview;
  };
}

function resolveInviteLink() {
  return async (dispatch, getState) => {
    const token = selectUnresolvedToken(getState());
    if (!token) {
      return;
    }
    const result = await dispatch(fetchPreview(token)).then(
      (preview) => ({ preview }),
      (error) => ({ errorCode: error.code }),
    );
    if (token === selectUnresolvedToken(getState())) {
      dispatch(inviteLinkResolved(result));
    }
  };
}

export function startInviteLinkEffects({ store, services, startListening }) {
  let handledInitialUrl = null;

  function handleUrl(url) {
    const token = parseInviteToken(url);
    if (token) {
      store.dispatch(inviteLinkOpened(token));
    }
  }

  // Android can start a new activity for a link in a running process, with no "url" event.
  async function checkInitialUrl() {
    const url = await services.linking.getInitialUrl();
    if (url && url !== handledInitialUrl) {
      handledInitialUrl = url;
      handleUrl(url);
    }
  }

  startListening({
    predicate: matchChange(selectUnresolvedToken),
    effect: () => store.dispatch(resolveInviteLink()),
  });
  store.dispatch(resolveInviteLink());
  checkInitialUrl();

  const unsubscribeFunctions = [
    services.linking.subscribeToUrls(handleUrl),
    services.system.subscribeToForeground(checkInitialUrl),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
