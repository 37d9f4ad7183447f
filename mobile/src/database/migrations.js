// The tables that exist only on the device. syncedSchema.js maintains the synced tables.

const DEVICE_TABLES_SQL = `
  -- The server's version of each row that is patched or deleted. A null data means no such row.
  CREATE TABLE confirmed_rows (
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    data TEXT,
    PRIMARY KEY (table_name, row_id)
  );

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    op TEXT NOT NULL,
    created_at TEXT NOT NULL,
    -- pending, rejected (by its own result), failed (with its request), conflict or settled
    status TEXT NOT NULL DEFAULT 'pending',
    is_applied INTEGER NOT NULL DEFAULT 0,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    settled_at TEXT,
    error TEXT,
    payload TEXT NOT NULL
  );
  CREATE INDEX ix_outbox_status ON outbox (status);
  CREATE INDEX ix_outbox_row_id ON outbox (row_id);

  -- In effect while the entry is pending; kept while it can be tried again.
  CREATE TABLE patches (
    entry_position INTEGER NOT NULL,
    patch_index INTEGER NOT NULL,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    op TEXT NOT NULL,
    field_values TEXT,
    PRIMARY KEY (entry_position, patch_index)
  );
  CREATE INDEX ix_patches_row_id ON patches (row_id, table_name);

  -- Attachment files on this device. The path is relative to the document directory.
  CREATE TABLE files (
    attachment_id TEXT PRIMARY KEY,
    path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    stored_at TEXT NOT NULL
  );

  CREATE TABLE uploads (
    attachment_id TEXT NOT NULL,
    entry_position INTEGER NOT NULL,
    file_name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    -- queued, failed or uploaded
    status TEXT NOT NULL DEFAULT 'queued',
    attempt_count INTEGER NOT NULL DEFAULT 0,
    error TEXT,
    PRIMARY KEY (attachment_id, entry_position)
  );
  CREATE INDEX ix_uploads_status ON uploads (status);
  CREATE INDEX ix_uploads_entry_position ON uploads (entry_position);

  CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;

function createDeviceTables(transaction) {
  return transaction.executeScript(DEVICE_TABLES_SQL);
}

/** Append only. A migration may alter these tables but must keep their rows. */
export const MIGRATIONS = [createDeviceTables];

/** Runs each migration above `user_version` in a transaction of its own. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const storedVersion = await database.queryValue("PRAGMA user_version");
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.runTransaction(async (transaction) => {
      await migrations[version](transaction);
      await transaction.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
