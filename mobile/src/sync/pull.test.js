import { dropRequest, passRequest, replyWithError } from "../../../dev/fakeApi/faults";
import {
  addDevice,
  createSyncFixture,
  enqueueSite,
  enqueueTextFile,
  getDeviceBadgeState,
} from "../../../dev/testing/syncFixture";
import { UNCONFIRMED_SEQ } from "./visibleRows";

const DAY_MS = 24 * 60 * 60 * 1000;
const getToday = () => new Date().toISOString().slice(0, 10);
const listSiteIds = (device) => device.store.queryValues("SELECT id FROM sites ORDER BY id");

function writeSites(api, siteIds) {
  siteIds.forEach((id) => api.database.writeRow("sites", id, { id, name: id }));
}

describe("pull", () => {
  test("an interrupted pull resumes after its last stored page", async () => {
    const { api, device } = await createSyncFixture({ pageSize: 2 });
    writeSites(api, ["a", "b", "c", "d"]);
    api.scriptRequests("/sync/pull", passRequest, dropRequest, dropRequest);
    await device.syncEngine.syncNow();
    await device.relaunch();
    const pullCount = api.countRequests("/sync/pull");

    await device.sync();

    expect(api.countRequests("/sync/pull")).toBe(pullCount + 1);
    expect(await listSiteIds(device)).toEqual(["a", "b", "c", "d"]);
  });

  test("the next page is requested before the current one is stored", async () => {
    const { api, device } = await createSyncFixture({ pageSize: 2 });
    writeSites(api, ["a", "b", "c"]);
    const events = [];
    device.store.events.on("commit", (tables) => tables.includes("sites") && events.push("commit"));
    device.interceptRequest = (config, send) => {
      events.push("request");
      return send(config);
    };

    await device.sync();

    expect(events.slice(0, 3)).toEqual(["request", "request", "commit"]);
  });

  test("a change after the last page was read ahead arrives in the same pull", async () => {
    const { api, device } = await createSyncFixture({ pageSize: 2 });
    writeSites(api, ["a", "b", "c"]);
    device.interceptRequest = async (config, send) => {
      const response = await send(config);
      if (response.data.includes('"row_id":"c"')) writeSites(api, ["d"]);
      return response;
    };

    await device.sync();

    expect(await listSiteIds(device)).toEqual(["a", "b", "c", "d"]);
  });

  test("the badge is not up to date before a pull has finished", async () => {
    const { device } = await createSyncFixture();

    await device.relaunch();

    expect(getDeviceBadgeState(device)).toBe("syncing");
  });

  test("the badge is offline after a failed request with nothing pending", async () => {
    const { device } = await createSyncFixture();
    device.isOffline = true;

    await device.syncEngine.syncNow();

    expect(getDeviceBadgeState(device)).toBe("offline");
  });

  test("a clock that is a day ahead stays corrected after a relaunch", async () => {
    const { api } = await createSyncFixture();
    const device = await addDevice(api, { getSystemTime: () => Date.now() + DAY_MS });
    await device.sync();

    await device.relaunch();

    expect(Math.abs(device.store.clock.now() - Date.now())).toBeLessThan(DAY_MS / 24);
  });
});

describe("prefetch", () => {
  function writeRound(api, technicianId) {
    const round = { id: "round", date: getToday(), technician_ids: [technicianId] };
    api.database.writeRow("rounds", round.id, round);
  }

  test("runs again when a pull changes a round of the user", async () => {
    const { api, device } = await createSyncFixture();
    writeRound(api, device.store.userId);

    await device.sync();

    expect(api.countRequests("/rounds")).toBe(2);
  });

  test("does not run for the round of another user", async () => {
    const { api, device } = await createSyncFixture();
    writeRound(api, "colleague");

    await device.sync();

    expect(api.countRequests("/rounds")).toBe(1);
  });

  test("runs again when a colleague signs a report at a site of the user's round", async () => {
    const { api, device } = await createSyncFixture();
    writeRound(api, device.store.userId);
    api.database.writeRow("round_stops", "stop", { id: "stop", round_id: "round", site_id: "a" });
    await device.sync();
    api.database.writeRow("reports", "report", { id: "report", site_id: "a" });

    await device.sync();

    expect(api.countRequests("/rounds")).toBe(3);
  });

  test("downloads the plan images of the round's sites", async () => {
    const { api, device: officeDevice } = await createSyncFixture();
    const image = await enqueueTextFile(officeDevice.store);
    await officeDevice.sync();
    const device = await addDevice(api);
    writeRound(api, device.store.userId);
    api.database.writeRow("round_stops", "stop", { id: "stop", round_id: "round", site_id: "a" });
    const plan = { id: "plan", site_id: "a", image_attachment_id: image.id };
    api.database.writeRow("floor_plans", plan.id, plan);

    await device.sync();

    expect(await device.store.getAttachmentPath(image.id)).not.toBeNull();
  });
});

describe("expired cursor", () => {
  test("work since the backup is resent before newer pending work", async () => {
    const { api, device } = await createSyncFixture();
    const backup = api.database.createBackup();
    const siteId = await enqueueSite(device.store, "Depot");
    await device.sync();
    await device.store.enqueueUpdate("sites", siteId, { name: "Warehouse" });
    api.database.restoreBackup(backup);

    await device.sync();

    expect(api.database.getRow("sites", siteId).name).toBe("Warehouse");
    expect(getDeviceBadgeState(device)).toBe("upToDate");
  });

  test("files since the backup are uploaded again", async () => {
    const { api, device } = await createSyncFixture();
    const backup = api.database.createBackup();
    const file = await enqueueTextFile(device.store);
    await device.sync();
    api.database.restoreBackup(backup);

    await device.sync();

    expect(api.database.getFile(file.id).sha256).toBe(file.sha256);
  });

  test("rows that the restored server lacks are removed, and older ones return", async () => {
    const { api, device } = await createSyncFixture();
    writeSites(api, ["a"]);
    const backup = api.database.createBackup();
    writeSites(api, ["b"]);
    api.database.writeRow("sites", "a", null);
    await device.sync();
    api.database.restoreBackup(backup);

    await device.sync();

    expect(await listSiteIds(device)).toEqual(["a"]);
  });

  test("a row that is not sent yet stays unconfirmed during the reload", async () => {
    const { api, device } = await createSyncFixture();
    const siteId = await enqueueSite(device.store);
    const details = { reason: "role", epoch: api.database.getEpoch() };
    api.scriptRequests("/sync/push", replyWithError(409, "cursor_expired", details), dropRequest);

    await device.syncEngine.syncNow();

    const seq = await device.store.queryValue("SELECT seq FROM sites WHERE id = ?", [siteId]);
    expect(seq).toBe(UNCONFIRMED_SEQ);
  });

  test("rows stay readable if the connection drops during the reload", async () => {
    const { api, device } = await createSyncFixture();
    writeSites(api, ["a"]);
    await device.sync();
    const details = { reason: "role", epoch: api.database.getEpoch() };
    api.scriptRequests("/sync/pull", replyWithError(409, "cursor_expired", details), dropRequest);

    await device.syncEngine.syncNow();

    expect(await listSiteIds(device)).toEqual(["a"]);
  });
});
