// Recovery from an expired cursor. The confirmed rows are marked stale rather than deleted, so
// the app stays usable if the connection drops during the reload.

import { readValue, writeValue } from "../database/keyValues";
import { markRowsStale, STALE_SEQ } from "../database/staleRows";
import { SYNCED_TABLE_NAMES } from "../database/tables";
import { ApiError } from "../services/api";
import { rebuildVisibleRows, UNCONFIRMED_SEQ } from "./visibleRows";

/** How long after a restore an entry may wait for the work that other devices resend. */
const RECOVERY_DURATION_MS = 24 * 60 * 60_000;

export async function isRecovering(store) {
  const endTime = await readValue(store, "sync_state", "recovery_end_time");
  return endTime !== null && store.clock.now().getTime() < endTime;
}

export function isCursorExpired(error) {
  return error.code === "cursor_expired";
}

/** Throws `cursor_expired` if a response comes from a server that was restored from a backup. */
export function assertSameEpoch(storedEpoch, responseEpoch) {
  if (storedEpoch !== null && responseEpoch !== storedEpoch) {
    const message = `Server epoch ${responseEpoch} differs from stored epoch ${storedEpoch}`;
    const details = { reason: "epoch", epoch: responseEpoch };
    throw new ApiError({ code: "cursor_expired", message, details }, 409);
  }
}

/** Queues what the server had stored again, under the original ids and in the original order. */
async function requeueAppliedEntries(transaction) {
  await transaction.write(
    "uploads",
    "UPDATE uploads SET status = 'queued', attempt_count = 0 WHERE status = 'uploaded'",
  );
  await transaction.write(
    "outbox",
    `UPDATE outbox SET status = 'pending', is_applied = 0, error = NULL, settled_at = NULL
     WHERE is_applied`,
  );
}

/** @param {{reason: "epoch" | "role" | "seq", epoch: string}} details of `cursor_expired` */
export function startReload(store, { reason, epoch }) {
  return store.runTransaction(async (transaction) => {
    if (reason !== "role") {
      await requeueAppliedEntries(transaction);
      const endTime = store.clock.now().getTime() + RECOVERY_DURATION_MS;
      await writeValue(transaction, "sync_state", "recovery_end_time", endTime);
    }
    await markRowsStale(transaction);
    await writeValue(transaction, "sync_state", "epoch", epoch);
  });
}

/** Deletes the rows that the reload did not bring back. Does nothing outside a reload. */
export async function finishReload(store) {
  if (!(await readValue(store, "sync_state", "is_reloading"))) {
    return;
  }
  await store.runTransaction(async (transaction) => {
    await transaction.write(
      "confirmed_rows",
      `UPDATE confirmed_rows SET seq = ${UNCONFIRMED_SEQ}, data = NULL WHERE seq = ${STALE_SEQ}`,
    );
    for (const table of SYNCED_TABLE_NAMES) {
      await transaction.write(table, `DELETE FROM ${table} WHERE seq = ${STALE_SEQ}`);
    }
    const rowKeys = await transaction.queryRows(
      `SELECT table_name AS "table", row_id AS rowId FROM confirmed_rows
       WHERE seq = ${UNCONFIRMED_SEQ}`,
    );
    await rebuildVisibleRows(transaction, rowKeys);
    await writeValue(transaction, "sync_state", "is_reloading", null);
  });
  store.events.emit("reload");
}
