import {
  createSyncFixture,
  enqueueSite,
  enqueueTextFile,
  getDeviceBadgeState,
} from "../../../dev/testing/syncFixture";

const LONG_TEXT = "x".repeat(100_000);

/** SQLite raises a limit below the file's size to that size, and then fails as on a full disk. */
const fillDisk = (device) => device.store.queryValue("PRAGMA max_page_count = 1");
const freeDisk = (device) => device.store.queryValue("PRAGMA max_page_count = 1000000");

test("a file that does not fit is refused with storage_full and leaves no entry", async () => {
  const { device } = await createSyncFixture();
  const error = new Error("ENOSPC: no space left on device, write");
  jest.spyOn(device.store.files, "writeText").mockRejectedValue(error);

  await expect(enqueueTextFile(device.store)).rejects.toMatchObject({ code: "storage_full" });

  expect(await device.store.queryValue("SELECT count(*) FROM outbox")).toBe(0);
});

test("a draft that does not fit is refused with storage_full", async () => {
  const { device } = await createSyncFixture();
  await fillDisk(device);

  const save = device.store.setDraft("notes", LONG_TEXT);

  await expect(save).rejects.toMatchObject({ code: "storage_full" });
});

test("work saved before the disk filled survives a failed save and a relaunch", async () => {
  const { api, device } = await createSyncFixture();
  await enqueueSite(device.store, "Depot");
  await fillDisk(device);
  await expect(enqueueSite(device.store, LONG_TEXT)).rejects.toThrow("disk is full");

  await device.relaunch();
  await device.sync();

  expect(api.database.listRows("sites")).toMatchObject([{ name: "Depot" }]);
});

describe("a pull that does not fit", () => {
  async function pullIntoFullDisk() {
    const { api, device } = await createSyncFixture();
    api.database.writeRow("sites", "site", { id: "site", name: LONG_TEXT });
    await fillDisk(device);
    await device.syncEngine.syncNow();
    return device;
  }

  test("names the cause and is not up to date", async () => {
    const device = await pullIntoFullDisk();

    expect(device.getStatus().lastError.code).toBe("sync_storage_full");
    expect(getDeviceBadgeState(device)).toBe("problem");
  });

  test("is repeated once there is space", async () => {
    const device = await pullIntoFullDisk();
    await freeDisk(device);

    await device.sync();

    expect(await device.store.getRow("sites", "site")).not.toBeNull();
  });
});
