import { selectIsForeground } from "./connection";
import { selectQueuedMutations } from "./selectors";

const STORAGE_PROBE_KEY = "probe";
const STORAGE_RETRY_INTERVAL_MS = 1000;

/**
 * Resolves once `storage` can be read. iOS can launch the app before the first unlock, when every
 * read fails; redux-persist would treat that as empty storage and later overwrite the queue.
 */
export async function waitForStorage(storage) {
  try {
    await storage.getItem(STORAGE_PROBE_KEY);
  } catch {
    await new Promise((resolve) => setTimeout(resolve, STORAGE_RETRY_INTERVAL_MS));
    await waitForStorage(storage);
  }
}

/** redux-persist writes from a timer, and the system suspends timers in the background. */
export function startBackgroundFlush({ startListening, flushStorage }) {
  startListening({
    predicate: (_action, state, previousState) =>
      !selectIsForeground(state) &&
      (selectIsForeground(previousState) ||
        selectQueuedMutations(state) !== selectQueuedMutations(previousState)),
    effect: flushStorage,
  });
}
