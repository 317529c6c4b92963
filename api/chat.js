/** @typedef {import("./schema").components["schemas"]} Schemas */

export function emitJoin(threadId) {
  return { socketEvent: "join", data: threadId };
}

/** @param {Pick<Schemas["MessageResponse"], "id" | "threadType" | "threadId" | "body">} data */
export function emitMessage(data) {
  return { socketEvent: "message", data };
}

/** @param {import("./schema").paths["/messages"]["get"]["parameters"]["query"]} params */
export function getMessages(params) {
  return { method: "GET", url: "/messages", params };
}

/** @param {Schemas["ReadPositionUpdate"]} data */
export function putReadPosition(data) {
  return { method: "PUT", url: "/read-positions", data };
}
