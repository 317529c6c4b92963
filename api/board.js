/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["BoardPinCreate"]} data */
export function postBoardPin(data) {
  return { method: "POST", url: "/board", data };
}

/** @param {Schemas["BoardPinUpdate"]} data */
export function patchBoardPin(pinId, data) {
  return { method: "PATCH", url: `/board/${pinId}`, data };
}

export function deleteBoardPin(pinId) {
  return { method: "DELETE", url: `/board/${pinId}` };
}
