/** The messages received since launch. A loaded history has no gap up to `syncedSequence`. */
import { getDeliveredMessage, latestPageReceived, olderPageReceived } from "./actions";
import { EMPTY_THREAD_CACHE, pruneThreadCache } from "./threadCaches";
import { getThreadKey, mergeMessages } from "../../utils/messages";
import { snapshotReceived } from "../sync/actions";

export const EMPTY_HISTORY = { messages: [], isLoaded: false, syncedSequence: 0, hasOlder: false };

function applyLatestPage(history, { after, messages, hasOlder }) {
  const syncedSequence = messages.at(-1)?.sequence ?? after;
  const isOutdated = after > history.syncedSequence || syncedSequence < history.syncedSequence;
  if (isOutdated) {
    return history;
  }
  // A page that does not reach back to `after` replaces the earlier messages instead of leaving a gap.
  const keptMessages = hasOlder
    ? history.messages.filter(({ sequence }) => sequence >= messages[0].sequence)
    : history.messages;
  return {
    messages: mergeMessages(keptMessages, messages),
    isLoaded: true,
    syncedSequence,
    hasOlder: hasOlder || history.hasOlder,
  };
}

function applyOlderPage(history, { before, messages, hasOlder }) {
  const isAdjacent = history.messages[0]?.sequence === before;
  return isAdjacent
    ? { ...history, messages: mergeMessages(history.messages, messages), hasOlder }
    : history;
}

/** An event does not advance `syncedSequence`, because an earlier event may have been lost. */
function applyMessage(history, message) {
  return { ...history, messages: mergeMessages(history.messages, [message]) };
}

function updateHistory(cache, threadKey, applyChange, change) {
  const history = applyChange(cache.byThreadKey[threadKey] ?? EMPTY_HISTORY, change);
  return { ...cache, byThreadKey: { ...cache.byThreadKey, [threadKey]: history } };
}

export default function historiesReducer(cache = EMPTY_THREAD_CACHE, action) {
  const { payload } = action;
  if (snapshotReceived.match(action)) {
    return pruneThreadCache(cache, payload.snapshot);
  }
  if (latestPageReceived.match(action)) {
    return updateHistory(cache, payload.threadKey, applyLatestPage, payload);
  }
  if (olderPageReceived.match(action)) {
    return updateHistory(cache, payload.threadKey, applyOlderPage, payload);
  }
  const message = getDeliveredMessage(action);
  return message ? updateHistory(cache, getThreadKey(message), applyMessage, message) : cache;
}
