import { sendApiRequest } from "../state/apiRequests";
import { startSession } from "../state/session";

/** Signs in through the development server's test login, which needs no code. */
export function signInWithoutCode({ email, displayName }) {
  return async (dispatch) => {
    const request = { method: "POST", url: "/dev/sessions", data: { email, displayName } };
    const session = await dispatch(sendApiRequest(request));
    await dispatch(startSession(session));
    return session.user;
  };
}
