import { updateProfile } from "./mutations";
import { deferRevocation } from "./revocations";
import {
  deletePhoneNumber,
  getAccountExport,
  postPhoneCode,
  postSession,
  postSignInCode,
  putPhoneNumber,
} from "../../api/account";
import { sendApiRequest, sendRequestAndSync } from "../apiRequests";
import { languageSelected } from "../preferences";
import { endSession, selectIsSignedIn, startSession } from "../session";
import { selectLanguage } from "../users";

const EXPORT_FILE_NAME = "totealong-data.json";

export function requestSignInCode(email) {
  return (dispatch, getState) =>
    dispatch(sendApiRequest(postSignInCode({ email, language: selectLanguage(getState()) })));
}

export function signInWithCode(email, code) {
  return async (dispatch, getState) => {
    const request = postSession({ email, code, language: selectLanguage(getState()) });
    const session = await dispatch(sendApiRequest(request));
    await dispatch(startSession(session));
  };
}

/** Signs the device out at once. The revocation is sent, and retried, in the background. */
export function signOut() {
  return async (dispatch, _getState, { tokenCache }) => {
    dispatch(deferRevocation(await tokenCache.getToken()));
    await dispatch(endSession());
  };
}

export function changeLanguage(language) {
  return (dispatch, getState) => {
    dispatch(languageSelected(language));
    if (selectIsSignedIn(getState())) {
      dispatch(updateProfile({ language }));
    }
  };
}

export function requestPhoneCode(phoneNumber) {
  return sendApiRequest(postPhoneCode({ phoneNumber }));
}

export function confirmPhoneNumber(phoneNumber, code) {
  return sendRequestAndSync(putPhoneNumber({ phoneNumber, code }));
}

export function removePhoneNumber() {
  return sendRequestAndSync(deletePhoneNumber());
}

export function shareAccountExport() {
  return async (dispatch, _getState, { services }) => {
    const accountExport = await dispatch(sendApiRequest(getAccountExport()));
    await services.fileSharing.shareJsonFile(
      EXPORT_FILE_NAME,
      JSON.stringify(accountExport, null, 2),
    );
  };
}
