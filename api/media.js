/** @typedef {import("./schema").components["schemas"]} Schemas */

const TRANSFER_TIMEOUT_MS_BY_KIND = { photo: 60_000, video: 600_000 };

export function putMediaFile({ id, kind }, formPart) {
  const data = new FormData();
  data.append("file", formPart);
  return {
    method: "PUT",
    url: `/media/${id}/${kind}`,
    // On React Native, axios would otherwise label the body as URL-encoded.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: TRANSFER_TIMEOUT_MS_BY_KIND[kind],
    data,
  };
}

export function getMediaFile({ id, kind }) {
  return {
    method: "GET",
    url: `/media/${id}/${kind}`,
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS_BY_KIND[kind],
  };
}

/** @param {Schemas["BuddyUpdate"]} data */
export function putBuddy(data) {
  return { method: "PUT", url: "/me/buddy", data };
}
