/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["SettlementUpdate"]} data */
export function postSettlement(data) {
  return { method: "POST", url: "/settlements", data };
}

/** @param {Schemas["PaymentCreate"]} data */
export function postPayment(data) {
  return { method: "POST", url: "/payments", data };
}

export function getReceiptPage(before) {
  return { method: "GET", url: "/receipts", params: { before } };
}

export function getReceipt(requestId) {
  return { method: "GET", url: `/receipts/${requestId}` };
}

export function putOnMe(userId) {
  return { method: "PUT", url: `/on-me/${userId}` };
}

export function deleteOnMe(userId) {
  return { method: "DELETE", url: `/on-me/${userId}` };
}

/** @param {Schemas["ItemPricesUpdate"]} data */
export function patchOwnPrices(runId, data) {
  return { method: "PATCH", url: `/runs/${runId}/own-prices`, data };
}
