import fc from "fast-check";
import countBy from "lodash/countBy";
import range from "lodash/range";
import sumBy from "lodash/sumBy";

import { estimateStopMinutes, planRounds } from "./roundPlanner";

const [MONDAY, TUESDAY] = ["2027-01-11", "2027-01-12"];
const HALF_DAY_EQUIPMENT_COUNT = 42;

function buildDueSite(id, { equipmentCount, earliestDueDate = MONDAY, ...site } = {}) {
  return {
    site: { id, ...site },
    equipmentCount: equipmentCount ?? HALF_DAY_EQUIPMENT_COUNT,
    earliestDueDate,
  };
}

function buildPlan(dueSites, options) {
  return planRounds({
    dueSites,
    dates: [MONDAY, TUESDAY],
    technicianIds: ["sam"],
    existingRounds: [],
    workdayMinutes: 480,
    minutesPerEquipment: 5,
    ...options,
  });
}

function listSiteIds(plan) {
  return plan.rounds.map((round) => round.dueSites.map(({ site }) => site.id).sort());
}

test("nearby sites share a round", () => {
  const plan = buildPlan([
    buildDueSite("north-1", { lat: 45.6, lng: 9 }),
    buildDueSite("south-1", { lat: 45.4, lng: 9 }),
    buildDueSite("south-2", { lat: 45.41, lng: 9 }),
    buildDueSite("north-2", { lat: 45.61, lng: 9 }),
  ]);

  expect(listSiteIds(plan)).toEqual([
    ["north-1", "north-2"],
    ["south-1", "south-2"],
  ]);
});

test("sites more than 50 km apart get separate rounds", () => {
  const plan = buildPlan([
    buildDueSite("milan", { lat: 45.5, lng: 9.2 }),
    buildDueSite("rome", { lat: 41.9, lng: 12.5 }),
  ]);

  expect(listSiteIds(plan)).toEqual([["milan"], ["rome"]]);
});

test("sites without coordinates are grouped by the locality in their address", () => {
  const plan = buildPlan([
    buildDueSite("leeds-1", { address: "1 Quay Street, Leeds" }),
    buildDueSite("york-1", { address: "2 Mill Lane, York" }),
    buildDueSite("york-2", { address: "3 Mill Lane, York" }),
    buildDueSite("leeds-2", { address: "4 Quay Street, LEEDS" }),
  ]);

  expect(listSiteIds(plan)).toEqual([
    ["leeds-1", "leeds-2"],
    ["york-1", "york-2"],
  ]);
});

test("the least urgent site is left out when the period is full", () => {
  const laterSite = buildDueSite("later", { earliestDueDate: "2027-02-01" });

  const plan = buildPlan([laterSite, buildDueSite("a"), buildDueSite("b")], { dates: [MONDAY] });

  expect(plan.unplannedSites).toEqual([laterSite]);
});

test("a site that exceeds a working day gets a day to itself", () => {
  const plan = buildPlan([buildDueSite("plant", { equipmentCount: 500 }), buildDueSite("shop")]);

  expect(listSiteIds(plan)).toEqual([["plant"], ["shop"]]);
});

test("work for just over one day is split evenly over two", () => {
  const plan = buildPlan(range(10).map((index) => buildDueSite(index, { equipmentCount: 6 })));

  expect(plan.rounds.map((round) => round.dueSites.length)).toEqual([5, 5]);
});

test("a technician who already has a round that day gets no second one", () => {
  const existingRounds = [{ date: MONDAY, technician_ids: ["sam"] }];

  const plan = buildPlan([buildDueSite("shop")], { existingRounds });

  expect(plan.rounds.map((round) => round.date)).toEqual([TUESDAY]);
});

test("the next round goes to the technician with the least work", () => {
  const plan = buildPlan(
    range(4).map((index) => buildDueSite(index)),
    {
      technicianIds: ["sam", "alex"],
      existingRounds: [{ date: MONDAY, technician_ids: ["alex"] }],
    },
  );

  expect(plan.rounds.flatMap((round) => round.technicianIds)).toEqual(["sam", "alex"]);
});

test("3,000 sites with 60,000 equipment fill every technician's day", () => {
  const dueSites = range(3000).map((index) =>
    buildDueSite(index, {
      equipmentCount: 20,
      lat: 45 + (index % 60) / 100,
      lng: 9 + index / 3000,
    }),
  );

  const plan = buildPlan(dueSites, { dates: range(20).map(String), technicianIds: range(30) });

  expect(countBy(plan.rounds, (round) => round.dueSites.length)).toEqual({ 3: 600 });
});

describe("for any due sites", () => {
  const siteArbitrary = fc.record({
    equipmentCount: fc.integer({ min: 1, max: 90 }),
    lat: fc.option(fc.double({ min: 45, max: 46, noNaN: true })),
    lng: fc.double({ min: 9, max: 10, noNaN: true }),
  });
  const dueSitesArbitrary = fc
    .array(siteArbitrary, { maxLength: 30 })
    .map((rows) => rows.map((values, index) => buildDueSite(index, values)));

  test("each site is planned or reported as unplanned exactly once", () => {
    const property = fc.property(dueSitesArbitrary, (dueSites) => {
      const { rounds, unplannedSites } = buildPlan(dueSites);

      const listedSites = [...rounds.flatMap((round) => round.dueSites), ...unplannedSites];
      expect(countBy(listedSites, "site.id")).toEqual(countBy(dueSites, "site.id"));
    });
    fc.assert(property, { seed: 1 });
  });

  test("no round exceeds the working day", () => {
    const property = fc.property(dueSitesArbitrary, (dueSites) => {
      for (const round of buildPlan(dueSites).rounds) {
        const minutes = sumBy(round.dueSites, (row) => estimateStopMinutes(row.equipmentCount, 5));
        expect(minutes).toBeLessThanOrEqual(480);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
