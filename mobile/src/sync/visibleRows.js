// Maintains the invariant: visible row = confirmed row + pending patches, in order.
// A synced table holds visible rows. `confirmed_rows` holds the server's version only where it
// differs, so a row with no pending patch is stored once.

import groupBy from "lodash/groupBy";

import { writeVisibleRows } from "../database/syncedRows";
import { applyPatch } from "./patches";

/** The seq of a row that the server has not confirmed. */
export const UNCONFIRMED_SEQ = 0;

function saveConfirmedRows(transaction, table, rowIdsJson) {
  return transaction.write(
    "confirmed_rows",
    `INSERT OR IGNORE INTO confirmed_rows (table_name, row_id, seq, data)
     SELECT ?, ids.value, coalesce(r.seq, ${UNCONFIRMED_SEQ}), r.data
     FROM json_each(?) AS ids LEFT JOIN ${table} AS r ON r.id = ids.value`,
    [table, rowIdsJson],
  );
}

async function rebuildTableRows(transaction, table, rowIds) {
  const rowIdsJson = JSON.stringify([...new Set(rowIds)]);
  await saveConfirmedRows(transaction, table, rowIdsJson);
  const confirmedRows = await transaction.queryRows(
    `SELECT c.row_id, c.seq, c.data AS row_data, (
       SELECT json_group_array(
         json_object('op', p.op, 'values', json(p.field_values))
         ORDER BY p.entry_position, p.patch_index
       )
       FROM patches AS p CROSS JOIN outbox AS o ON o.position = p.entry_position
       WHERE p.row_id = c.row_id AND p.table_name = c.table_name AND o.status = 'pending'
     ) AS patches_data
     FROM confirmed_rows AS c
     WHERE c.table_name = ? AND c.row_id IN (SELECT value FROM json_each(?))`,
    [table, rowIdsJson],
  );
  await writeVisibleRows(
    transaction,
    table,
    confirmedRows.map(({ row_id, seq, row, patches }) => ({
      row_id,
      seq,
      payload: patches.reduce(applyPatch, row),
    })),
  );
  const isTombstone = ({ row, seq }) => row === null && seq > UNCONFIRMED_SEQ;
  const redundantIds = confirmedRows
    .filter((confirmed) => confirmed.patches.length === 0 && !isTombstone(confirmed))
    .map(({ row_id }) => row_id);
  if (redundantIds.length > 0) {
    await transaction.write(
      "confirmed_rows",
      `DELETE FROM confirmed_rows
       WHERE table_name = ? AND row_id IN (SELECT value FROM json_each(?))`,
      [table, JSON.stringify(redundantIds)],
    );
  }
}

/**
 * Recomputes visible rows after their confirmed versions or their pending patches changed.
 * @param {{table: string, rowId: string}[]} rowKeys
 */
export async function rebuildVisibleRows(transaction, rowKeys) {
  for (const [table, keys] of Object.entries(groupBy(rowKeys, "table"))) {
    const rowIds = keys.map(({ rowId }) => rowId);
    await rebuildTableRows(transaction, table, rowIds);
  }
}

/** Returns the server's last known version of a row, without pending patches. */
export async function getConfirmedRow(reader, table, rowId) {
  const record = await reader.queryRow(
    `SELECT data AS row_data, 0 AS priority FROM confirmed_rows WHERE table_name = ? AND row_id = ?
     UNION ALL SELECT data, 1 FROM ${table} WHERE id = ?
     ORDER BY priority LIMIT 1`,
    [table, rowId, rowId],
  );
  return record?.row ?? null;
}
