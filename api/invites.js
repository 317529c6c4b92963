/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["InviteCreate"]} data */
export function postInvite(data) {
  return { method: "POST", url: "/invites", data };
}

export function postInviteAcceptance(token) {
  return { method: "POST", url: `/invites/${token}/accept` };
}

export function postInviteDecline(token) {
  return { method: "POST", url: `/invites/${token}/decline` };
}

export function getInvitePreview(token) {
  return { method: "GET", url: `/invites/${token}` };
}

export function getCircleInvites(circleId) {
  return { method: "GET", url: `/circles/${circleId}/invites` };
}

export function deleteInvite(token) {
  return { method: "DELETE", url: `/invites/${token}` };
}
