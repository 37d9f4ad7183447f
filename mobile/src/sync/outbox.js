// Adds entries to the outbox, reads them, and carries out the user's decisions about them.

import { rebuildVisibleRows } from "./visibleRows";

/** The statuses that wait for a decision by the user, as an SQL list. */
export const ATTENTION_STATUSES_SQL = "('rejected', 'failed', 'conflict')";

export const IN_JSON_LIST = "IN (SELECT value FROM json_each(?))";

/**
 * @typedef {object} OutboxEntry
 * @property {number} position order in the outbox
 * @property {string} id
 * @property {string} table
 * @property {string} rowId
 * @property {"insert" | "update" | "delete"} op
 * @property {object} payload
 * @property {"pending" | "rejected" | "failed" | "conflict" | "settled"} status
 * @property {boolean} isApplied whether the server stored the entry
 * @property {{code: string, message: string, details: object} | null} error
 * @property {number} attemptCount
 * @property {string} createdAt
 */

/**
 * @param {string} clause SQL that follows `FROM outbox`
 * @returns {Promise<OutboxEntry[]>}
 */
export async function queryEntries(reader, clause, params) {
  const entries = await reader.queryRows(
    `SELECT position, id, table_name AS "table", row_id AS rowId, op, payload AS payload_data,
       status, is_applied AS isApplied, error AS error_data, attempt_count AS attemptCount,
       created_at AS createdAt
     FROM outbox ${clause}`,
    params,
  );
  return entries.map((entry) => ({ ...entry, isApplied: entry.isApplied === 1 }));
}

export function getEntries(reader, entryIds) {
  return queryEntries(reader, `WHERE id ${IN_JSON_LIST} ORDER BY position`, [
    JSON.stringify(entryIds),
  ]);
}

/** Returns the unsettled entries that target or patch a row, oldest first. */
export function listRowEntries(reader, table, rowId) {
  return queryEntries(
    reader,
    `WHERE status != 'settled' AND position IN (
       SELECT position FROM outbox WHERE row_id = ? AND table_name = ?
       UNION SELECT entry_position FROM patches WHERE row_id = ? AND table_name = ?
     ) ORDER BY position`,
    [rowId, table, rowId, table],
  );
}

export function listPatchedRowKeys(reader, positionsJson) {
  return reader.queryRows(
    `SELECT DISTINCT table_name AS "table", row_id AS rowId
     FROM patches WHERE entry_position ${IN_JSON_LIST}`,
    [positionsJson],
  );
}

export async function insertEntry(transaction, entry) {
  const { lastInsertRowId: position } = await transaction.write(
    "outbox",
    "INSERT INTO outbox (id, table_name, row_id, op, payload, created_at) VALUES (?, ?, ?, ?, ?, ?)",
    [entry.id, entry.table, entry.rowId, entry.op, JSON.stringify(entry.payload), entry.createdAt],
  );
  await transaction.write(
    "patches",
    `INSERT INTO patches (entry_position, patch_index, table_name, row_id, op, field_values)
     SELECT ?, key, value ->> 'table', value ->> 'rowId', value ->> 'op', value ->> 'values'
     FROM json_each(?)`,
    [position, JSON.stringify(entry.patches)],
  );
  if (entry.attachments.length > 0) {
    await transaction.write(
      "uploads",
      `INSERT INTO uploads (entry_position, attachment_id, file_name, mime_type, sha256)
       SELECT ?, value ->> 'id', value ->> 'file_name', value ->> 'mime_type', value ->> 'sha256'
       FROM json_each(?)`,
      [position, JSON.stringify(entry.attachments)],
    );
  }
  await rebuildVisibleRows(transaction, entry.patches);
}

export function deletePatches(transaction, positionsJson) {
  return transaction.write("patches", `DELETE FROM patches WHERE entry_position ${IN_JSON_LIST}`, [
    positionsJson,
  ]);
}

/** Deletes entries that are not pending. Eviction removes their files later. */
export async function deleteEntries(transaction, positions) {
  const positionsJson = JSON.stringify(positions);
  await deletePatches(transaction, positionsJson);
  await transaction.write("uploads", `DELETE FROM uploads WHERE entry_position ${IN_JSON_LIST}`, [
    positionsJson,
  ]);
  await transaction.write("outbox", `DELETE FROM outbox WHERE position ${IN_JSON_LIST}`, [
    positionsJson,
  ]);
}

async function getAttentionEntries(transaction, entryIds) {
  const entries = await getEntries(transaction, entryIds);
  return entries.filter(({ status }) => status !== "pending" && status !== "settled");
}

/**
 * Ends entries that wait for a decision. One that the server stored (a conflict that is only a
 * warning) becomes settled, so its files still upload; any other is deleted.
 */
export async function dismissEntries(transaction, entryIds) {
  const entries = await getAttentionEntries(transaction, entryIds);
  const getPositions = (isApplied) =>
    entries.filter((entry) => entry.isApplied === isApplied).map(({ position }) => position);
  await deleteEntries(transaction, getPositions(false));
  const appliedPositionsJson = JSON.stringify(getPositions(true));
  await deletePatches(transaction, appliedPositionsJson);
  await transaction.write(
    "outbox",
    `UPDATE outbox SET status = 'settled' WHERE position ${IN_JSON_LIST}`,
    [appliedPositionsJson],
  );
}

/**
 * Makes entries that the server did not store pending again, at their original positions.
 * A `failed` entry keeps its id, since the server may have applied it. For the others the server
 * holds a result under the old id and would only repeat it.
 */
export async function retryEntries(transaction, entryIds, createId) {
  const attentionEntries = await getAttentionEntries(transaction, entryIds);
  const entries = attentionEntries.filter(({ isApplied }) => !isApplied);
  for (const entry of entries) {
    await transaction.write(
      "outbox",
      `UPDATE outbox SET id = ?, status = 'pending', error = NULL, settled_at = NULL
       WHERE position = ?`,
      [entry.status === "failed" ? entry.id : createId(), entry.position],
    );
  }
  const positionsJson = JSON.stringify(entries.map(({ position }) => position));
  await rebuildVisibleRows(transaction, await listPatchedRowKeys(transaction, positionsJson));
}
