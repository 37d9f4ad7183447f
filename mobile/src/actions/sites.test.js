import { createTestStore } from "../../../dev/testing/testStore";
import { listSites } from "../queries/sites";
import { setSiteRetired } from "./sites";

const SITE = { id: "hotel", name: "Hôtel du Port" };
const LIST_OPTIONS = { searchText: "hotel", today: "2027-01-11", includesRetired: true, limit: 50 };

function createStore() {
  const placement = { site_id: "hotel", system_id: "hoses" };
  return createTestStore({
    rows: {
      sites: [SITE, { id: "depot", name: "Depot" }],
      systems: [{ id: "hoses", site_id: "hotel" }],
      equipment: [
        { id: "overdue", next_due: "2027-01-10", ...placement },
        { id: "defective", next_due: "2027-01-11", ...placement },
        { id: "scrapped", next_due: "2026-01-01", retired_on: "2026-06-01", ...placement },
      ],
      defects: ["defective", "defective", "scrapped"].map((equipmentId, index) => ({
        id: `defect-${index}`,
        site_id: "hotel",
        equipment_id: equipmentId,
      })),
    },
  });
}

test("a site's counts cover only its equipment in service", async () => {
  expect(await listSites(await createStore(), LIST_OPTIONS)).toMatchObject([
    { id: "hotel", equipment_count: 2, overdue_count: 1, defective_count: 1 },
  ]);
});

test("retiring a site retires its equipment", async () => {
  const store = await createStore();

  await setSiteRetired(store, { site: SITE, isRetired: true });

  expect(await listSites(store, LIST_OPTIONS)).toMatchObject([{ equipment_count: 0 }]);
});

test("restoring a site leaves earlier retirements in place", async () => {
  const store = await createStore();
  await setSiteRetired(store, { site: SITE, isRetired: true });

  await setSiteRetired(store, { site: await store.getRow("sites", "hotel"), isRetired: false });

  expect(await listSites(store, LIST_OPTIONS)).toMatchObject([{ equipment_count: 2 }]);
});
