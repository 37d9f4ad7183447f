import groupBy from "lodash/groupBy";
import partition from "lodash/partition";

import { writeVisibleRows } from "../database/syncedRows";
import { isSyncedTable } from "../database/tables";
import { rebuildVisibleRows } from "./visibleRows";

/** Returns the confirmed seq by row id, and the ids that have a record in `confirmed_rows`. */
async function readStoredVersions(transaction, table, rowIds) {
  const records = await transaction.queryRows(
    `SELECT ids.value AS row_id, c.seq AS confirmed_seq, r.seq AS visible_seq
     FROM json_each(?) AS ids
     LEFT JOIN confirmed_rows AS c ON c.table_name = ? AND c.row_id = ids.value
     LEFT JOIN ${table} AS r ON r.id = ids.value
     WHERE c.seq IS NOT NULL OR r.seq IS NOT NULL`,
    [JSON.stringify(rowIds), table],
  );
  const seqByRowId = new Map();
  const divergedRowIds = new Set();
  for (const record of records) {
    seqByRowId.set(record.row_id, record.confirmed_seq ?? record.visible_seq);
    if (record.confirmed_seq !== null) {
      divergedRowIds.add(record.row_id);
    }
  }
  return { seqByRowId, divergedRowIds };
}

/** Keeps, for each row, the change with the highest seq above the stored one. */
function selectNewerChanges(changes, storedSeqByRowId) {
  const changeByRowId = new Map();
  for (const change of changes) {
    const knownSeq = changeByRowId.get(change.row_id)?.seq ?? storedSeqByRowId.get(change.row_id);
    if (knownSeq === undefined || change.seq > knownSeq) {
      changeByRowId.set(change.row_id, change);
    }
  }
  return [...changeByRowId.values()];
}

/** Returns the keys of the rows that need a rebuild. */
async function storeTableChanges(transaction, table, changes) {
  const rowIds = changes.map(({ row_id }) => row_id);
  const { seqByRowId, divergedRowIds } = await readStoredVersions(transaction, table, rowIds);
  const [directChanges, divergedChanges] = partition(
    selectNewerChanges(changes, seqByRowId),
    ({ row_id, payload }) => payload !== null && !divergedRowIds.has(row_id),
  );
  await writeVisibleRows(transaction, table, directChanges);
  if (divergedChanges.length > 0) {
    await transaction.write(
      "confirmed_rows",
      `INSERT OR REPLACE INTO confirmed_rows (table_name, row_id, seq, data)
       SELECT ?, value ->> 'row_id', value ->> 'seq', value ->> 'payload' FROM json_each(?)`,
      [table, JSON.stringify(divergedChanges)],
    );
  }
  return divergedChanges.map(({ row_id }) => ({ table, rowId: row_id }));
}

/**
 * Stores server rows from a push, a pull, a prefetch or the socket. A change whose seq is not
 * above the stored one is skipped, so changes may repeat and arrive in any order.
 * @param {{table: string, row_id: string, seq: number, payload: object | null}[]} changes
 * @param {{table: string, rowId: string}[]} unpatchedRowKeys rows whose patches have just ended
 */
export async function applyChanges(transaction, changes, unpatchedRowKeys = []) {
  let rowKeys = unpatchedRowKeys;
  for (const [table, tableChanges] of Object.entries(groupBy(changes, "table"))) {
    // A newer server may send tables that this app version does not have.
    if (isSyncedTable(table)) {
      rowKeys = rowKeys.concat(await storeTableChanges(transaction, table, tableChanges));
    }
  }
  await rebuildVisibleRows(transaction, rowKeys);
}
