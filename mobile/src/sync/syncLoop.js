import { createPuller } from "./pull";
import { affectsOwnRounds, affectsSiteHistory, getPrefetchRange, prefetchRounds } from "./prefetch";
import { createPusher } from "./push";
import { finishReload, isCursorExpired, startReload } from "./reload";

const REQUEST_SUCCEEDED = { isOnline: true, lastError: null };

/**
 * Exchanges rows with the server: push, pull, prefetch. It has no timers; the engine schedules it.
 * @param {import("./store").Store} store
 * @param {ReturnType<import("./syncStatus").createSyncStatus>} status
 * @param {() => void} onBatchSettled
 */
export function createSyncLoop(store, status, onBatchSettled) {
  const { pushBatch, resumeDeferredEntries } = createPusher(store);
  const pullPage = createPuller(store);
  let isPullRequested = true;
  let prefetchedDate = null;

  async function pullNextPage(signal) {
    isPullRequested = false;
    const page = await pullPage(signal);
    if (
      (await affectsOwnRounds(store, page.changes)) ||
      (await affectsSiteHistory(store, page.changes))
    ) {
      prefetchedDate = null;
    }
    if (page.has_more) {
      isPullRequested = true;
      status.setState(({ pulledChangeCount }) => ({
        ...REQUEST_SUCCEEDED,
        isPullComplete: false,
        pulledChangeCount: pulledChangeCount + page.changes.length,
      }));
      return;
    }
    const range = await getPrefetchRange(store);
    if (prefetchedDate !== range.from) {
      await prefetchRounds(store, range, signal);
      prefetchedDate = range.from;
    }
    await finishReload(store);
    status.setState({ ...REQUEST_SUCCEEDED, isPullComplete: true, pulledChangeCount: 0 });
  }

  /** Makes one request. Push comes first, so a long pull never delays the user's work. */
  async function runStep(signal) {
    if (await pushBatch(signal)) {
      status.setState(REQUEST_SUCCEEDED);
      onBatchSettled();
      return true;
    }
    if (isPullRequested) {
      await pullNextPage(signal);
      return true;
    }
    return false;
  }

  /** Resolves when nothing is left to send or fetch; rejects on the first failed request. */
  async function exchangeChanges(signal) {
    let hasReloaded = false;
    let hasMoreWork = true;
    resumeDeferredEntries();
    while (hasMoreWork && !signal.aborted) {
      try {
        hasMoreWork = await runStep(signal);
      } catch (error) {
        isPullRequested = true;
        if (!isCursorExpired(error) || hasReloaded) {
          throw error;
        }
        hasReloaded = true;
        prefetchedDate = null;
        status.setState({ isPullComplete: false });
        await startReload(store, error.details);
      }
    }
  }

  function requestPull() {
    isPullRequested = true;
  }

  return { exchangeChanges, requestPull };
}
