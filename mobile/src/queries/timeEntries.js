import { useStoreQuery } from "./storeQuery";

/** Returns the user's time entry without a stop, or null. */
export function findRunningClock(store, interventionId) {
  return store.queryRow(
    `SELECT data FROM time_entries
     WHERE user_id = ? AND stopped_at IS NULL AND intervention_id = ?`,
    [store.userId, interventionId],
  );
}

export function listTimeEntries(store, interventionId) {
  return store.queryRows(
    "SELECT data FROM time_entries WHERE intervention_id = ? ORDER BY started_at, id",
    [interventionId],
  );
}

export function useTimeEntries(interventionId) {
  return useStoreQuery({
    key: ["timeEntries", interventionId],
    tables: ["time_entries"],
    read: (store) => listTimeEntries(store, interventionId),
  });
}
