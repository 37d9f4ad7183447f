import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AxiosError } from "axios";

import { writeValue } from "../../mobile/src/database/keyValues";
import { createApiClient } from "../../mobile/src/services/api";
import { queryEntries } from "../../mobile/src/sync/outbox";
import { openStore } from "../../mobile/src/sync/store";
import { createSyncEngine } from "../../mobile/src/sync/syncEngine";
import { createNodeFiles } from "../node/files";
import { openNodeConnection } from "../node/sqlite";

export const TEST_TIME = "2027-01-11T09:00:00.000Z";

export const TEST_ORGANISATION = {
  id: "00000000-0000-4000-8000-000000000001",
  name: "Nord Fire Safety",
  currency: "EUR",
  tax_rate_pct: "22",
  labour_rate_minor: 4000,
  time_zone: "Europe/Rome",
  address: null,
  tax_id: null,
  logo_attachment_id: null,
  created_at: "2026-01-01T00:00:00.000Z",
};

export const TEST_USER = {
  id: "00000000-0000-4000-8000-000000000002",
  name: "Sam Rivera",
  email: "sam@example.com",
  role: "technician",
  active: true,
  language: "en",
  is_digest_enabled: true,
};

const documentDirectory = mkdtempSync(path.join(tmpdir(), "roundbook-test-"));
afterAll(() => rmSync(documentDirectory, { recursive: true, force: true }));
let lastSeq = 0;

async function rejectRequest(config) {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

/** Stores `{table: [row, …]}` as confirmed rows, each newer than any seeded before. */
export function seedRows(store, rowsByTable) {
  const changes = Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, row_id: row.id, seq: (lastSeq += 1), payload: row })),
  );
  return store.applyChanges(changes);
}

/** Returns every entry of the outbox, oldest first. */
export function listOutboxEntries(store) {
  return queryEntries(store, "ORDER BY position");
}

/**
 * Opens an offline store on in-memory SQLite, as after a finished first pull.
 * @param {object} [options]
 * @param {object} [options.rows] `{table: [row, …]}`; a row needs only its id and the fields in use
 * @param {object} [options.user] overrides fields of TEST_USER, such as `role`
 * @param {object} [options.organisation] overrides fields of TEST_ORGANISATION
 * @param {string} [options.now] the time at which the clock stands
 * @param {() => number} [options.getSystemTime] replaces `now` with a clock that can move
 */
export async function createTestStore({
  rows = {},
  user: userFields,
  organisation: organisationFields,
  now = TEST_TIME,
  getSystemTime = () => Date.parse(now),
} = {}) {
  const user = { ...TEST_USER, ...userFields };
  const api = createApiClient({ apiUrl: "http://127.0.0.1", getToken: () => "test-token" });
  api.defaults.adapter = rejectRequest;
  const store = await openStore({
    connection: openNodeConnection(),
    files: createNodeFiles(documentDirectory, { get: rejectRequest, post: rejectRequest }),
    api,
    userId: user.id,
    createId: randomUUID,
    getSystemTime,
  });
  const organisation = { ...TEST_ORGANISATION, ...organisationFields };
  await seedRows(store, { users: [user], organisations: [organisation] });
  await seedRows(store, rows);
  await store.runTransaction((transaction) =>
    writeValue(transaction, "sync_state", "last_pulled_at", now),
  );
  return store;
}

/**
 * Returns the session state of a user who is signed in to store. For a screen test, pass it to
 * `useSession.setState` and render inside `StoreScope`.
 */
export async function createTestSession(store) {
  return {
    status: "signedIn",
    token: "test-token",
    isTokenExpired: false,
    user: await store.getCurrentUser(),
    organisation: await store.getOrganisation(),
    store,
    syncEngine: await createSyncEngine(store, { getToken: () => "test-token" }),
  };
}
