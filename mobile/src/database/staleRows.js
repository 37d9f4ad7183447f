import { writeValue } from "./keyValues";
import { SYNCED_TABLE_NAMES } from "./tables";

/** Below every seq of the server, so any change replaces a stale row. */
export const STALE_SEQ = -1;

/**
 * Restarts the pull as a first sync. That carries no deletions, so the confirmed rows are marked,
 * and `finishReload` removes those that did not come back.
 */
export async function markRowsStale(transaction) {
  for (const table of [...SYNCED_TABLE_NAMES, "confirmed_rows"]) {
    await transaction.write(table, `UPDATE ${table} SET seq = ${STALE_SEQ} WHERE seq > 0`);
  }
  await writeValue(transaction, "sync_state", "cursor", null);
  await writeValue(transaction, "sync_state", "is_reloading", true);
}
