import { addDevice, createSyncFixture, enqueueSite } from "../../../dev/testing/syncFixture";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Resolves with a device that has seen a restore, and the bodies of its pushes since. */
async function createRecoveringDevice(options) {
  const { api } = await createSyncFixture();
  const device = await addDevice(api, options);
  await device.sync();
  api.database.restoreBackup(api.database.createBackup());
  await device.sync();
  const pushBodies = [];
  device.interceptRequest = (config, send) => {
    if (config.url === "/sync/push") pushBodies.push(JSON.parse(config.data));
    return send(config);
  };
  return { api, device, pushBodies };
}

test("a deferred entry stays pending and visible", async () => {
  const { api, device } = await createRecoveringDevice();
  api.database.scriptRejection("entry_deferred");
  const siteId = await enqueueSite(device.store);

  await device.sync();

  expect(device.getStatus()).toMatchObject({ pendingCount: 1, attentionCount: 0 });
  expect(await device.store.getRow("sites", siteId)).not.toBeNull();
});

test("a deferred entry is sent once in each sync", async () => {
  const { api, device, pushBodies } = await createRecoveringDevice();
  api.database.scriptRejection("entry_deferred");
  await enqueueSite(device.store);

  await device.sync();
  await device.sync();

  expect(pushBodies).toHaveLength(2);
});

test("a device stops allowing deferral a day after the restore", async () => {
  let elapsedMs = 0;
  const getSystemTime = () => Date.now() + elapsedMs;
  const { device, pushBodies } = await createRecoveringDevice({ getSystemTime });
  await enqueueSite(device.store);
  await device.sync();
  elapsedMs = DAY_MS + 60_000;

  await enqueueSite(device.store);
  await device.sync();

  expect(pushBodies.map((body) => body.is_recovering)).toEqual([true, false]);
});
