/** @typedef {import("./schema").components["schemas"]} Schemas */

const EXPORT_TIMEOUT_MS = 60_000;

/** @param {Schemas["ProfileUpdate"]} data */
export function patchProfile(data) {
  return { method: "PATCH", url: "/me", data };
}

/** @param {Schemas["SignInCodeCreate"]} data */
export function postSignInCode(data) {
  return { method: "POST", url: "/auth/codes", data };
}

/** @param {Schemas["SessionCreate"]} data */
export function postSession(data) {
  return { method: "POST", url: "/auth/session", data };
}

/** @param {Schemas["SessionRevocation"]} data */
export function postRevocation(data) {
  return { method: "POST", url: "/auth/revocations", data };
}

/** @param {Schemas["PhoneCodeCreate"]} data */
export function postPhoneCode(data) {
  return { method: "POST", url: "/me/phone/codes", data };
}

/** @param {Schemas["PhoneVerification"]} data */
export function putPhoneNumber(data) {
  return { method: "PUT", url: "/me/phone", data };
}

export function deletePhoneNumber() {
  return { method: "DELETE", url: "/me/phone" };
}

export function getAccountExport() {
  return { method: "GET", url: "/me/export", timeout: EXPORT_TIMEOUT_MS };
}

export function deleteOwnAccount() {
  return { method: "DELETE", url: "/me" };
}
