/** Helpers for the slices that are shaped `{cacheKey, byThreadKey}`. */
import { parseThreadKey } from "../../utils/messages";

export const EMPTY_THREAD_CACHE = { cacheKey: null, byThreadKey: {} };

/** A receipt keeps a run visible after the user leaves its circles, but not their messages. */
function buildCacheKey(messageCacheKey, runs) {
  const runsWithoutCircle = runs.filter(({ circleIds }) => circleIds.length === 0);
  return [messageCacheKey, ...runsWithoutCircle.map(({ id }) => id)].join();
}

/** Keeps the threads that `snapshot` allows. A changed cache key invalidates them all. */
export function pruneThreadCache(cache, snapshot) {
  const { messageCacheKey, threads = [], circles = [], runs = [] } = snapshot;
  const cacheKey = buildCacheKey(messageCacheKey, runs);
  if (cache.cacheKey !== null && cache.cacheKey !== cacheKey) {
    return { cacheKey, byThreadKey: {} };
  }
  const visibleIds = new Set([
    ...threads.map(({ threadId }) => threadId),
    ...[...circles, ...runs].map(({ id }) => id),
  ]);
  const entries = Object.entries(cache.byThreadKey);
  const visibleEntries = entries.filter(([threadKey]) => {
    const { threadType, threadId } = parseThreadKey(threadKey);
    return threadType === "direct" || visibleIds.has(threadId);
  });
  const isUnchanged = cache.cacheKey === cacheKey && visibleEntries.length === entries.length;
  return isUnchanged ? cache : { cacheKey, byThreadKey: Object.fromEntries(visibleEntries) };
}

/** Sets `threadKey` as the newest entry, and drops the oldest entries beyond `maxCount`. */
export function setNewestEntry(byThreadKey, threadKey, value, maxCount) {
  const otherEntries = Object.entries(byThreadKey).filter(([key]) => key !== threadKey);
  return Object.fromEntries([...otherEntries, [threadKey, value]].slice(-maxCount));
}
