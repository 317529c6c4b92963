/** The persisted tail of the latest threads, which is what a thread shows without a connection. */
import { getDeliveredMessage, latestPageReceived } from "./actions";
import { EMPTY_THREAD_CACHE, pruneThreadCache, setNewestEntry } from "./threadCaches";
import { getThreadKey, mergeMessages } from "../../utils/messages";
import { snapshotReceived } from "../sync/actions";

// With every message at its maximum size, the slice stays under Android's 2 MB row limit.
const MAX_THREAD_COUNT = 12;
const MAX_MESSAGES_PER_THREAD = 30;

function addMessages(cache, threadKey, receivedMessages) {
  const knownMessages = cache.byThreadKey[threadKey] ?? [];
  const messages = mergeMessages(knownMessages, receivedMessages);
  if (messages === knownMessages) {
    return cache;
  }
  const tail = messages.slice(-MAX_MESSAGES_PER_THREAD);
  return {
    ...cache,
    byThreadKey: setNewestEntry(cache.byThreadKey, threadKey, tail, MAX_THREAD_COUNT),
  };
}

export default function recentMessagesReducer(cache = EMPTY_THREAD_CACHE, action) {
  if (snapshotReceived.match(action)) {
    return pruneThreadCache(cache, action.payload.snapshot);
  }
  if (latestPageReceived.match(action)) {
    return addMessages(cache, action.payload.threadKey, action.payload.messages);
  }
  const message = getDeliveredMessage(action);
  return message ? addMessages(cache, getThreadKey(message), [message]) : cache;
}
