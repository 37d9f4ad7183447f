import { buildSearchCondition } from "../database/search";
import { UNIT_STATE_COLUMNS, UNIT_STATE_TABLES } from "./equipment";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

/** Result columns for a query whose sites table has the alias `s`. Parameter 1 is today. */
export const SITE_COUNT_COLUMNS = `
  (SELECT count(*) FROM equipment WHERE site_id = s.id AND retired_on IS NULL)
    AS equipment_count,
  (SELECT count(*) FROM equipment AS e WHERE site_id = s.id AND retired_on IS NULL
    AND (next_due < ?1
      OR EXISTS (SELECT 1 FROM equipment_deadlines WHERE equipment_id = e.id AND next_due < ?1))
  ) AS overdue_count,
  (SELECT count(DISTINCT e.id) FROM defects AS d CROSS JOIN equipment AS e
     ON e.id = d.equipment_id
   WHERE d.site_id = s.id AND d.resolved_at IS NULL AND e.retired_on IS NULL)
    AS defective_count`;

/** Lists sites by name, retired ones last, with the counts of their equipment in service. */
export function listSites(store, { searchText, today, includesRetired, limit }) {
  const search = buildSearchCondition("search_text", searchText);
  // Only the order by name alone can follow the index and stop at the limit.
  const order = includesRetired ? "retired_on IS NOT NULL, name, id" : "name, id";
  return store.queryRows(
    `SELECT s.data, ${SITE_COUNT_COLUMNS}
     FROM (
       SELECT id, data FROM sites WHERE (? OR retired_on IS NULL) AND ${search.sql}
       ORDER BY ${order} LIMIT ?
     ) AS s`,
    [today, includesRetired ? 1 : 0, ...search.params, limit],
  );
}

export function useSites({ searchText, today, includesRetired = false }) {
  return usePagedStoreQuery({
    key: ["sites", searchText, today, includesRetired],
    tables: [...UNIT_STATE_TABLES, "sites"],
    read: (store, limit) => listSites(store, { searchText, today, includesRetired, limit }),
  });
}

/** `data` is the number of sites in service. */
export function useSiteCount() {
  return useStoreQuery({
    key: ["siteCount"],
    tables: ["sites"],
    read: (store) => store.queryValue("SELECT count(*) FROM sites WHERE retired_on IS NULL"),
  });
}

/** Lists a site's systems by name, retired ones included, each with its `equipment_count`. */
export function listSystems(store, siteId) {
  return store.queryRows(
    `SELECT data, (SELECT count(*) FROM equipment WHERE system_id = systems.id) AS equipment_count
     FROM systems WHERE site_id = ? ORDER BY name, id`,
    [siteId],
  );
}

export function useSystems(siteId) {
  return useStoreQuery({
    key: ["systems", siteId],
    tables: ["systems", "equipment"],
    read: (store) => listSystems(store, siteId),
  });
}

/** Returns `{ site, systems, equipment }`, or null. Retired rows are included. */
export async function getSiteDetail(store, siteId) {
  const site = await store.queryRow(
    `SELECT data,
       EXISTS (SELECT 1 FROM systems WHERE site_id = sites.id)
         OR EXISTS (SELECT 1 FROM interventions WHERE site_id = sites.id)
         OR EXISTS (SELECT 1 FROM round_stops WHERE site_id = sites.id)
         OR EXISTS (SELECT 1 FROM floor_plans WHERE site_id = sites.id) AS is_in_use
     FROM sites WHERE id = ?`,
    [siteId],
  );
  if (!site) return null;
  const equipment = await store.queryRows(
    `SELECT e.data, e.search_text, ${UNIT_STATE_COLUMNS} FROM equipment AS e
     WHERE e.site_id = ?`,
    [siteId],
  );
  return { site, systems: await listSystems(store, siteId), equipment };
}

export function useSiteDetail(siteId) {
  return useStoreQuery({
    key: ["siteDetail", siteId],
    tables: [
      ...UNIT_STATE_TABLES,
      "sites",
      "systems",
      "interventions",
      "round_stops",
      "floor_plans",
    ],
    read: (store) => getSiteDetail(store, siteId),
  });
}

/** `data` says which steps towards the first round are done, and holds `first_site_id`. */
export function useSetupProgress() {
  return useStoreQuery({
    key: ["setupProgress"],
    tables: ["sites", "checklist_templates", "equipment", "invitations", "users", "rounds"],
    read: (store) =>
      store.queryRow(
        `SELECT (SELECT id FROM sites WHERE retired_on IS NULL LIMIT 1) AS first_site_id,
           EXISTS (SELECT 1 FROM checklist_templates) AS has_checklist,
           EXISTS (SELECT 1 FROM equipment) AS has_equipment,
           EXISTS (SELECT 1 FROM invitations WHERE status = 'pending')
             OR (SELECT count(*) FROM users) > 1 AS has_colleague,
           EXISTS (SELECT 1 FROM rounds) AS has_round`,
      ),
  });
}
