import fc from "fast-check";
import sortBy from "lodash/sortBy";

import { createTestStore } from "../../../dev/testing/testStore";
import { addDaysToDate } from "../domain/dates";
import { DEADLINE_GROUPS, getEarliestDue, isFlagState, listUnitStates } from "../domain/unitStates";
import { getDeadlineOverview, listDeadlineGroup, listMonthlyDueCounts } from "./deadlines";
import { listUnplannedDueSites } from "./roundPlanning";
import { getToday } from "./today";

const TODAY = "2027-01-11";
const SITES = [
  { id: "hotel", name: "Harbour Hotel" },
  { id: "depot", name: "Mill Lane Depot" },
];

function buildUnit(id, nextDue, fields) {
  return { id, site_id: "hotel", type: "Powder 6 kg", next_due: nextDue, ...fields };
}

/** `further_due` and `has_open_defect` of a unit become rows of their own tables. */
function createStore(units, options) {
  const buildChild = ({ id, site_id }, fields) => ({ id, equipment_id: id, site_id, ...fields });
  const rows = {
    sites: SITES,
    equipment: units.map((unit) => ({
      ...unit,
      further_due: undefined,
      has_open_defect: undefined,
    })),
    equipment_deadlines: units
      .filter((unit) => unit.further_due)
      .map((unit) => buildChild(unit, { label: "Overhaul", next_due: unit.further_due })),
    defects: units.filter((unit) => unit.has_open_defect).map((unit) => buildChild(unit)),
  };
  return createTestStore({ rows, ...options });
}

async function readGroupIds(store, filter) {
  const overview = await getDeadlineOverview(store, { today: await getToday(store), filter });
  const entries = DEADLINE_GROUPS.map((group) => [
    group,
    overview[group].units.map(({ id }) => id),
  ]);
  return Object.fromEntries(entries.filter(([, ids]) => ids.length > 0));
}

test.each([
  { timeZone: "Pacific/Kiritimati", today: "2027-01-12" },
  { timeZone: "Pacific/Pago_Pago", today: "2027-01-10" },
])("today, day 30 and day 31 follow the calendar of $timeZone", async ({ timeZone, today }) => {
  const units = [-1, 0, 30, 31].map((day) => buildUnit(`day ${day}`, addDaysToDate(today, day)));
  const options = { now: "2027-01-11T10:30:00.000Z", organisation: { time_zone: timeZone } };

  expect(await readGroupIds(await createStore(units, options))).toEqual({
    overdue: ["day -1"],
    due_soon: ["day 0", "day 30"],
    later: ["day 31"],
  });
});

test("a retired unit is in no group", async () => {
  const store = await createStore([
    buildUnit("old", "2020-01-01", { retired_on: TODAY, has_open_defect: true }),
  ]);

  expect(await readGroupIds(store)).toEqual({});
});

test.each([
  [{ siteId: "depot" }, ["depot reel"]],
  [{ type: "Hose reel" }, ["depot reel", "hotel reel"]],
  [{ siteId: "hotel", type: "Hose reel" }, ["hotel reel"]],
  [{ searchText: "harbour POWDER" }, ["hotel powder"]],
])("the filter %j selects its units", async (filter, expectedIds) => {
  const store = await createStore([
    buildUnit("hotel powder", TODAY),
    buildUnit("hotel reel", TODAY, { type: "Hose reel" }),
    buildUnit("depot reel", TODAY, { type: "Hose reel", site_id: "depot" }),
  ]);

  expect(await readGroupIds(store, filter)).toEqual({ due_soon: expectedIds });
});

test("counts and pages agree with listUnitStates", async () => {
  const dueDate = fc.integer({ min: -10, max: 60 }).map((day) => addDaysToDate(TODAY, day));
  const unitFields = fc.record({
    next_due: dueDate,
    further_due: fc.option(dueDate, { freq: 2 }),
    has_open_defect: fc.constantFrom(false, false, false, true),
    last_outcome: fc.constantFrom(null, "passed", "passed", "failed", "not_accessible"),
  });
  const units = fc
    .sample(unitFields, { seed: 5, numRuns: 300 })
    .map((fields, index) => buildUnit(`unit-${index}`, null, fields));
  const store = await createStore(units);
  const getGroup = (unit) => {
    const [state] = listUnitStates(unit, TODAY);
    return isFlagState(state) ? "flagged" : state;
  };

  const overview = await getDeadlineOverview(store, { today: TODAY });

  for (const group of DEADLINE_GROUPS) {
    const members = units.filter((unit) => getGroup(unit) === group);
    const expectedIds = sortBy(members, [getEarliestDue, "id"]).map(({ id }) => id);
    const page = await listDeadlineGroup(store, { today: TODAY, group, limit: 12 });
    expect(overview[group].count).toBe(members.length);
    expect(page.map(({ id }) => id)).toEqual(expectedIds.slice(0, 12));
  }
});

test("the forecast counts routine and further deadlines from today to the twelfth month", async () => {
  const store = await createStore([
    buildUnit("overdue", "2027-01-10", { further_due: "2027-03-01" }),
    buildUnit("today", TODAY, { further_due: "2028-01-01" }),
    buildUnit("march", "2027-03-31", { further_due: "2027-12-31" }),
  ]);

  const months = await listMonthlyDueCounts(store, { today: TODAY });

  expect(months.map(({ dueCount }) => dueCount)).toEqual([1, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test("the round planner counts a unit with a due further deadline once", async () => {
  const store = await createStore([
    buildUnit("further", "2027-07-01", { further_due: "2027-01-15" }),
    buildUnit("both", "2027-01-20", { further_due: "2027-01-25" }),
  ]);

  expect(await listUnplannedDueSites(store, "2027-02-10")).toMatchObject([
    { site: { id: "hotel" }, equipmentCount: 2, earliestDueDate: "2027-01-15" },
  ]);
});
