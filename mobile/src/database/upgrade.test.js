// Opens the document directory that an earlier app version left. Never regenerate a fixture.
import { cp } from "node:fs/promises";
import path from "node:path";

import { addDevice, createSyncFixture } from "../../../dev/testing/syncFixture";
import { listRefusedGroups } from "../queries/syncLog";
import { MIGRATIONS } from "./migrations";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../../dev/testing/fixtures/device-v1");
const STORED_USER = { id: "00000000-0000-4000-8000-000000000002", name: "Sam", role: "admin" };

async function openStoredDevice() {
  const { api } = await createSyncFixture();
  const device = await addDevice(api, { session: undefined });
  await cp(FIXTURE_DIRECTORY, device.documentDirectory, { recursive: true });
  await device.sessionController.startSession(api.createSession(STORED_USER));
  return { api, device, store: device.store };
}

test("the stored database reaches the current version", async () => {
  const { store } = await openStoredDevice();

  expect(await store.queryValue("PRAGMA user_version")).toBe(MIGRATIONS.length);
  expect(await store.queryValue("PRAGMA integrity_check")).toBe("ok");
});

test("its rows show with their pending changes", async () => {
  const { store } = await openStoredDevice();

  expect(await store.queryRows("SELECT name, address FROM sites ORDER BY name")).toEqual([
    { name: "Harbour Hotel", address: "1 Quay Street" },
    { name: "Mill Lane Depot", address: null },
  ]);
});

test("its refused entry is in the sync log with its content", async () => {
  const { store } = await openStoredDevice();

  expect(await listRefusedGroups(store)).toMatchObject([[{ payload: { name: "Refused site" } }]]);
});

test("its draft is kept", async () => {
  const { store } = await openStoredDevice();

  expect(await store.getDraft("notes")).toBe("Valve seized");
});

// This server has another epoch, so the device also resends the insert of its confirmed site.
test("its pending entries and file reach the server", async () => {
  const { api, device } = await openStoredDevice();

  await device.sync();

  expect(api.database.listRows("sites")).toMatchObject([
    { name: "Harbour Hotel", address: "1 Quay Street" },
    { name: "Mill Lane Depot" },
  ]);
  expect(api.database.listRows("attachments")).toMatchObject([{ upload_state: "uploaded" }]);
});
