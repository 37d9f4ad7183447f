const MILLISECONDS_PER_MINUTE = 60_000;

/** A running clock counts until `now`, an ISO timestamp. */
function getDurationMs(timeEntry, now) {
  return Math.max(0, Date.parse(timeEntry.stopped_at ?? now) - Date.parse(timeEntry.started_at));
}

export function sumDurationsMs(timeEntries, now) {
  return timeEntries.reduce((totalMs, timeEntry) => totalMs + getDurationMs(timeEntry, now), 0);
}

/** Sums every technician's time, then rounds half up to a minute. */
export function sumLabourMinutes(timeEntries, now) {
  return Math.round(sumDurationsMs(timeEntries, now) / MILLISECONDS_PER_MINUTE);
}

/** Formats a duration as `HH:MM:SS`. */
export function formatStopwatch(durationMs) {
  const seconds = Math.floor(durationMs / 1000);
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
