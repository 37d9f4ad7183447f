import { rename } from "node:fs/promises";

import times from "lodash/times";

import {
  cutRequestBody,
  passRequest,
  replyWithError,
  replyWithHtml,
} from "../../../dev/fakeApi/faults";
import {
  addDevice,
  createSyncFixture,
  enqueueTextFile,
  getDeviceBadgeState,
} from "../../../dev/testing/syncFixture";
import { MAX_UPLOAD_ATTEMPTS, retryUpload } from "./uploads";

async function syncRepeatedly(device, count) {
  for (let index = 0; index < count; index += 1) {
    await device.syncEngine.syncNow();
  }
}

async function createFixtureWithFailedUpload() {
  const { api, device } = await createSyncFixture();
  const file = await enqueueTextFile(device.store);
  const faults = times(MAX_UPLOAD_ATTEMPTS, () => replyWithError(500, "internal_error"));
  api.scriptRequests("/attachments", ...faults);
  await syncRepeatedly(device, MAX_UPLOAD_ATTEMPTS + 1);
  return { api, device, file };
}

test("a cut upload stays pending, and all hashes match in the end", async () => {
  const { api, device } = await createSyncFixture();
  const files = [];
  for (const character of ["a", "b", "c"]) {
    files.push(await enqueueTextFile(device.store, character.repeat(500_000)));
  }
  api.scriptRequests("/attachments", passRequest, cutRequestBody);

  await device.sync();
  expect(device.getStatus().pendingCount).toBe(1);
  await device.sync();

  expect(files.map(({ id }) => api.database.getFile(id).sha256)).toEqual(
    files.map(({ sha256 }) => sha256),
  );
  expect(getDeviceBadgeState(device)).toBe("upToDate");
});

test("a captive portal's 200 does not count as an upload", async () => {
  const { api, device } = await createSyncFixture();
  await enqueueTextFile(device.store);
  api.scriptRequests("/attachments", replyWithHtml(200));

  await device.sync();

  expect(device.getStatus().pendingCount).toBe(1);
});

test("an upload fails after five attempts", async () => {
  const { api, device } = await createFixtureWithFailedUpload();

  expect(api.countRequests("/attachments")).toBe(5);
  expect(device.getStatus()).toMatchObject({ pendingCount: 0, attentionCount: 1 });
});

test("a failed upload can be tried again", async () => {
  const { api, device, file } = await createFixtureWithFailedUpload();

  await retryUpload(device.store, file.id);
  await device.sync();

  expect(api.database.getFile(file.id).sha256).toBe(file.sha256);
});

test("losing the connection during an upload uses no attempt", async () => {
  const { device } = await createSyncFixture();
  await enqueueTextFile(device.store);
  device.interceptRequest = (config, send) => {
    device.isOffline = config.url.endsWith("/attachments");
    return device.isOffline ? Promise.reject(new Error("Network Error")) : send(config);
  };

  await device.syncEngine.syncNow();

  expect(await device.store.queryValue("SELECT attempt_count FROM uploads")).toBe(0);
});

test("the file of a rejected entry is kept and not uploaded", async () => {
  const { api, device } = await createSyncFixture();
  const file = await enqueueTextFile(device.store);
  api.database.scriptRejection("intervention_closed");

  await device.sync();

  expect(api.countRequests("/attachments")).toBe(0);
  expect(await device.store.getAttachmentPath(file.id)).not.toBeNull();
});

test("a file that was deleted before its upload is not sent", async () => {
  const { api, device } = await createSyncFixture();
  const file = await enqueueTextFile(device.store);
  await device.store.enqueueDelete("attachments", file.id);

  await device.sync();

  expect(api.countRequests("/attachments")).toBe(0);
  expect(getDeviceBadgeState(device)).toBe("upToDate");
});

test("a queued file shows and uploads after the document directory has moved", async () => {
  const { api, device } = await createSyncFixture();
  const file = await enqueueTextFile(device.store);
  await device.kill();
  await rename(device.documentDirectory, `${device.documentDirectory}-moved`);
  device.documentDirectory += "-moved";

  await device.launch();
  await device.sync();

  expect(await device.store.fetchAttachmentUri(file.id)).toContain("-moved/");
  expect(api.database.getFile(file.id).sha256).toBe(file.sha256);
});

test("another device downloads a file once, on demand", async () => {
  const { api, device } = await createSyncFixture();
  const file = await enqueueTextFile(device.store, "hello");
  await device.sync();
  const { store } = await addDevice(api);

  const contents = await Promise.all(times(2, () => store.readAttachmentBase64(file.id)));

  expect(contents.map(atob)).toEqual(["hello", "hello"]);
  expect(api.countRequests(`/attachments/${file.id}`)).toBe(1);
});
