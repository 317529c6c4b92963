const BASE_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

function getBackoffMs(failureCount) {
  const ceilingMs = Math.min(BASE_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Calls `runStep` until it resolves with false, never concurrently, and tries again with jittered
 * backoff when it rejects. `runStep` receives `awaitUnlessStopped(promise)`, which never settles
 * once the loop has stopped, so a late response cannot reach the next account.
 */
export function createRetryLoop({ runStep, onError }) {
  // Replaced on each start; null while stopped.
  let activeLoop = null;

  async function runSteps(loop) {
    function awaitUnlessStopped(promise) {
      return promise.finally(() => (activeLoop === loop ? undefined : new Promise(() => {})));
    }

    try {
      while (activeLoop === loop && loop.hasWork) {
        loop.hasWork = false;
        if (await runStep(awaitUnlessStopped)) {
          loop.hasWork = true;
          loop.failureCount = 0;
        }
      }
    } catch (error) {
      loop.retryTimer = setTimeout(runNow, getBackoffMs(loop.failureCount));
      loop.failureCount += 1;
      onError(error);
    } finally {
      loop.attempt = null;
    }
  }

  /** Resolves when there is no work left, a step has failed, or the loop has stopped. */
  function runNow() {
    const loop = activeLoop;
    if (!loop) {
      return Promise.resolve();
    }
    clearTimeout(loop.retryTimer);
    loop.retryTimer = null;
    loop.hasWork = true;
    loop.attempt ??= new Promise((resolve) => {
      loop.endAttempt = resolve;
      Promise.resolve(loop).then(runSteps).then(resolve);
    });
    return loop.attempt;
  }

  function runAfterBackoff() {
    if (!activeLoop?.retryTimer) {
      runNow();
    }
  }

  function startLoop() {
    stopLoop();
    activeLoop = { attempt: null, retryTimer: null, failureCount: 0, hasWork: false };
  }

  function stopLoop() {
    clearTimeout(activeLoop?.retryTimer);
    activeLoop?.endAttempt?.();
    activeLoop = null;
  }

  return { startLoop, stopLoop, runNow, runAfterBackoff };
}
