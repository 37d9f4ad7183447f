import { useEffect, useState } from "react";

import { useStore } from "../context/StoreContext";
import { sumLabourMinutes } from "../domain/labour";
import { useTimeEntries } from "../queries/timeEntries";

const DEFAULT_TICK_INTERVAL_MS = 10_000;
const NO_ENTRIES = [];

/** An intervention's time entries and their total, refreshed on an interval while a clock runs. */
export function useLabour(interventionId, { tickIntervalMs = DEFAULT_TICK_INTERVAL_MS } = {}) {
  const store = useStore();
  const timeEntries = useTimeEntries(interventionId).data ?? NO_ENTRIES;
  const runningEntries = timeEntries.filter((entry) => !entry.stopped_at);
  const isAnyClockRunning = runningEntries.length > 0;
  const [now, setNow] = useState(store.clock.getTimestamp);

  useEffect(() => {
    if (!isAnyClockRunning) return undefined;
    const timer = setInterval(() => setNow(store.clock.getTimestamp()), tickIntervalMs);
    return () => clearInterval(timer);
  }, [store, isAnyClockRunning, tickIntervalMs]);

  return {
    timeEntries,
    now,
    labourMinutes: sumLabourMinutes(timeEntries, now),
    isOwnClockRunning: runningEntries.some((entry) => entry.user_id === store.userId),
  };
}
