import { isSameDay, MINUTE_MS } from "./dates";

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** Returns the thread's id in the `threads` collection. */
export function getThreadKey({ threadType, threadId }) {
  return `${threadType}:${threadId}`;
}

export function parseThreadKey(threadKey) {
  const [threadType, threadId] = threadKey.split(":");
  return { threadType, threadId };
}

/** Adds the unknown ones of `receivedMessages` in sequence order. Known ones keep their identity. */
export function mergeMessages(knownMessages, receivedMessages) {
  const knownIds = new Set(knownMessages.map(({ id }) => id));
  const newMessages = receivedMessages.filter(({ id }) => !knownIds.has(id));
  if (newMessages.length === 0) {
    return knownMessages;
  }
  return [...knownMessages, ...newMessages].sort(
    (first, second) => first.sequence - second.sequence,
  );
}

function areOnSameDay(earlier, later) {
  return Boolean(earlier && later) && isSameDay(later.sentAt, earlier.sentAt);
}

function isSameGroup(earlier, later) {
  return (
    areOnSameDay(earlier, later) &&
    earlier.senderId === later.senderId &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) <= MAX_GROUP_GAP_MS
  );
}

/** Returns list rows, newest first. A group is consecutive messages that one user sent together. */
export function buildMessageRows(messages) {
  return messages
    .map((message, index) => ({
      message,
      startsDay: !areOnSameDay(messages[index - 1], message),
      startsGroup: !isSameGroup(messages[index - 1], message),
      endsGroup: !isSameGroup(message, messages[index + 1]),
    }))
    .reverse();
}
