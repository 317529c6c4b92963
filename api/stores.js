import { roundPosition } from "../utils/coordinates";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** Responds with `Schemas["StoreSearchResponse"]`. `position` is optional, and is sent rounded. */
export function getStores({ query, position }) {
  const params = { q: query, ...(position && roundPosition(position)) };
  return { method: "GET", url: "/stores", params };
}

/** Responds with `Schemas["StoreListResponse"]`. `position` is sent rounded. */
export function getNearestBranches({ chainName, position }) {
  const params = { chainName, ...roundPosition(position) };
  return { method: "GET", url: "/stores/branches", params };
}

/** @param {Schemas["StoreCreate"]} data */
export function postStore(data) {
  return { method: "POST", url: "/stores", data };
}

/** @param {Schemas["StoreUpdate"]} data */
export function patchStore(storeId, data) {
  return { method: "PATCH", url: `/stores/${storeId}`, data };
}

export function deleteStore(storeId) {
  return { method: "DELETE", url: `/stores/${storeId}` };
}
