const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns the delay after failureCount consecutive failures: 2 s, doubling to 5 min. */
export function getRetryDelayMs(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
