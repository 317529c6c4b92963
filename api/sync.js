export function getSnapshot(etag) {
  return { method: "GET", url: "/sync", headers: etag ? { "If-None-Match": etag } : {} };
}
