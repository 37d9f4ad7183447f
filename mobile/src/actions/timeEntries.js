import { Mutex } from "async-mutex";
import { addMinutes, min, subMinutes } from "date-fns";

import { findRunningClock } from "../queries/timeEntries";

// A double tap must not start two clocks.
const clockMutex = new Mutex();

function insertTimeEntry(store, fields) {
  return store.enqueueInsert(
    "time_entries",
    { id: store.createId(), stopped_at: null, is_manual: false, ...fields },
    { localValues: { user_id: store.userId } },
  );
}

/** The clock is a row with a start and no stop, so it keeps running while the app is closed. */
export function startClock(store, interventionId) {
  return clockMutex.runExclusive(async () => {
    if (await findRunningClock(store, interventionId)) return;
    const startedAt = store.clock.getTimestamp();
    await insertTimeEntry(store, { intervention_id: interventionId, started_at: startedAt });
  });
}

export function stopClock(store, interventionId) {
  return clockMutex.runExclusive(async () => {
    const clock = await findRunningClock(store, interventionId);
    if (!clock) return;
    const now = store.clock.getTimestamp();
    const stoppedAt = now > clock.started_at ? now : clock.started_at;
    await store.enqueueUpdate("time_entries", clock.id, { stopped_at: stoppedAt });
  });
}

/**
 * A range of `minutes` that begins at `preferredStart`, or ends now if it would end in the future,
 * where the server would shorten it.
 */
function buildTimeRange(store, minutes, preferredStart = store.clock.now()) {
  const startedAt = min([preferredStart, subMinutes(store.clock.now(), minutes)]);
  return {
    started_at: startedAt.toISOString(),
    stopped_at: addMinutes(startedAt, minutes).toISOString(),
    is_manual: true,
  };
}

export function addTime(store, { interventionId, minutes }) {
  const range = buildTimeRange(store, minutes);
  return insertTimeEntry(store, { intervention_id: interventionId, ...range });
}

export function correctTime(store, { timeEntry, minutes }) {
  const range = buildTimeRange(store, minutes, new Date(timeEntry.started_at));
  return store.enqueueUpdate("time_entries", timeEntry.id, range);
}

export function removeTime(store, timeEntryId) {
  return store.enqueueDelete("time_entries", timeEntryId);
}
