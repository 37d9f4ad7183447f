// Writes and reads synced rows over HTTP, without a device store.
import { randomUUID } from "node:crypto";

import chunk from "lodash/chunk";

const MAX_PUSH_ENTRY_COUNT = 500;

function buildEntry({ table, op = "insert", row_id = randomUUID(), payload = {}, ...overrides }) {
  const created_at = new Date().toISOString();
  return { id: randomUUID(), table, op, row_id, payload, created_at, ...overrides };
}

/**
 * Pushes entries as member, and rejects unless the server accepts every one.
 * @param {{ table: string, payload?: object, op?: string, row_id?: string }[]} entries
 *   op defaults to "insert" and row_id to a new UUID
 * @returns {Promise<object[]>} the server's row for each entry
 */
export async function pushEntries(member, entries) {
  const rows = [];
  for (const batch of chunk(entries.map(buildEntry), MAX_PUSH_ENTRY_COUNT)) {
    const { results, changes } = (await member.api.post("/sync/push", { entries: batch })).data;
    batch.forEach(({ table, op, row_id }, index) => {
      const { status, error } = results[index];
      if (status !== "accepted") {
        throw new Error(`Entry ${table}.${op} has status ${status}: ${JSON.stringify(error)}`);
      }
      const change = changes.findLast((item) => item.table === table && item.row_id === row_id);
      rows.push(change?.payload);
    });
  }
  return rows;
}

/** Inserts one row as member and resolves with the server's row. */
export async function insertRow(member, table, payload, rowId) {
  const [row] = await pushEntries(member, [{ table, payload, row_id: rowId }]);
  return row;
}

/** Resolves with the rows of table that a first sync gives member. */
export async function pullRows(member, table) {
  const rowById = new Map();
  let page = { has_more: true };
  while (page.has_more) {
    page = (await member.api.get("/sync/pull", { params: { since: page.cursor } })).data;
    for (const change of page.changes) {
      if (change.table === table) rowById.set(change.row_id, change.payload);
    }
  }
  return [...rowById.values()].filter(Boolean);
}
