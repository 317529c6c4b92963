/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["DeviceUpdate"]} data */
export function putDevice(data) {
  return { method: "PUT", url: "/me/device", data };
}

/** @param {Schemas["ReadNotificationsCreate"]} data */
export function postReadNotifications(data) {
  return { method: "POST", url: "/notifications/read", data };
}

/** @param {Schemas["LiveActivityRegistrationUpdate"]} data */
export function putLiveActivityRegistration(data) {
  return { method: "PUT", url: "/me/live-activity", data };
}
