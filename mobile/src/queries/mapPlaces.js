import { listSystems, SITE_COUNT_COLUMNS } from "./sites";
import { useStoreQuery } from "./storeQuery";

function buildStateColumns(parentColumn, siteIdColumn) {
  return `(SELECT min(next_due) FROM equipment
      WHERE ${parentColumn} = s.id AND retired_on IS NULL) AS next_due,
    EXISTS (SELECT 1 FROM defects AS d CROSS JOIN equipment AS e ON e.id = d.equipment_id
      WHERE d.site_id = s.${siteIdColumn} AND d.resolved_at IS NULL
        AND e.${parentColumn} = s.id AND e.retired_on IS NULL) AS has_open_defect`;
}

/**
 * Lists every site in service, and each system that has a position of its own. `next_due` is the
 * earliest one of its equipment, or null without equipment.
 */
export function listMapPlaces(store) {
  return store.queryRows(
    `SELECT 'site' AS kind, id, id AS site_id, name, address, lat, lng,
       ${buildStateColumns("site_id", "id")}
     FROM sites AS s WHERE retired_on IS NULL
     UNION ALL
     SELECT 'system', id, site_id, name, NULL, lat, lng, ${buildStateColumns("system_id", "site_id")}
     FROM systems AS s WHERE retired_on IS NULL AND lat IS NOT NULL`,
  );
}

export function useMapPlaces({ isEnabled }) {
  return useStoreQuery({
    key: ["mapPlaces"],
    tables: ["sites", "systems", "equipment", "defects"],
    read: listMapPlaces,
    enabled: isEnabled,
  });
}

/** `data` is `{ site, systems }`; the site has the counts of `listSites`. */
export function useSiteSummary(siteId, today) {
  return useStoreQuery({
    key: ["siteSummary", siteId, today],
    tables: ["sites", "systems", "equipment", "defects"],
    keepsPreviousData: true,
    async read(store) {
      const site = await store.queryRow(
        `SELECT s.data, ${SITE_COUNT_COLUMNS} FROM sites AS s WHERE s.id = ?`,
        [today, siteId],
      );
      const systems = await listSystems(store, siteId);
      return site && { site, systems: systems.filter((system) => !system.retired_on) };
    },
  });
}

/**
 * Reads the site or system that is being placed as `{ row, fallbackLocation }`. The fallback is
 * where the map opens for a row without a position: its site, else any placed site.
 */
export function usePlacement({ siteId, systemId }) {
  return useStoreQuery({
    key: ["placement", siteId, systemId],
    tables: ["sites", "systems"],
    async read(store) {
      const row = await store.getRow(systemId ? "systems" : "sites", systemId ?? siteId);
      if (!row) return null;
      const fallbackLocation = await store.queryRow(
        "SELECT lat, lng FROM sites WHERE lat IS NOT NULL ORDER BY id IS ? DESC LIMIT 1",
        [row.site_id ?? null],
      );
      return { row, fallbackLocation };
    },
  });
}
