import { createTestStore } from "../../../dev/testing/testStore";
import { listEquipmentHistory } from "./history";

const EQUIPMENT = { id: "unit" };

function buildAnswer(id, value, answeredAt) {
  return {
    id,
    inspection_id: "inspection",
    item_key: "pressure",
    value,
    answered_at: answeredAt,
  };
}

async function listHistory() {
  const store = await createTestStore({
    rows: {
      interventions: [
        { id: "check", created_at: "2026-07-24T09:00:00.000Z" },
        { id: "repair", created_at: "2026-08-01T09:00:00.000Z" },
        { id: "unrelated", created_at: "2026-09-01T09:00:00.000Z" },
      ],
      checklist_versions: [
        { id: "version", items: [{ key: "pressure", type: "number", unit: "bar" }] },
      ],
      inspections: [
        {
          id: "inspection",
          intervention_id: "check",
          equipment_id: "unit",
          checklist_version_id: "version",
        },
      ],
      checklist_answers: [
        buildAnswer("first", 41, "2026-07-24T09:01:00.000Z"),
        buildAnswer("second", 14.1, "2026-07-24T09:02:00.000Z"),
      ],
      defects: [{ id: "defect", equipment_id: "unit", resolved_intervention_id: "repair" }],
    },
  });
  return listEquipmentHistory(store, { equipment: EQUIPMENT, limit: 20 });
}

test("a unit's history lists its inspections and repairs, newest first", async () => {
  expect((await listHistory()).map(({ id }) => id)).toEqual(["repair", "check"]);
});

test("an inspection's reading is its current answer", async () => {
  const [, check] = await listHistory();

  expect(check.reading).toEqual({ value: 14.1, unit: "bar" });
});
