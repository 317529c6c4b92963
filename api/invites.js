/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["InviteCreate"]} data */
export function postInvite(data) {
  return { method: "POST", url: "/invites", data };
}

export function postInviteAcceptance(token) {
  return { method: "POST", url: `/invites/${token}/accept` };
}
