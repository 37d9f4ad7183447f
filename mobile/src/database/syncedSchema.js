// Keeps the synced tables equal to their definitions in tables.js. Every column can be computed
// from `data`, so a changed definition needs a rebuild of its table and no written migration.

import difference from "lodash/difference";

import { readValue, writeValue } from "./keyValues";
import { markRowsStale } from "./staleRows";
import { writeVisibleRows } from "./syncedRows";
import { SYNCED_TABLES } from "./tables";

const CASE_INSENSITIVE_FIELDS = ["name", "code"];
const COPY_BATCH_SIZE = 2000;

function buildFieldColumn(field) {
  const collation = CASE_INSENSITIVE_FIELDS.includes(field) ? "COLLATE NOCASE" : "";
  return `${field} ${collation} AS (data ->> '${field}') VIRTUAL`;
}

function buildSyncedTableSql(table, { fields, derived = {}, indexes = [], sparseIndexes = [] }) {
  const columns = [
    "id TEXT PRIMARY KEY",
    "seq INTEGER NOT NULL",
    ...Object.keys(derived).map((column) => `${column} TEXT`),
    "data TEXT NOT NULL",
    ...fields.map(buildFieldColumn),
  ];
  const buildIndexSql = (columnList) =>
    `CREATE INDEX ix_${table}_${columnList.replaceAll(", ", "_")} ON ${table} (${columnList})`;
  return [
    `CREATE TABLE ${table} (${columns.join(", ")})`,
    ...indexes.map(buildIndexSql),
    ...sparseIndexes.map((column) => `${buildIndexSql(column)} WHERE ${column} IS NOT NULL`),
  ].join(";\n");
}

async function rebuildTable(transaction, table, tableSql) {
  await transaction.executeScript(
    `CREATE TABLE rebuilt_rows AS SELECT id, seq, data FROM ${table};
     DROP TABLE ${table};
     ${tableSql}`,
  );
  const rowCount = await transaction.queryValue("SELECT count(*) FROM rebuilt_rows");
  for (let offset = 0; offset < rowCount; offset += COPY_BATCH_SIZE) {
    const changes = await transaction.queryRows(
      "SELECT id AS row_id, seq, data AS payload_data FROM rebuilt_rows WHERE rowid > ? LIMIT ?",
      [offset, COPY_BATCH_SIZE],
    );
    await writeVisibleRows(transaction, table, changes);
  }
  await transaction.executeScript("DROP TABLE rebuilt_rows");
}

/** Creates the synced tables that are missing, and rebuilds those whose definition has changed. */
export async function updateSyncedTables(transaction) {
  const storedSqlByTable = (await readValue(transaction, "sync_state", "schema")) ?? {};
  const sqlByTable = {};
  for (const [table, definition] of Object.entries(SYNCED_TABLES)) {
    sqlByTable[table] = buildSyncedTableSql(table, definition);
    if (storedSqlByTable[table] === undefined) {
      await transaction.executeScript(sqlByTable[table]);
    } else if (storedSqlByTable[table] !== sqlByTable[table]) {
      await rebuildTable(transaction, table, sqlByTable[table]);
    }
  }
  const storedTables = Object.keys(storedSqlByTable);
  if (storedTables.length > 0 && difference(Object.keys(sqlByTable), storedTables).length > 0) {
    // An earlier app version skipped the new tables' changes.
    await markRowsStale(transaction);
  }
  await writeValue(transaction, "sync_state", "schema", sqlByTable);
}
