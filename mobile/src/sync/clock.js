/** A smaller difference is network latency, and following it would make the clock jump back. */
const TOLERANCE_MS = 2_000;

/**
 * The device clock, corrected by the `server_time` of the latest sync response.
 * @param {() => number} getSystemTime milliseconds since the Unix epoch
 */
export function createClock(getSystemTime, initialOffsetMs) {
  let offsetMs = initialOffsetMs;
  const now = () => new Date(getSystemTime() + offsetMs);
  return {
    now,
    getTimestamp: () => now().toISOString(),
    /** Call on receipt of a response. Returns the new offset in milliseconds. */
    synchronize(serverTime) {
      const measuredOffsetMs = Date.parse(serverTime) - getSystemTime();
      if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
      }
      return offsetMs;
    },
  };
}
