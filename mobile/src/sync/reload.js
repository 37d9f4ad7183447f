// Recovery from an expired cursor. The confirmed rows are marked stale rather than deleted, so
// the app stays usable if the connection drops during the reload.

import { readValue, writeValue } from "../database/keyValues";
import { SYNCED_TABLE_NAMES } from "../database/tables";
import { ApiError } from "../services/api";
import { rebuildVisibleRows, UNCONFIRMED_SEQ } from "./visibleRows";

/** Below every seq of the server, so any change replaces a stale row. */
const STALE_SEQ = -1;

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
    }
    for (const table of [...SYNCED_TABLE_NAMES, "confirmed_rows"]) {
      await transaction.write(table, `UPDATE ${table} SET seq = ${STALE_SEQ}`);
    }
    await writeValue(transaction, "sync_state", "cursor", null);
    await writeValue(transaction, "sync_state", "epoch", epoch);
    await writeValue(transaction, "sync_state", "is_reloading", true);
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
