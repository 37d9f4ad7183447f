import {
  buildEquipment,
  buildInterventionRows,
  INSPECTION_ID,
  INTERVENTION_ID,
} from "../../../dev/testing/interventionRows";
import { buildRound, buildStop } from "../../../dev/testing/roundRows";
import { createTestStore, listOutboxEntries, seedRows } from "../../../dev/testing/testStore";
import { filterUnits, findNextUnit } from "../domain/inspections";
import { listUnits } from "../queries/inspections";
import { findRunningClock } from "../queries/timeEntries";
import { answerAllFine } from "./answers";
import { openInspection } from "./inspections";
import { cancelIntervention, startStop } from "./interventions";
import { startClock } from "./timeEntries";

const stop = buildStop("hotel");
const round = buildRound();

let store;

beforeEach(async () => {
  store = await createTestStore({ rows: buildInterventionRows({ round_stops: [stop] }) });
});

const listEquipmentIds = (units) => units.map(({ equipment }) => equipment.id);

describe("starting a stop", () => {
  test("shows the due equipment in walk order with its checklist", async () => {
    await seedRows(store, { equipment: [buildEquipment("later", { next_due: "2028-01-01" })] });

    const interventionId = await startStop(store, { stop, round });

    expect(await listUnits(store, interventionId)).toMatchObject([
      { equipment: { id: "powder" }, itemCount: 4 },
      { equipment: { id: "foam" }, itemCount: 4 },
    ]);
  });

  test("again opens the same intervention without an entry", async () => {
    const firstId = await startStop(store, { stop, round });

    expect(await startStop(store, { stop, round })).toBe(firstId);
    expect(await listOutboxEntries(store)).toHaveLength(1);
  });

  test("after a cancellation makes a new intervention", async () => {
    const firstId = await startStop(store, { stop, round });
    await cancelIntervention(store, await store.getRow("interventions", firstId));

    const freedStop = await store.getRow("round_stops", stop.id);

    expect(await startStop(store, { stop: freedStop, round })).not.toBe(firstId);
  });
});

describe("cancelling", () => {
  const cancelVisit = async () =>
    cancelIntervention(store, await store.getRow("interventions", INTERVENTION_ID));

  test("stops a running clock", async () => {
    await startClock(store, INTERVENTION_ID);

    await cancelVisit();

    expect(await findRunningClock(store, INTERVENTION_ID)).toBeNull();
  });

  test("unmarks a defect that was marked as repaired", async () => {
    await seedRows(store, { defects: [{ id: "leak", resolved_intervention_id: INTERVENTION_ID }] });

    await cancelVisit();

    expect(await store.getRow("defects", "leak")).toMatchObject({ resolved_intervention_id: null });
  });
});

describe("scanning", () => {
  const scanEquipment = (equipmentId) =>
    openInspection(store, { interventionId: INTERVENTION_ID, equipmentId, isScanned: true });

  test("a listed unit twice marks it as scanned once", async () => {
    await scanEquipment("powder");

    expect(await scanEquipment("powder")).toBe(INSPECTION_ID);
    expect(await listOutboxEntries(store)).toMatchObject([{ payload: { is_scanned: true } }]);
  });

  test("other equipment of the site adds it", async () => {
    await seedRows(store, { equipment: [buildEquipment("spare", { sort_index: 2 })] });

    await scanEquipment("spare");

    expect(listEquipmentIds(await listUnits(store, INTERVENTION_ID))).toContain("spare");
  });

  test("equipment of another site is refused with that site's name", async () => {
    await seedRows(store, {
      sites: [{ id: "depot", name: "Mill Lane Depot" }],
      equipment: [buildEquipment("stray", { site_id: "depot" })],
    });

    await expect(scanEquipment("stray")).rejects.toMatchObject({
      code: "equipment_of_other_site",
      details: { site_name: "Mill Lane Depot" },
    });
  });
});

describe("the units", () => {
  test("are searched regardless of case and accents", async () => {
    const units = await listUnits(store, INTERVENTION_ID);

    expect(listEquipmentIds(filterUnits(units, { searchText: "CAFE foam" }))).toEqual(["foam"]);
  });

  test("continue from the last to the first that is still to do", async () => {
    const units = await listUnits(store, INTERVENTION_ID);

    expect(findNextUnit(units, units[1].id).id).toBe(INSPECTION_ID);
  });

  test("have no next one when the others are done", async () => {
    await answerAllFine(store, INSPECTION_ID);
    const units = await listUnits(store, INTERVENTION_ID);

    expect(findNextUnit(units, units[1].id)).toBeNull();
  });

  test("do not block signing once they are replaced", async () => {
    await seedRows(store, { equipment: [buildEquipment("powder", { retired_on: "2027-01-11" })] });

    const [replacedUnit] = await listUnits(store, INTERVENTION_ID);

    expect(replacedUnit).toMatchObject({ isWithdrawn: true, blockers: [] });
  });
});
