import { emitMessage, putReadPosition } from "../../api/chat";
import { getThreadKey } from "../../utils/messages";
import { defineMutation } from "../sync/defineMutation";

/** Payload: `{id, threadType, threadId, body}`. */
export const createMessage = defineMutation({
  type: "chat/createMessage",
  buildRequest: emitMessage,
  // Messages are not a synced collection: selectors read the pending ones from the queue.
  applyOptimistically() {},
  getResponseEntities: () => ({}),
  // Not the run's id, so that a message waiting for the socket does not delay the run's writes.
  getScopeIds: (thread) => [getThreadKey(thread)],
  getTypedText: ({ body }) => body,
});

/** Payload: `{threadType, threadId, sequence}`. */
export const markThreadRead = defineMutation({
  type: "chat/markThreadRead",
  buildRequest: putReadPosition,
  applyOptimistically(overlay, { sequence, ...thread }) {
    const id = getThreadKey(thread);
    overlay.createEntity("threads", { id, ...thread, lastMessage: null, unreadCount: 0 });
    overlay.updateEntity("threads", id, { lastReadSequence: sequence });
  },
  getResponseEntities: (thread) => ({ threads: [thread] }),
  getScopeIds: () => [],
  silentErrorCodes: ["notFound"],
});
