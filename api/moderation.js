/** @typedef {import("./schema").components["schemas"]} Schemas */

export function putBlock(userId) {
  return { method: "PUT", url: `/blocks/${userId}` };
}

export function deleteBlock(userId) {
  return { method: "DELETE", url: `/blocks/${userId}` };
}

/** @param {Schemas["ReportCreate"]} data */
export function postReport(data) {
  return { method: "POST", url: "/reports", data };
}
