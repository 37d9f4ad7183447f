/**
 * Runs task one at a time. Calls to `run` during a run share one further run.
 * @param {() => Promise<void>} task
 */
export function createSerialTask(task) {
  let activeRun = null;
  let isRerunRequested = false;

  async function runUntilIdle() {
    try {
      do {
        isRerunRequested = false;
        await task();
      } while (isRerunRequested);
    } finally {
      activeRun = null;
    }
  }

  return {
    /** Resolves after a run that started no earlier than this call. */
    run() {
      isRerunRequested = true;
      activeRun ??= Promise.resolve().then(runUntilIdle);
      return activeRun;
    },
    waitUntilIdle: () => Promise.allSettled([activeRun]),
  };
}
