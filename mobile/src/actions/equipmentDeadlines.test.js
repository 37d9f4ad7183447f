import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { setDeadlineFulfilled } from "./equipmentDeadlines";

test.each([
  { tickedIds: ["test"], isFulfilled: true, expected: ["overhaul", "test"] },
  { tickedIds: ["overhaul", "test"], isFulfilled: false, expected: ["test"] },
  { tickedIds: ["deleted"], isFulfilled: true, expected: ["overhaul"] },
])("setting overhaul to $isFulfilled turns $tickedIds into $expected", async (example) => {
  const store = await createTestStore({
    rows: {
      inspections: [
        { id: "check", equipment_id: "unit", fulfilled_deadline_ids: example.tickedIds },
      ],
      equipment_deadlines: ["overhaul", "test"].map((id) => ({ id, equipment_id: "unit" })),
    },
  });

  await setDeadlineFulfilled(store, { ...example, inspectionId: "check", deadlineId: "overhaul" });

  const [entry] = await listOutboxEntries(store);
  expect(entry.payload).toEqual({ fulfilled_deadline_ids: example.expected });
});
