import { buildRound, buildRoundRows, buildStop, TODAY } from "../../../dev/testing/roundRows";
import { createTestStore, TEST_USER } from "../../../dev/testing/testStore";
import { listUnplannedDueSites } from "./roundPlanning";
import { getAgenda, getRound } from "./rounds";

function createStore(rows) {
  return createTestStore({ rows: buildRoundRows(rows) });
}

test("a stop whose intervention is too old to be on the device is closed", async () => {
  const store = await createStore({
    round_stops: [buildStop("hotel", { intervention_id: "old" })],
  });

  expect((await getRound(store, "round")).stops[0].state).toBe("closed");
});

describe("getAgenda", () => {
  const visit = {
    id: "visit",
    site_id: "hotel",
    status: "in_progress",
    creator_ids: [TEST_USER.id],
  };
  const startedRows = {
    round_stops: [buildStop("hotel", { intervention_id: visit.id })],
    interventions: [visit],
  };

  test("leaves out a colleague's round", async () => {
    const store = await createStore({ rounds: [buildRound({ technician_ids: ["colleague"] })] });

    expect((await getAgenda(store, TODAY)).todayRounds).toEqual([]);
  });

  test("keeps an earlier round that has stops left", async () => {
    const agenda = await getAgenda(await createStore(), "2027-01-14");

    expect(agenda).toMatchObject({ todayRounds: [], earlierRounds: [{ id: "round" }] });
  });

  test("gives the date of the next round", async () => {
    expect((await getAgenda(await createStore(), "2027-01-08")).nextRoundDate).toBe(TODAY);
  });

  test("does not repeat a stop's intervention as other work", async () => {
    const store = await createStore(startedRows);

    expect((await getAgenda(store, TODAY)).otherInterventions).toEqual([]);
  });

  test("keeps started work after its round is reassigned", async () => {
    const rounds = [buildRound({ technician_ids: ["colleague"] })];
    const store = await createStore({ ...startedRows, rounds });

    expect((await getAgenda(store, TODAY)).otherInterventions).toMatchObject([{ id: "visit" }]);
  });
});

describe("listUnplannedDueSites", () => {
  const equipment = [
    { id: "overdue", site_id: "hotel", next_due: "2026-12-01" },
    { id: "due", site_id: "hotel", next_due: "2027-02-10" },
    { id: "later", site_id: "hotel", next_due: "2027-02-11" },
    { id: "retired", site_id: "hotel", next_due: "2026-01-01", retired_on: "2026-06-01" },
  ];
  const wholeSite = { site: { id: "hotel" }, equipmentCount: 2, earliestDueDate: "2026-12-01" };

  test.each([
    ["counts the active equipment that is due", { round_stops: [] }, [wholeSite]],
    ["leaves out a site that has a planned stop", {}, []],
    [
      "offers a skipped site again",
      { round_stops: [buildStop("hotel", { skip_reason: "No access" }), buildStop("depot")] },
      [wholeSite],
    ],
    [
      "offers a site whose stop comes after the due dates",
      { rounds: [buildRound({ date: "2027-06-01" })] },
      [wholeSite],
    ],
    [
      "counts what a stop with picked equipment leaves over",
      { round_stops: [buildStop("hotel", { equipment_ids: ["overdue"] })] },
      [{ equipmentCount: 1, earliestDueDate: "2027-02-10" }],
    ],
  ])("%s", async (_title, rows, expectedSites) => {
    const store = await createStore({ equipment, ...rows });

    expect(await listUnplannedDueSites(store, "2027-02-10")).toMatchObject(expectedSites);
  });
});
