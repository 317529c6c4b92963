/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["RunCreate"]} data */
export function postRun(data) {
  return { method: "POST", url: "/runs", data };
}

/** @param {Schemas["RunUpdate"]} data */
export function patchRun(runId, data) {
  return { method: "PATCH", url: `/runs/${runId}`, data };
}

/** @param {Schemas["RequestCreate"]} data */
export function postRequest(runId, data) {
  return { method: "POST", url: `/runs/${runId}/requests`, data };
}

/** @param {Schemas["RequestUpdate"]} data */
export function patchRequest(requestId, data) {
  return { method: "PATCH", url: `/requests/${requestId}`, data };
}

/** @param {Schemas["ItemUpdate"]} data */
export function patchItem(itemId, data) {
  return { method: "PATCH", url: `/items/${itemId}`, data };
}

export function deleteItem(itemId) {
  return { method: "DELETE", url: `/items/${itemId}` };
}

/** @param {Schemas["ItemRestoration"]} data */
export function postItemRestoration(removedItemId, data) {
  return { method: "POST", url: `/items/${removedItemId}/restore`, data };
}

/** @param {Schemas["ProposalAnswer"]} data */
export function patchProposal(itemId, data) {
  return { method: "PATCH", url: `/items/${itemId}/proposal`, data };
}

/** @param {Schemas["SurpriseCreate"]} data */
export function postSurprise(data) {
  return { method: "POST", url: "/surprises", data };
}

export function deleteSurprise(requestId) {
  return { method: "DELETE", url: `/surprises/${requestId}` };
}
