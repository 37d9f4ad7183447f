import { randomUUID } from "node:crypto";
import { mkdirSync, mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { AxiosError, create as createAxios, getAdapter } from "axios";
import { createStore } from "zustand/vanilla";

import { createSessionController, INITIAL_SESSION } from "../../mobile/src/sync/session";
import { createNodeFiles } from "./files";
import { createNodeSqlite } from "./sqlite";

function createMemorySecureStore() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/**
 * Runs the app's session, store and sync code in Node, on files in a temporary directory. Nothing
 * syncs until `sync()`, or `syncEngine.start()` for timers and the socket.
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {{token: string, user: object, organisation: object}} [options.session] signs in
 * @param {() => number} [options.getSystemTime] the device's clock
 * @param {() => string} [options.createId]
 */
export async function createNodeDevice({ apiUrl, session, getSystemTime, createId = randomUUID }) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "roundbook-device-"));
  const secureStore = createMemorySecureStore();
  let sqlite;

  const device = {
    /** Holds the databases and the attachment files. Change it only while the app is killed. */
    documentDirectory: path.join(rootDirectory, "documents"),
    /** While true, every HTTP request fails as without a network. The socket is not affected. */
    isOffline: false,
    /** Injects faults: `(config, send) => response` wraps each HTTP request, file transfers too. */
    interceptRequest: (config, send) => send(config),
    /** Runs before each SQLite write and commit, where a call to `kill` interrupts a transaction. */
    onDatabaseWrite: () => {},
    sessionState: null,
    sessionController: null,
    get store() {
      return device.sessionState.getState().store;
    },
    get syncEngine() {
      return device.sessionState.getState().syncEngine;
    },
    getStatus: () => device.syncEngine.status.getState(),
    /** Syncs once, and throws the error if that fails. `syncEngine.syncNow()` never throws. */
    async sync() {
      await device.syncEngine.syncNow();
      if (device.getStatus().lastError) {
        throw device.getStatus().lastError;
      }
    },
    launch,
    kill,
    async relaunch() {
      await kill();
      await launch();
    },
    async dispose() {
      await kill();
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };

  async function sendRequest(config) {
    if (device.isOffline) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    return device.interceptRequest(config, getAdapter("http"));
  }

  async function launch() {
    mkdirSync(device.documentDirectory, { recursive: true });
    sqlite = createNodeSqlite(device.documentDirectory, () => device.onDatabaseWrite());
    const files = createNodeFiles(device.documentDirectory, createAxios({ adapter: sendRequest }));
    device.sessionState = createStore(() => INITIAL_SESSION);
    device.sessionController = createSessionController({
      state: device.sessionState,
      platform: { apiUrl, secureStore, files },
      sqlite,
      createId,
      getSystemTime,
    });
    device.sessionController.api.defaults.adapter = sendRequest;
    await device.sessionController.restoreSession();
  }

  /** Ends the app at whatever step it has reached. Only committed data and files remain. */
  async function kill() {
    await sqlite.closeConnections();
    await device.syncEngine?.stop();
  }

  await launch();
  if (session) {
    await device.sessionController.startSession(session);
  }
  return device;
}
