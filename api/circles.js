/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["CircleCreate"]} data */
export function postCircle(data) {
  return { method: "POST", url: "/circles", data };
}

/** @param {Schemas["CircleUpdate"]} data */
export function patchCircle(circleId, data) {
  return { method: "PATCH", url: `/circles/${circleId}`, data };
}
