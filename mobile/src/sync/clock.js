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
      offsetMs = Date.parse(serverTime) - getSystemTime();
      return offsetMs;
    },
  };
}
