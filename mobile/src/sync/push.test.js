import times from "lodash/times";

import { dropResponse, replyWithError, replyWithHtml } from "../../../dev/fakeApi/faults";
import {
  createSyncFixture,
  enqueueSite,
  getDeviceBadgeState,
} from "../../../dev/testing/syncFixture";
import { listOutboxEntries } from "../../../dev/testing/testStore";
import { getRetryDelayMs } from "./backoff";

const enqueueSites = (store, count) => Promise.all(times(count, () => enqueueSite(store)));

test("an accepted entry leaves the server's row and an up-to-date badge", async () => {
  const { api, device } = await createSyncFixture();
  await device.store.enqueueInsert(
    "sites",
    { id: "s1", name: "Depot" },
    { localValues: { lat: 1 } },
  );

  await device.sync();

  expect(await device.store.getRow("sites", "s1")).toEqual(api.database.getRow("sites", "s1"));
  expect(getDeviceBadgeState(device)).toBe("upToDate");
});

test("entries saved offline survive a kill", async () => {
  const { device } = await createSyncFixture();
  const siteIds = await enqueueSites(device.store, 40);

  await device.relaunch();

  expect(await device.store.getRows("sites", siteIds)).toHaveLength(40);
  expect(device.getStatus().pendingCount).toBe(40);
});

test.each([
  ["500", replyWithError(500, "internal_error")],
  ["408", replyWithError(408, "request_timeout")],
  ["429", replyWithError(429, "too_many_requests")],
  ["200 with an HTML page", replyWithHtml(200)],
  ["a proxy's 404", replyWithHtml(404)],
  ["a proxy's 401", replyWithHtml(401)],
  ["200 with foreign JSON", (request, response) => response.json({ ok: true })],
  ["200 without the entry's result", (request, response) => response.json({ changes: [] })],
])("an entry is sent again after %s", async (_, handleRequest) => {
  const { api, device } = await createSyncFixture();
  const siteId = await enqueueSite(device.store);
  api.scriptRequests("/sync/push", handleRequest);

  await device.syncEngine.syncNow();
  expect(device.getStatus()).toMatchObject({ pendingCount: 1, isOnline: false });
  await device.sync();

  expect(api.database.getRow("sites", siteId)).not.toBeNull();
});

test("after 500, an HTML page and 422 the entry is failed and keeps its payload", async () => {
  const { api, device } = await createSyncFixture();
  await enqueueSite(device.store, "Harbour Hotel");
  const faults = [
    replyWithError(500, "internal_error"),
    replyWithHtml(200),
    replyWithError(422, "invalid_request"),
  ];
  api.scriptRequests("/sync/push", ...faults);

  for (let attempt = 0; attempt < faults.length; attempt += 1) {
    await device.syncEngine.syncNow();
  }

  expect(await listOutboxEntries(device.store)).toMatchObject([
    { status: "failed", payload: { name: "Harbour Hotel" }, error: { code: "invalid_request" } },
  ]);
  expect(getDeviceBadgeState(device)).toBe("attention");
});

test("an entry whose response was lost is applied once", async () => {
  const { api, device } = await createSyncFixture();
  await enqueueSite(device.store);
  api.scriptRequests("/sync/push", dropResponse);

  await device.syncEngine.syncNow();
  await device.sync();

  expect(api.countRequests("/sync/push")).toBe(2);
  expect(api.database.listResults()).toHaveLength(1);
});

test.each([
  ["the server", replyWithError(413, "batch_too_large")],
  ["a proxy", replyWithHtml(413)],
])("413 from %s halves the batch", async (_, handleRequest) => {
  const { api, device } = await createSyncFixture();
  await enqueueSites(device.store, 4);
  api.scriptRequests("/sync/push", handleRequest);

  await device.sync();

  expect(api.countRequests("/sync/push")).toBe(3);
  expect(api.database.listRows("sites")).toHaveLength(4);
});

test("a single entry that is too large fails and blocks no other", async () => {
  const { api, device } = await createSyncFixture();
  await enqueueSites(device.store, 2);
  api.scriptRequests("/sync/push", replyWithHtml(413), replyWithHtml(413));

  await device.sync();

  expect(await listOutboxEntries(device.store)).toMatchObject([
    { status: "failed", error: { code: "batch_too_large" } },
    { status: "settled" },
  ]);
});

test("a rejected update restores the confirmed row", async () => {
  const { api, device } = await createSyncFixture();
  const siteId = await enqueueSite(device.store, "Depot");
  await device.sync();
  await device.store.enqueueUpdate("sites", siteId, { name: "Warehouse" });
  api.database.scriptRejection("forbidden");

  await device.sync();

  expect((await device.store.getRow("sites", siteId)).name).toBe("Depot");
});

test("trying a rejected entry again sends it under a new id", async () => {
  const { api, device } = await createSyncFixture();
  const siteId = await enqueueSite(device.store);
  api.database.scriptRejection("forbidden");
  await device.sync();
  const [rejectedEntry] = await listOutboxEntries(device.store);

  await device.store.retryEntries([rejectedEntry.id]);

  expect(await device.store.getRow("sites", siteId)).not.toBeNull();
  await device.sync();
  expect(api.database.getRow("sites", siteId)).not.toBeNull();
});

test("trying again after a failed request keeps the id", async () => {
  const { api, device } = await createSyncFixture();
  await enqueueSite(device.store);
  api.scriptRequests("/sync/push", replyWithError(422, "invalid_request"));
  await device.sync();
  const [{ id }] = await listOutboxEntries(device.store);

  await device.store.retryEntries([id]);

  expect(await listOutboxEntries(device.store)).toMatchObject([{ id, status: "pending" }]);
});

test("a conflict stays on its row until an entry replaces it", async () => {
  const { api, device } = await createSyncFixture();
  const { store } = device;
  const siteId = await enqueueSite(store);
  await device.sync();
  await store.enqueueUpdate("sites", siteId, { name: "Mine" });
  api.database.scriptResults({ status: "conflict", is_applied: false });
  await device.sync();
  const [conflict] = await store.listRowEntries("sites", siteId);

  await store.enqueueUpdate(
    "sites",
    siteId,
    { name: "Both" },
    { dismissedEntryIds: [conflict.id] },
  );

  expect(conflict).toMatchObject({ status: "conflict", payload: { name: "Mine" } });
  expect(await store.listRowEntries("sites", siteId)).toMatchObject([{ status: "pending" }]);
});

test("a pending entry cannot be dismissed", async () => {
  const { device } = await createSyncFixture();
  await enqueueSite(device.store);
  const [{ id }] = await listOutboxEntries(device.store);

  await device.store.dismissEntries([id]);

  expect(await listOutboxEntries(device.store)).toHaveLength(1);
});

test("the retry delay doubles from 2 s to 5 min", () => {
  expect([1, 2, 3, 8, 9, 2000].map(getRetryDelayMs)).toEqual([
    2_000, 4_000, 8_000, 256_000, 300_000, 300_000,
  ]);
});
