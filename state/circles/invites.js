import { selectCircleById } from "./selectors";
import { deleteInvite, getCircleInvites, postInvite } from "../../api/invites";
import { getTranslator } from "../../locales";
import { findSharedInvite } from "../../utils/inviteLinks";
import { sendApiRequest, sendRequestAfterQueue } from "../apiRequests";
import { selectLanguage } from "../users";

function buildInviteMessage(state, { circleId, url }) {
  const t = getTranslator(selectLanguage(state));
  return t("invites.message", { circle: selectCircleById(state, circleId).name, url });
}

export function fetchCircleInvites(circleId) {
  return async (dispatch) =>
    (await dispatch(sendRequestAfterQueue(getCircleInvites(circleId)))).invites;
}

/** Resolves with a circle's active invites, after creating a shared link if it has none. */
export function ensureCircleInvites(circleId) {
  return async (dispatch) => {
    const invites = await dispatch(fetchCircleInvites(circleId));
    if (findSharedInvite(invites)) {
      return invites;
    }
    return [await dispatch(sendApiRequest(postInvite({ circleId }))), ...invites];
  };
}

export function shareInvite(invite) {
  return (_dispatch, getState, { services }) =>
    services.system.shareText(buildInviteMessage(getState(), invite));
}

/** Opens one SMS composer for `phoneNumbers`. Resolves with false if the user cancels it. */
export function inviteContacts(circleId, phoneNumbers) {
  return async (dispatch, getState, { services }) => {
    const invite = await dispatch(sendRequestAfterQueue(postInvite({ circleId, phoneNumbers })));
    let isSent = false;
    try {
      const message = buildInviteMessage(getState(), invite);
      isSent = (await services.sms.composeMessage(phoneNumbers, message)) !== "cancelled";
    } finally {
      // An unsent invite would still admit its recipients by their verified numbers.
      if (!isSent) {
        await dispatch(sendApiRequest(deleteInvite(invite.token)));
      }
    }
    return isSent;
  };
}
