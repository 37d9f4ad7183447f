import { randomUUID } from "node:crypto";

import pWaitFor from "p-wait-for";

import { getBadgeState } from "../../mobile/src/sync/syncStatus";
import { startFakeApi } from "../fakeApi/startFakeApi";
import { createNodeDevice } from "../node/createNodeDevice";

const WAIT_TIMEOUT_MS = 20_000;
const disposeFunctions = [];

afterEach(async () => {
  for (const dispose of disposeFunctions.splice(0).reverse()) {
    await dispose();
  }
});

/** Signs a device in to api as a new user, and disposes of it after the test. */
export async function addDevice(api, options) {
  const session = api.createSession();
  const device = await createNodeDevice({ apiUrl: api.apiUrl, session, ...options });
  disposeFunctions.push(device.dispose);
  return Object.assign(device, { session });
}

/** Starts a fake API and one device that has finished its first sync, both for one test. */
export async function createSyncFixture(apiOptions) {
  const api = await startFakeApi(apiOptions);
  disposeFunctions.push(api.stop);
  const device = await addDevice(api);
  await device.sync();
  return { api, device };
}

/** Returns the id of the new site. */
export async function enqueueSite(store, name = "Depot") {
  const id = randomUUID();
  await store.enqueueInsert("sites", { id, name });
  return id;
}

/** Returns the metadata of the new attachment. */
export async function enqueueTextFile(store, text = "Pressure log") {
  const source = { text, kind: "document", fileName: "log.txt", mimeType: "text/plain" };
  const file = await store.prepareAttachment(source);
  await store.enqueueAttachment({ ...file, owner_table: "interventions", owner_id: randomUUID() });
  return file;
}

export function getDeviceBadgeState(device) {
  return getBadgeState(device.getStatus(), device.sessionState.getState().isTokenExpired);
}

export function waitUntil(condition) {
  return pWaitFor(async () => Boolean(await condition()), { timeout: WAIT_TIMEOUT_MS });
}
