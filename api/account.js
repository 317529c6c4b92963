/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["ProfileUpdate"]} data */
export function patchProfile(data) {
  return { method: "PATCH", url: "/me", data };
}
