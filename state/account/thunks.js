import { updateProfile } from "./mutations";
import { deferRevocation } from "./revocations";
import {
  deleteOwnAccount,
  deletePhoneNumber,
  deleteSession,
  getAccountExport,
  postPhoneCode,
  postSession,
  postSignInCode,
  putPhoneNumber,
} from "../../api/account";
import { requestSync, sendApiRequest } from "../apiRequests";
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
    await dispatch(startSession(await dispatch(sendApiRequest(request))));
  };
}

/** Always signs the device out. If the server is unreachable, the revocation is retried. */
export function signOut() {
  return async (dispatch, _getState, { tokenCache }) => {
    const token = await tokenCache.getToken();
    await dispatch(sendApiRequest(deleteSession())).catch(() => dispatch(deferRevocation(token)));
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
  return async (dispatch) => {
    await dispatch(sendApiRequest(putPhoneNumber({ phoneNumber, code })));
    await dispatch(requestSync());
  };
}

export function removePhoneNumber() {
  return async (dispatch) => {
    await dispatch(sendApiRequest(deletePhoneNumber()));
    await dispatch(requestSync());
  };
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

export function eraseAccount() {
  return async (dispatch) => {
    await dispatch(sendApiRequest(deleteOwnAccount()));
    await dispatch(endSession());
  };
}
