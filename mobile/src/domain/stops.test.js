import { findNextStop, getStopCoverage } from "./stops";

const dueOnLastDay = { id: "due", next_due: "2027-02-10" };
const dueLater = { id: "later", next_due: "2027-02-11" };
const retired = { id: "retired", next_due: "2026-01-01", retired_on: "2026-06-01" };

function getCoverage(siteEquipment, equipmentIds = null) {
  const stop = { equipment_ids: equipmentIds };
  return getStopCoverage({ stop, roundDate: "2027-01-11", siteEquipment });
}

describe("getStopCoverage", () => {
  test("covers active equipment that is due within 30 days of the round", () => {
    expect(getCoverage([dueOnLastDay, dueLater, retired])).toEqual({
      basis: "due",
      equipment: [dueOnLastDay],
    });
  });

  test("covers a unit whose further deadline is due", () => {
    const dueForOverhaul = { ...dueLater, id: "overhaul", further_due: "2027-02-10" };

    expect(getCoverage([dueLater, dueForOverhaul]).equipment).toEqual([dueForOverhaul]);
  });

  test("covers all active equipment when none is due", () => {
    expect(getCoverage([dueLater, retired])).toEqual({ basis: "all", equipment: [dueLater] });
  });

  test("covers picked equipment whatever is due", () => {
    expect(getCoverage([dueOnLastDay, dueLater], ["later"])).toEqual({
      basis: "picked",
      equipment: [dueLater],
    });
  });

  test("covers the replacement of a picked unit", () => {
    const replaced = { ...retired, replaced_by_id: "later" };

    expect(getCoverage([replaced, dueOnLastDay, dueLater], ["retired"]).equipment).toEqual([
      dueLater,
    ]);
  });

  test("falls back to due equipment when every picked unit is retired", () => {
    expect(getCoverage([retired, dueOnLastDay], ["retired"]).basis).toBe("due");
  });
});

describe("findNextStop", () => {
  test.each([
    ["passes over finished stops", ["closed", "skipped", "planned", "planned"], 2],
    ["prefers a started stop", ["planned", "awaiting_signature"], 1],
    ["finds nothing in a finished round", ["closed", "skipped"], undefined],
  ])("%s", (_title, states, expectedIndex) => {
    const stops = states.map((state, index) => ({ state, index }));

    expect(findNextStop(stops)?.index).toBe(expectedIndex);
  });
});
