import { buildEquipment, buildInterventionRows } from "../../../dev/testing/interventionRows";
import { createTestStore } from "../../../dev/testing/testStore";
import { getEquipmentState } from "../domain/unitStates";
import { getCodeSuggestions } from "./codeSuggestions";
import { getEquipmentDetail, searchEquipment } from "./equipment";
import { listMapPlaces } from "./mapPlaces";
import { getSiteDetail, listSites } from "./sites";

const TODAY = "2027-01-11";
const UNIT = buildEquipment("powder", { qr_code: "EQ-0042", next_due: "2027-12-01" });
const OVERDUE_DEADLINE = { id: "overhaul", equipment_id: UNIT.id, next_due: "2027-01-10" };

function createStore(rows) {
  return createTestStore({ rows: { ...buildInterventionRows({ equipment: [UNIT] }), ...rows } });
}

test.each([
  ["later", {}],
  ["overdue", { equipment_deadlines: [OVERDUE_DEADLINE] }],
  ["due_soon", { equipment_deadlines: [{ ...OVERDUE_DEADLINE, next_due: "2027-02-10" }] }],
  ["defective", { defects: [{ id: "leak", equipment_id: UNIT.id, site_id: UNIT.site_id }] }],
  ["not_reached", { equipment: [{ ...UNIT, last_outcome: "not_found" }] }],
])("the detail, the lists and the map pin all show a unit as %s", async (expectedState, rows) => {
  const store = await createStore(rows);

  const results = [
    await getEquipmentDetail(store, UNIT.id),
    ...(await getSiteDetail(store, UNIT.site_id)).equipment,
    ...(await searchEquipment(store, { searchText: "", limit: 1 })),
    ...(await getCodeSuggestions(store, "eq42")).nearMatches,
    (await listMapPlaces(store)).find(({ id }) => id === UNIT.site_id),
  ];

  const states = results.map((row) => getEquipmentState(row, TODAY));
  expect(states).toEqual(Array(5).fill(expectedState));
});

test("a site counts a unit whose further deadline has passed as overdue", async () => {
  const store = await createStore({ equipment_deadlines: [OVERDUE_DEADLINE] });

  const sites = await listSites(store, { searchText: "", today: TODAY, limit: 10 });

  expect(sites).toContainEqual(expect.objectContaining({ id: UNIT.site_id, overdue_count: 1 }));
});
