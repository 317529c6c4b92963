/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["CircleCreate"]} data */
export function postCircle(data) {
  return { method: "POST", url: "/circles", data };
}

/** @param {Schemas["CircleUpdate"]} data */
export function patchCircle(circleId, data) {
  return { method: "PATCH", url: `/circles/${circleId}`, data };
}

export function deleteCircle(circleId) {
  return { method: "DELETE", url: `/circles/${circleId}` };
}

/** @param {Schemas["OwnerUpdate"]} data */
export function putCircleOwner(circleId, data) {
  return { method: "PUT", url: `/circles/${circleId}/owner`, data };
}

/** @param {Schemas["MembershipUpdate"]} data */
export function patchMembership(circleId, data) {
  return { method: "PATCH", url: `/circles/${circleId}/membership`, data };
}

export function deleteMembership(circleId, userId) {
  return { method: "DELETE", url: `/circles/${circleId}/members/${userId}` };
}
