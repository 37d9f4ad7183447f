import { createTestStore, listOutboxEntries, seedRows } from "../../../dev/testing/testStore";
import { buildSearchCondition } from "../database/search";
import { findEquipmentByCode, listEquipmentByNearMatch } from "../queries/equipmentCodes";
import { MAX_ATTACHMENT_BYTES } from "./attachmentFiles";
import { buildUpdatePatch } from "./patches";

const SITE = { id: "site-1", name: "Depot", address: "Via Roma 1" };
const NOTE_FILE = { kind: "document", fileName: "note.txt", mimeType: "text/plain" };

function buildSiteChange(seq, fields) {
  return { table: "sites", row_id: SITE.id, seq, payload: fields && { ...SITE, ...fields } };
}

describe("visible rows", () => {
  test("an insert shows its local values without sending them", async () => {
    const store = await createTestStore();

    await store.enqueueInsert("sites", SITE, { localValues: { retired_on: null } });

    expect(await store.getRow("sites", SITE.id)).toEqual({ ...SITE, retired_on: null });
    const [entry] = await listOutboxEntries(store);
    expect(entry.payload).toEqual({ name: "Depot", address: "Via Roma 1" });
  });

  test("a pending patch stays on top of a newer server row", async () => {
    const store = await createTestStore({ rows: { sites: [SITE] } });
    await store.enqueueUpdate("sites", SITE.id, { name: "Warehouse" });

    await seedRows(store, { sites: [{ ...SITE, address: "Via Po 2" }] });

    expect(await store.getRow("sites", SITE.id)).toMatchObject({
      name: "Warehouse",
      address: "Via Po 2",
    });
  });

  test("patches apply in the order of their entries", async () => {
    const store = await createTestStore({ rows: { sites: [SITE] } });

    await store.enqueueUpdate("sites", SITE.id, { name: "First" });
    await store.enqueueUpdate("sites", SITE.id, { name: "Second" });

    expect((await store.getRow("sites", SITE.id)).name).toBe("Second");
  });

  test("the confirmed row excludes pending patches", async () => {
    const store = await createTestStore({ rows: { sites: [SITE] } });

    await store.enqueueDelete("sites", SITE.id);

    expect(await store.getRow("sites", SITE.id)).toBeNull();
    expect(await store.getConfirmedRow("sites", SITE.id)).toEqual(SITE);
  });

  test("an insert patch leaves an existing row unchanged", async () => {
    const store = await createTestStore({ rows: { sites: [SITE] } });

    await store.enqueueInsert("sites", { ...SITE, name: "Duplicate" });

    expect(await store.getRow("sites", SITE.id)).toEqual(SITE);
  });

  test("a change with a lower seq is skipped", async () => {
    const store = await createTestStore();

    await store.applyChanges([buildSiteChange(9, { name: "New" })]);
    await store.applyChanges([buildSiteChange(8, { name: "Old" })]);

    expect((await store.getRow("sites", SITE.id)).name).toBe("New");
  });

  test("a late change does not restore a deleted row", async () => {
    const store = await createTestStore();

    await store.applyChanges([buildSiteChange(9, null)]);
    await store.applyChanges([buildSiteChange(8, {})]);

    expect(await store.getRow("sites", SITE.id)).toBeNull();
  });
});

describe("failed saves", () => {
  test("an entry with a failing patch leaves nothing behind", async () => {
    const store = await createTestStore();
    const patches = [buildUpdatePatch("unknown_table", "row-1", {})];

    await expect(store.enqueueInsert("sites", SITE, { patches })).rejects.toMatchObject({
      code: "save_failed",
    });

    expect(await listOutboxEntries(store)).toEqual([]);
    expect(await store.getRow("sites", SITE.id)).toBeNull();
  });

  test("a full database reports storage_full", async () => {
    const store = await createTestStore();
    await store.queryValue("PRAGMA max_page_count = 1");

    const save = store.enqueueInsert("sites", { ...SITE, access_notes: "x".repeat(100_000) });

    await expect(save).rejects.toMatchObject({ code: "storage_full" });
    expect(await listOutboxEntries(store)).toEqual([]);
  });
});

describe("drafts", () => {
  test("the entry that saves a draft deletes it", async () => {
    const store = await createTestStore({ rows: { sites: [SITE] } });
    await store.setDraft("siteName", "Ware");

    await store.enqueueUpdate("sites", SITE.id, { name: "Warehouse" }, { draftKey: "siteName" });

    expect(await store.getDraft("siteName")).toBeNull();
  });
});

describe("attachments", () => {
  test("a queued file has a row and is readable offline", async () => {
    const store = await createTestStore();
    const file = await store.prepareAttachment({ ...NOTE_FILE, text: "hello" });

    await store.enqueueAttachment({ ...file, owner_table: "sites", owner_id: SITE.id });

    expect(await store.getRow("attachments", file.id)).toMatchObject({ size_bytes: 5 });
    expect(await store.readAttachmentBase64(file.id)).toBe(btoa("hello"));
  });

  test("a file above the size limit is refused", async () => {
    const store = await createTestStore();
    store.files.getSourceSize = async () => MAX_ATTACHMENT_BYTES + 1;

    const preparation = store.prepareAttachment({ ...NOTE_FILE, sourceUri: "file:///video.mp4" });

    await expect(preparation).rejects.toMatchObject({ code: "attachment_too_large" });
  });
});

describe("derived columns", () => {
  const equipment = { id: "unit-1", type: "Extinguisher", barcode: "12345", qr_code: "EQ-0042" };

  test("a search ignores case, accents and word order", async () => {
    const store = await createTestStore({ rows: { sites: [{ ...SITE, name: "Hôtel Łódź" }] } });
    const { sql, params } = buildSearchCondition("search_text", "LODZ hotel");

    expect(await store.queryValues(`SELECT id FROM sites WHERE ${sql}`, params)).toEqual([SITE.id]);
  });

  test("a code is found in any spelling", async () => {
    const store = await createTestStore({ rows: { equipment: [equipment] } });

    expect(await findEquipmentByCode(store, " eq-0042 ")).toEqual(equipment);
  });

  test("a code with a leading zero is a near match", async () => {
    const store = await createTestStore({ rows: { equipment: [equipment] } });

    expect(await listEquipmentByNearMatch(store, "012345")).toEqual([equipment]);
  });

  test("retired equipment owns no code", async () => {
    const retired = { ...equipment, retired_on: "2027-01-01" };
    const store = await createTestStore({ rows: { equipment: [retired] } });

    expect(await findEquipmentByCode(store, "EQ-0042")).toBeNull();
  });
});
