import { createSyncFixture, enqueueTextFile } from "../../../dev/testing/syncFixture";
import { createTestStore, listOutboxEntries, TEST_TIME } from "../../../dev/testing/testStore";
import { evictExpiredData } from "./eviction";

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_AGO = "2026-01-05T10:00:00.000Z";
const OLD_VISIT_ROWS = {
  interventions: [
    { id: "visit", site_id: "site", status: "closed", created_at: LONG_AGO, closed_at: LONG_AGO },
  ],
  inspections: [{ id: "inspection", intervention_id: "visit" }],
};

function advanceClock(store, dayCount) {
  store.clock.synchronize(new Date(store.clock.now().getTime() + dayCount * DAY_MS).toISOString());
}

describe("history", () => {
  test("an old closed intervention is evicted with its details", async () => {
    const store = await createTestStore({ rows: OLD_VISIT_ROWS });

    await evictExpiredData(store);

    expect(await store.getRow("interventions", "visit")).toBeNull();
    expect(await store.getRow("inspections", "inspection")).toBeNull();
  });

  test.each([
    ["an unpaid invoice", { invoices: [{ id: "i", intervention_id: "visit", status: "issued" }] }],
    [
      "an upcoming round at its site",
      {
        rounds: [{ id: "round", date: TEST_TIME.slice(0, 10) }],
        round_stops: [{ id: "stop", round_id: "round", site_id: "site" }],
      },
    ],
  ])("it stays for %s", async (_, rows) => {
    const store = await createTestStore({ rows: { ...OLD_VISIT_ROWS, ...rows } });

    await evictExpiredData(store);

    expect(await store.getRow("inspections", "inspection")).not.toBeNull();
  });

  test("it stays for a pending entry that names one of its rows", async () => {
    const store = await createTestStore({ rows: OLD_VISIT_ROWS });
    await store.enqueueInsert("checklist_answers", { id: "answer", inspection_id: "inspection" });

    await evictExpiredData(store);

    expect(await store.getRow("interventions", "visit")).not.toBeNull();
  });
});

describe("entries and files", () => {
  test.each([
    [6, 1],
    [8, 0],
  ])("after %i days, %i settled entries remain", async (dayCount, expectedCount) => {
    const { device } = await createSyncFixture();
    await enqueueTextFile(device.store);
    await device.sync();
    advanceClock(device.store, dayCount);

    await evictExpiredData(device.store);

    expect(await listOutboxEntries(device.store)).toHaveLength(expectedCount);
  });

  test("a rejected entry keeps its file however old it is", async () => {
    const { api, device } = await createSyncFixture();
    const file = await enqueueTextFile(device.store);
    api.database.scriptRejection("forbidden");
    await device.sync();
    advanceClock(device.store, 400);

    await evictExpiredData(device.store);

    expect(await device.store.getAttachmentPath(file.id)).not.toBeNull();
  });

  test("a prepared file that no entry used is deleted", async () => {
    const store = await createTestStore();
    const file = await store.prepareAttachment({ text: "unused", fileName: "a.txt" });
    const path = await store.getAttachmentPath(file.id);
    advanceClock(store, 2);

    await evictExpiredData(store);

    expect(await store.files.exists(path)).toBe(false);
  });
});
