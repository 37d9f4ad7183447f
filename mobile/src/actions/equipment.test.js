import { createTestStore, listOutboxEntries, seedRows } from "../../../dev/testing/testStore";
import { deriveEquipmentDeadlineId, deriveInspectionId } from "../domain/derivedIds";
import { findEquipmentByCode } from "../queries/equipmentCodes";
import { createEquipment, restoreEquipment, retireEquipment, updateEquipment } from "./equipment";
import { linkScanCode } from "./scanCodes";

const HOSE_REEL = {
  id: "hose-reel",
  site_id: "hotel",
  system_id: "hoses",
  type: "Hose reel",
  serial: "HR-7",
  qr_code: "EQ-0042",
  sort_index: 4,
  plan_id: "basement",
  plan_x: 0.25,
  plan_y: 0.5,
  interval_days: 365,
  last_done: "2026-03-01",
  next_due: "2027-03-01",
  created_on: "2025-01-01",
};
const NEW_VALUES = { system_id: "hoses", type: "Hose reel", interval_days: 180 };

function createStore(options) {
  return createTestStore({
    user: { role: "admin" },
    rows: {
      sites: [{ id: "hotel", name: "Harbour Hotel" }],
      systems: [
        { id: "hoses", site_id: "hotel" },
        { id: "depot-hoses", site_id: "depot" },
      ],
      equipment: [HOSE_REEL, { id: "unlabelled", site_id: "hotel" }],
      checklist_templates: [
        {
          id: "template",
          current_version_id: "version",
          default_deadlines: [{ label: "Pressure test", interval_months: 60 }],
        },
      ],
    },
    ...options,
  });
}

test("new equipment is due one interval after the organisation's date", async () => {
  const store = await createStore({ now: "2027-02-28T23:30:00.000Z" });

  const equipmentId = await createEquipment(store, { values: NEW_VALUES });

  expect(await store.getRow("equipment", equipmentId)).toMatchObject({ next_due: "2027-08-28" });
});

test("new equipment comes last in the walk order", async () => {
  const store = await createStore();

  const equipmentId = await createEquipment(store, { values: NEW_VALUES });

  expect(await store.getRow("equipment", equipmentId)).toMatchObject({ sort_index: 5 });
});

test("new equipment shows its template's default deadlines", async () => {
  const store = await createStore();
  const values = { ...NEW_VALUES, checklist_template_id: "template" };

  const deadlineId = deriveEquipmentDeadlineId(await createEquipment(store, { values }), 0);

  expect(await store.getRow("equipment_deadlines", deadlineId)).toMatchObject({
    next_due: "2032-01-11",
  });
});

test("a replacement takes over the code and the marker", async () => {
  const store = await createStore();

  const id = await createEquipment(store, { values: NEW_VALUES, replacedEquipment: HOSE_REEL });

  expect(await findEquipmentByCode(store, "EQ-0042")).toMatchObject({ id, plan_x: 0.25 });
  expect(await store.getRow("equipment", HOSE_REEL.id)).toMatchObject({
    retired_on: "2027-01-11",
    replaced_by_id: id,
    plan_id: null,
  });
});

test("a replacement joins an intervention in one entry", async () => {
  const store = await createStore();

  const equipmentId = await createEquipment(store, {
    values: { ...NEW_VALUES, checklist_template_id: "template" },
    replacedEquipment: HOSE_REEL,
    interventionId: "visit",
  });

  const inspection = await store.getRow("inspections", deriveInspectionId("visit", equipmentId));
  expect(inspection.checklist_version_id).toBe("version");
  expect(await listOutboxEntries(store)).toHaveLength(1);
});

test("an edit sends only the changed fields", async () => {
  const store = await createStore();
  const values = { type: "Hose reel ", barcode: "", interval_days: 30 };

  await updateEquipment(store, { equipment: HOSE_REEL, values });

  const [entry] = await listOutboxEntries(store);
  expect(entry.payload).toEqual({ interval_days: 30 });
});

test("a changed interval counts from last_done", async () => {
  const store = await createStore();

  await updateEquipment(store, { equipment: HOSE_REEL, values: { interval_days: 30 } });

  expect(await store.getRow("equipment", HOSE_REEL.id)).toMatchObject({ next_due: "2026-03-31" });
});

test("moving to another site's system changes the site and drops the marker", async () => {
  const store = await createStore();

  await updateEquipment(store, { equipment: HOSE_REEL, values: { system_id: "depot-hoses" } });

  expect(await store.getRow("equipment", HOSE_REEL.id)).toMatchObject({
    site_id: "depot",
    plan_id: null,
  });
});

test("linking a duplicate code is refused, naming its owner", async () => {
  const store = await createStore();

  const linking = linkScanCode(store, {
    equipmentId: "unlabelled",
    field: "barcode",
    code: "eq-0042",
  });

  await expect(linking).rejects.toMatchObject({
    code: "duplicate_code",
    details: { owner_name: "Hose reel · HR-7", site_name: "Harbour Hotel" },
  });
});

test("a retired unit is not restored while another unit has its code", async () => {
  const store = await createStore();
  await retireEquipment(store, HOSE_REEL);
  await linkScanCode(store, { equipmentId: "unlabelled", field: "qr_code", code: "EQ-0042" });

  await expect(restoreEquipment(store, HOSE_REEL)).rejects.toMatchObject({
    code: "duplicate_code",
  });
});

test("an open defect follows its unit to another site", async () => {
  const store = await createStore();
  await seedRows(store, {
    defects: [{ id: "drip", equipment_id: HOSE_REEL.id, site_id: "hotel" }],
  });

  await updateEquipment(store, { equipment: HOSE_REEL, values: { system_id: "depot-hoses" } });

  expect(await store.getRow("defects", "drip")).toMatchObject({ site_id: "depot" });
});
