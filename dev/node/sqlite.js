import { rm } from "node:fs/promises";
import path from "node:path";

import { Database } from "node-sqlite3-wasm";

/**
 * Opens a real SQLite database behind the async methods of expo-sqlite that the app uses.
 * @param {() => void} [onWrite] runs before each statement that is not a query
 */
export function openNodeConnection(filePath = ":memory:", onWrite = () => {}) {
  const database = new Database(filePath);
  // This build has no shared memory, so WAL mode needs the exclusive lock.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  const toBindValues = (params = []) => params.map((value) => value ?? null);
  return {
    async execAsync(sql) {
      onWrite();
      database.exec(sql);
    },
    getAllAsync: async (sql, params) => database.all(sql, toBindValues(params)),
    async runAsync(sql, params) {
      onWrite();
      const { changes, lastInsertRowid } = database.run(sql, toBindValues(params));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    isInTransactionAsync: async () => database.inTransaction,
    async closeAsync() {
      if (database.isOpen) {
        database.close();
      }
    },
  };
}

/** Stands in for the expo-sqlite module, with its database files in directory. */
export function createNodeSqlite(directory, onWrite) {
  const connections = [];
  return {
    async openDatabaseAsync(name) {
      connections.push(openNodeConnection(path.join(directory, name), onWrite));
      return connections.at(-1);
    },
    deleteDatabaseAsync: (name) => rm(path.join(directory, name)),
    /** Closes every connection at once, rolling back an open transaction as a crash would. */
    closeConnections: () => Promise.all(connections.map((connection) => connection.closeAsync())),
  };
}
