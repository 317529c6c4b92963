/** Helpers for the slices that are shaped `{cacheKey, byThreadKey}`. */
import { parseThreadKey } from "../../utils/messages";

export const EMPTY_THREAD_CACHE = { cacheKey: null, byThreadKey: {} };

/** Keeps the threads that `snapshot` allows. A changed `messageCacheKey` invalidates them all. */
export function pruneThreadCache(cache, snapshot) {
  const { messageCacheKey: cacheKey = null, threads = [], circles = [], runs = [] } = snapshot;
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
