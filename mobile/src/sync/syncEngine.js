import intersection from "lodash/intersection";

import { ApiError } from "../services/api";
import { getRetryDelayMs } from "./backoff";
import { evictExpiredData } from "./eviction";
import { downloadOfflineFiles } from "./prefetch";
import { createRealtime } from "./realtime";
import { createSerialTask } from "./serialTask";
import { translateSyncError } from "./storageErrors";
import { createSyncLoop } from "./syncLoop";
import { createSyncStatus, readSyncCounts, SYNC_COUNT_TABLES } from "./syncStatus";
import { createUploader } from "./uploads";

const PULL_INTERVAL_MS = 30_000;
const EVICTION_INTERVAL_MS = 24 * 60 * 60_000;

/**
 * Decides when the store syncs. Until `start`, nothing runs but explicit calls to `syncNow`.
 * @param {import("./store").Store} store
 * @param {() => string | null} getToken returns null while the token is refused, which pauses sync
 */
export async function createSyncEngine(store, { getToken }) {
  const status = createSyncStatus();
  const canSync = () => !isStopped && getToken() !== null;
  let abortController = new AbortController();
  let isStopped = false;
  let isStarted = false;
  let failureCount = 0;
  let nextEvictionTime = 0;
  let retryTimer = null;
  let uploadTimer = null;
  let pullTimer = null;
  const isInForeground = () => pullTimer !== null;

  const syncLoop = createSyncLoop(store, status, () => isStarted && uploadTask.run());
  const realtime = createRealtime(store, {
    getToken,
    onConnect: resumeSync,
    onPullNeeded: requestPull,
  });
  const uploader = createUploader(store, {
    checkConnection,
    onProgress: (activeUpload) => status.setState({ activeUpload }),
  });

  /** Nothing awaits these tasks, so a local failure such as a full disk goes to the sync log. */
  function createBackgroundTask(task) {
    return createSerialTask(async () => {
      try {
        if (!isStopped) {
          await task();
        }
      } catch (error) {
        status.setState({ lastError: translateSyncError(error) });
      }
    });
  }

  const countTask = createBackgroundTask(async () => status.setState(await readSyncCounts(store)));
  const evictionTask = createBackgroundTask(() => evictExpiredData(store));
  const downloadTask = createBackgroundTask(() =>
    downloadOfflineFiles(store, abortController.signal),
  );

  const uploadTask = createBackgroundTask(async () => {
    clearTimeout(uploadTimer);
    const retryDelayMs = canSync() ? await uploader.uploadDueFiles(abortController.signal) : null;
    if (retryDelayMs !== null && isStarted) {
      uploadTimer = setTimeout(uploadTask.run, retryDelayMs);
    }
  });

  const syncTask = createSerialTask(async () => {
    if (!canSync()) {
      return;
    }
    const { signal } = abortController;
    clearTimeout(retryTimer);
    status.setState({ isSyncing: true });
    try {
      await syncLoop.exchangeChanges(signal);
      failureCount = 0;
      status.setState({ isSyncing: false, lastError: null });
      if (isStarted) {
        uploadTask.run();
      }
    } catch (error) {
      // After an abort the engine has either stopped or already requested the next run.
      if (!signal.aborted) {
        handleSyncFailure(translateSyncError(error));
      }
    }
  });

  function handleSyncFailure(error) {
    failureCount += 1;
    const isOnline = !(error instanceof ApiError && error.isTransient);
    status.setState({ isSyncing: false, isOnline, isPullComplete: false, lastError: error });
    if (isStarted) {
      retryTimer = setTimeout(pullAndDownload, getRetryDelayMs(failureCount));
    }
  }

  function runPull() {
    syncLoop.requestPull();
    return syncTask.run();
  }

  async function checkConnection() {
    await runPull();
    return canSync() && failureCount === 0;
  }

  async function pullAndDownload() {
    if (await checkConnection()) {
      downloadTask.run();
      if (isInForeground()) {
        realtime.reconnectIfClosed();
      }
    }
  }

  // After a failure, these two leave the next attempt to the retry timer.
  function requestPull() {
    if (isStarted && failureCount === 0) {
      pullAndDownload();
    }
  }

  function requestPush() {
    if (isStarted && failureCount === 0) {
      syncTask.run();
    }
  }

  /** Resets the backoff and syncs. */
  function resumeSync() {
    if (isStarted && canSync()) {
      failureCount = 0;
      uploader.resetBackoff();
      if (isInForeground()) {
        realtime.connect();
      }
      pullAndDownload();
    }
  }

  /** Connections on the previous network would hang until their timeouts, so they end here. */
  function handleNetworkChange() {
    abortController.abort();
    abortController = new AbortController();
    realtime.disconnect();
    resumeSync();
  }

  /** Pushes, pulls and transfers files once, ignoring the backoff. Failures are in `status`. */
  async function syncNow() {
    uploader.resetBackoff();
    if (await checkConnection()) {
      await uploadTask.run();
      await downloadTask.run();
    }
    await countTask.run();
  }

  /** Starts, or restarts, syncing in the foreground. */
  function start() {
    isStarted = true;
    clearInterval(pullTimer);
    pullTimer = setInterval(requestPull, PULL_INTERVAL_MS);
    resumeSync();
    // Not on every return to the foreground: it would remove old records from under an open screen.
    if (Date.now() >= nextEvictionTime) {
      nextEvictionTime = Date.now() + EVICTION_INTERVAL_MS;
      evictionTask.run();
    }
  }

  /** Stops the periodic pull and the socket. Queued work is still sent while the OS allows. */
  function enterBackground() {
    clearInterval(pullTimer);
    pullTimer = null;
    realtime.disconnect();
  }

  /** Stops the engine permanently, and resolves when it no longer uses the store. */
  async function stop() {
    isStarted = false;
    isStopped = true;
    abortController.abort();
    enterBackground();
    clearTimeout(retryTimer);
    clearTimeout(uploadTimer);
    const tasks = [syncTask, uploadTask, countTask, evictionTask];
    await Promise.all(tasks.map((task) => task.waitUntilIdle()));
  }

  store.events.on("enqueue", requestPush);
  store.events.on("commit", (tables) => {
    if (intersection(tables, SYNC_COUNT_TABLES).length > 0) {
      countTask.run();
    }
  });
  await countTask.run();

  return {
    status,
    realtime,
    start,
    stop,
    enterBackground,
    resumeSync,
    handleNetworkChange,
    syncNow,
  };
}
