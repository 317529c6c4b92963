const BASE_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

function getBackoffMs(failureCount) {
  const ceilingMs = Math.min(BASE_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Calls `runStep` until it resolves with false, never concurrently, and tries again with jittered
 * backoff when it rejects. A stopped loop cannot be restarted.
 */
export function createRetryLoop({ runStep, onError }) {
  let isStopped = false;
  let hasWork = false;
  let failureCount = 0;
  let retryTimer = null;
  let attempt = null;
  let rejectPendingWait = null;

  /** Settles like `promise`, but rejects as soon as the loop stops. */
  function waitUnlessStopped(promise) {
    return new Promise((resolve, reject) => {
      rejectPendingWait = reject;
      promise.then(resolve, reject);
    });
  }

  async function runSteps() {
    try {
      while (hasWork && !isStopped) {
        hasWork = false;
        if (await runStep()) {
          hasWork = true;
          failureCount = 0;
        }
      }
    } catch (error) {
      if (!isStopped) {
        retryTimer = setTimeout(runNow, getBackoffMs(failureCount));
        failureCount += 1;
        onError?.(error);
      }
    } finally {
      attempt = null;
    }
  }

  /** Resolves when there is no work left, a step has failed, or the loop has stopped. */
  function runNow() {
    clearTimeout(retryTimer);
    retryTimer = null;
    hasWork = true;
    // Deferred, so that `attempt` is set before runSteps can clear it.
    attempt ??= Promise.resolve().then(runSteps);
    return attempt;
  }

  function runAfterBackoff() {
    if (!retryTimer) {
      runNow();
    }
  }

  function stopLoop() {
    isStopped = true;
    clearTimeout(retryTimer);
    rejectPendingWait?.(new Error("retry loop was stopped"));
  }

  return { runNow, runAfterBackoff, waitUnlessStopped, stopLoop };
}
