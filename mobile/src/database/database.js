import { Mutex } from "async-mutex";

import { migrateDatabase } from "./migrations";
import { createReader } from "./reader";
import { updateSyncedTables } from "./syncedSchema";

const PAGE_CACHE_KIB = 32 * 1024;

/**
 * Wraps one connection in a queue. Reads join the queue too: on a shared connection they would
 * otherwise see the uncommitted writes of an open transaction.
 * @param {import("expo-sqlite").SQLiteDatabase} connection
 * @param {(tables: string[]) => void} onCommit receives the tables that a transaction changed
 */
export async function openDatabase(connection, onCommit) {
  const mutex = new Mutex();
  const queryRecords = (sql, params) => connection.getAllAsync(sql, params);
  const transactionReader = createReader(queryRecords);
  const reader = createReader((sql, params) => mutex.runExclusive(() => queryRecords(sql, params)));

  function createTransaction(changedTables) {
    return {
      ...transactionReader,
      executeScript: (sql) => connection.execAsync(sql),
      /** Runs a statement that writes to table, and returns `{changes, lastInsertRowId}`. */
      async write(table, sql, params = []) {
        const result = await connection.runAsync(sql, params);
        if (result.changes > 0) {
          changedTables.add(table);
        }
        return result;
      },
    };
  }

  /** Inside callback, use only its transaction argument; the store's own methods would deadlock. */
  function runTransaction(callback) {
    return mutex.runExclusive(async () => {
      const changedTables = new Set();
      let result;
      await connection.execAsync("BEGIN IMMEDIATE");
      try {
        result = await callback(createTransaction(changedTables));
        await connection.execAsync("COMMIT");
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        if (await connection.isInTransactionAsync()) {
          await connection.execAsync("ROLLBACK");
        }
        throw error;
      }
      if (changedTables.size > 0) {
        onCommit([...changedTables]);
      }
      return result;
    });
  }

  // With synchronous = FULL a committed save survives a power loss, not only a crash.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
  // Random ids scatter a pulled page over the indexes, which outgrow the default cache of 2 MB.
  await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  await migrateDatabase({ ...reader, runTransaction });
  await runTransaction(updateSyncedTables);

  return {
    reader,
    runTransaction,
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
