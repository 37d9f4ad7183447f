import { buildEquipment, buildInterventionRows } from "../../../dev/testing/interventionRows";
import { createTestStore } from "../../../dev/testing/testStore";
import { searchRecords } from "./search";

const ROWS = buildInterventionRows({
  sites: [{ id: "hotel", name: "Hôtel du Port" }],
  equipment: [
    buildEquipment("powder", { serial: "22-88142", qr_code: "EQ-0042" }),
    buildEquipment("foam", { type: "Foam 9 l", location: "Café", sort_index: 1 }),
    buildEquipment("retired", { qr_code: "EQ-0007", retired_on: "2026-01-01" }),
  ],
});

test.each([
  ["HOTEL", ["site hotel", "equipment powder", "equipment foam"]],
  ["cafe port", ["equipment foam"]],
  ["88142", ["equipment powder"]],
  ["eq-0042", ["code powder"]],
  ["eq42", ["code powder"]],
  ["EQ-0007", ["code retired"]],
  ["%", []],
  [" ", []],
])("searching for %j finds %j", async (searchText, expectedResults) => {
  const store = await createTestStore({ rows: ROWS });

  const results = await searchRecords(store, { searchText, today: "2027-01-11", limit: 50 });

  expect(results.map(({ kind, id }) => `${kind} ${id}`)).toEqual(expectedResults);
});
