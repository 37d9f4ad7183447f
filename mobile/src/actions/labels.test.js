import { buildEquipment, buildInterventionRows } from "../../../dev/testing/interventionRows";
import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { renderLabelSheets } from "../documents/labelSheets";
import { findEquipmentByCode } from "../queries/equipmentCodes";
import { listLabelUnits } from "../queries/labels";
import { assignLabelCodes } from "./labels";

const UNIT_ID = "7b1e0c52-5d0a-4c57-9d57-3f9a1c07b2e4";
const DERIVED_CODE = "1ZK8E-0FCQ4";

async function labelEquipment(equipment, scope) {
  const store = await createTestStore({ rows: buildInterventionRows({ equipment }) });
  const selection = { scope: { equipmentIds: [], ...scope }, pdfIndex: 0 };
  return { store, units: await assignLabelCodes(store, await listLabelUnits(store, selection)) };
}

test("a unit without a QR code gets the one that its id determines", async () => {
  const { store } = await labelEquipment([buildEquipment(UNIT_ID)]);

  expect(await findEquipmentByCode(store, DERIVED_CODE)).toMatchObject({ id: UNIT_ID });
  expect(await listOutboxEntries(store)).toMatchObject([{ payload: { qr_code: DERIVED_CODE } }]);
});

test("an existing QR code is printed unchanged", async () => {
  const { store, units } = await labelEquipment([buildEquipment(UNIT_ID, { qr_code: "EQ-1" })]);

  expect(units).toMatchObject([{ qr_code: "EQ-1" }]);
  expect(await listOutboxEntries(store)).toEqual([]);
});

test("a derived code that another unit owns is not assigned again", async () => {
  const { units } = await labelEquipment([
    buildEquipment(UNIT_ID),
    buildEquipment("other", { qr_code: DERIVED_CODE }),
  ]);

  expect(new Set(units.map((unit) => unit.qr_code)).size).toBe(2);
});

test("a selection labels only its units in service", async () => {
  const { units } = await labelEquipment(
    [
      buildEquipment(UNIT_ID),
      buildEquipment("unselected"),
      buildEquipment("retired", { retired_on: "2026-01-01" }),
    ],
    { siteId: "hotel", equipmentIds: [UNIT_ID, "retired"] },
  );

  expect(units).toMatchObject([{ id: UNIT_ID }]);
});

test("markup in a unit's fields stays text on its label", () => {
  const units = [{ type: "<b>Foam</b>", qr_code: "<i>1" }];

  const source = renderLabelSheets({ units, language: "en", title: "Labels" });

  expect(source).toContain("&lt;b&gt;Foam");
  expect(source).not.toContain("<i>");
});
