// Accessors for the two key-value tables, `drafts` and `sync_state`. Values are JSON.

export async function readValue(reader, table, key) {
  return JSON.parse(await reader.queryValue(`SELECT value FROM ${table} WHERE key = ?`, [key]));
}

/** A null value deletes the key. */
export function writeValue(transaction, table, key, value) {
  if (value === null) {
    return transaction.write(table, `DELETE FROM ${table} WHERE key = ?`, [key]);
  }
  return transaction.write(
    table,
    `INSERT INTO ${table} (key, value) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
    [key, JSON.stringify(value)],
  );
}
