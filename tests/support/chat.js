import { CIRCLE, ROSA } from "./users";
import { getThreadKey } from "../../utils/messages";

export const THREAD = { threadType: "circle", threadId: CIRCLE.id };
export const THREAD_KEY = getThreadKey(THREAD);

export function buildMessage(sequence, fields) {
  return {
    ...THREAD,
    id: `message-${sequence}`,
    sequence,
    senderId: ROSA.id,
    body: `Message ${sequence}`,
    sentAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildInboxThread(lastMessage, fields) {
  return {
    id: getThreadKey(lastMessage),
    version: 1,
    threadType: lastMessage.threadType,
    threadId: lastMessage.threadId,
    title: CIRCLE.name,
    lastMessage,
    lastReadSequence: 0,
    unreadCount: 1,
    ...fields,
  };
}
