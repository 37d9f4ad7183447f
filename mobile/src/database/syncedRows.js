import { SYNCED_TABLES } from "./tables";

/**
 * Replaces rows of a synced table in bulk, with their derived columns. A null payload deletes.
 * @param {{row_id: string, seq: number, payload: object | null}[]} changes
 */
export async function writeVisibleRows(transaction, table, changes) {
  const derived = SYNCED_TABLES[table].derived ?? {};
  const deriveFunctions = Object.values(derived);
  const records = changes
    .filter(({ payload }) => payload)
    .map(({ row_id, seq, payload }) => [
      row_id,
      seq,
      payload,
      ...deriveFunctions.map((deriveValue) => deriveValue(payload)),
    ]);
  if (records.length > 0) {
    const columns = ["id", "seq", "data", ...Object.keys(derived)];
    // Without MATERIALIZED, json_each would serialise each record again for every column.
    await transaction.write(
      table,
      `INSERT OR REPLACE INTO ${table} (${columns.join(", ")})
       WITH records AS MATERIALIZED (SELECT value FROM json_each(?))
       SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM records`,
      [JSON.stringify(records)],
    );
  }
  if (records.length < changes.length) {
    const deletedIds = changes.filter(({ payload }) => !payload).map(({ row_id }) => row_id);
    await transaction.write(
      table,
      `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(deletedIds)],
    );
  }
}
