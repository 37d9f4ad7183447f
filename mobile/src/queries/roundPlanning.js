import partition from "lodash/partition";

import { getStopCoverage, isStopFinished } from "../domain/stops";
import { listSiteEquipmentWithDeadlines } from "./equipmentDeadlines";
import { listUnfinishedRounds, ROUND_TABLES } from "./rounds";
import { useStoreQuery } from "./storeQuery";

/**
 * Lists the sites with a routine or further deadline by `lastDueDate` that no remaining stop up to
 * that date covers. A stop without picked equipment counts for its whole site.
 * @returns {Promise<import("../domain/roundPlanner").DueSite[]>}
 */
export async function listUnplannedDueSites(store, lastDueDate) {
  const rounds = await listUnfinishedRounds(store, lastDueDate);
  const stops = rounds
    .flatMap((round) => round.stops)
    .filter((stop) => !isStopFinished(stop.state));
  const [pickedStops, wholeSiteStops] = partition(stops, (stop) => stop.equipment_ids);
  return store.queryRows(
    `WITH due AS (
       SELECT e.site_id, e.id, e.next_due
       FROM sites CROSS JOIN equipment AS e ON e.site_id = sites.id
       WHERE e.retired_on IS NULL AND e.next_due <= ?1
       UNION ALL SELECT e.site_id, e.id, d.next_due
       FROM equipment_deadlines AS d CROSS JOIN equipment AS e ON e.id = d.equipment_id
       WHERE e.retired_on IS NULL AND d.next_due <= ?1
     ), due_sites AS MATERIALIZED (
       SELECT site_id, count(DISTINCT id) AS equipmentCount, min(next_due) AS earliestDueDate
       FROM due WHERE site_id NOT IN (SELECT value FROM json_each(?2))
         AND id NOT IN (SELECT value FROM json_each(?3))
       GROUP BY site_id
     )
     SELECT site.data AS site_data, equipmentCount, earliestDueDate
     FROM due_sites CROSS JOIN sites AS site ON site.id = site_id WHERE site.retired_on IS NULL`,
    [
      lastDueDate,
      JSON.stringify(wholeSiteStops.map((stop) => stop.site_id)),
      JSON.stringify(pickedStops.flatMap((stop) => stop.equipment_ids)),
    ],
  );
}

export function useUnplannedDueSites(lastDueDate) {
  return useStoreQuery({
    key: ["unplannedDueSites", lastDueDate],
    tables: [...ROUND_TABLES, "equipment", "equipment_deadlines"],
    read: (store) => listUnplannedDueSites(store, lastDueDate),
    keepsPreviousData: true,
  });
}

/** Returns `getStopCoverage`'s result with `siteEquipment`, or null while loading. */
export function useStopCoverage(stop, roundDate) {
  const { data: siteEquipment } = useStoreQuery({
    key: ["stopSiteEquipment", stop.site_id],
    tables: ["equipment", "equipment_deadlines"],
    read: (store) => listSiteEquipmentWithDeadlines(store, stop.site_id),
  });
  if (!siteEquipment) return null;
  return { ...getStopCoverage({ stop, roundDate, siteEquipment }), siteEquipment };
}

export function useStopSites(stops) {
  const siteIds = stops.map((stop) => stop.site_id).sort();
  return useStoreQuery({
    key: ["stopSites", siteIds],
    tables: ["sites"],
    read: (store) => store.getRows("sites", siteIds),
    keepsPreviousData: true,
  });
}
