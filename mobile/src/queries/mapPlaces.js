import groupBy from "lodash/groupBy";
import min from "lodash/min";

import { isUnreachedOutcome } from "../domain/checklists";
import { getLastCoveredDueDate } from "../domain/stops";
import { UNIT_STATE_COLUMNS, UNIT_STATE_TABLES } from "./equipment";
import { listSystems, SITE_COUNT_COLUMNS } from "./sites";
import { useStoreQuery } from "./storeQuery";
import { getToday } from "./today";

function buildNextDueColumn(parentColumn) {
  return `(SELECT min(next_due) FROM equipment WHERE ${parentColumn} = s.id AND retired_on IS NULL)
    AS next_due`;
}

/** Lists the few units in service whose state does not follow from their routine date alone. */
async function listFlaggedUnits(store) {
  return store.queryRows(
    `SELECT e.site_id, e.system_id, e.last_outcome, ${UNIT_STATE_COLUMNS} FROM equipment AS e
     WHERE e.retired_on IS NULL AND e.id IN (
       SELECT id FROM equipment WHERE last_outcome IN ('not_accessible', 'not_found')
       UNION SELECT equipment_id FROM defects WHERE resolved_at IS NULL
       UNION SELECT equipment_id FROM equipment_deadlines WHERE next_due <= ?)`,
    [getLastCoveredDueDate(await getToday(store))],
  );
}

function mergeStateFields(units = []) {
  return {
    further_due: min(units.map((unit) => unit.further_due)) ?? null,
    has_open_defect: units.some((unit) => unit.has_open_defect),
    last_outcome: units.map((unit) => unit.last_outcome).find(isUnreachedOutcome) ?? null,
  };
}

/**
 * Lists every site in service, and each system that has a position of its own. Each has the fields
 * that `getEquipmentState` reads, merged over its equipment; `next_due` is null without equipment.
 */
export async function listMapPlaces(store) {
  const places = await store.queryRows(
    `SELECT 'site' AS kind, id, id AS site_id, name, address, lat, lng,
       ${buildNextDueColumn("site_id")}
     FROM sites AS s WHERE retired_on IS NULL
     UNION ALL
     SELECT 'system', id, site_id, name, NULL, lat, lng, ${buildNextDueColumn("system_id")}
     FROM systems AS s WHERE retired_on IS NULL AND lat IS NOT NULL`,
  );
  const units = await listFlaggedUnits(store);
  const unitsByPlaceId = { ...groupBy(units, "site_id"), ...groupBy(units, "system_id") };
  return places.map((place) => ({ ...place, ...mergeStateFields(unitsByPlaceId[place.id]) }));
}

export function useMapPlaces({ today, isEnabled }) {
  return useStoreQuery({
    key: ["mapPlaces", today],
    tables: [...UNIT_STATE_TABLES, "sites", "systems"],
    read: listMapPlaces,
    enabled: isEnabled,
  });
}

/** `data` is `{ site, systems }`; the site has the counts of `listSites`. */
export function useSiteSummary(siteId, today) {
  return useStoreQuery({
    key: ["siteSummary", siteId, today],
    tables: [...UNIT_STATE_TABLES, "sites", "systems"],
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
