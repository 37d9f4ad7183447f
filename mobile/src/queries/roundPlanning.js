import partition from "lodash/partition";

import { getStopCoverage, isStopFinished } from "../domain/stops";
import { listUnfinishedRounds, ROUND_TABLES } from "./rounds";
import { useStoreQuery } from "./storeQuery";

/**
 * Lists the sites with equipment due by `lastDueDate` that no remaining stop up to that date
 * covers. A stop without picked equipment counts for its whole site.
 * @returns {Promise<import("../domain/roundPlanner").DueSite[]>}
 */
export async function listUnplannedDueSites(store, lastDueDate) {
  const rounds = await listUnfinishedRounds(store, lastDueDate);
  const stops = rounds
    .flatMap((round) => round.stops)
    .filter((stop) => !isStopFinished(stop.state));
  const [pickedStops, wholeSiteStops] = partition(stops, (stop) => stop.equipment_ids);
  return store.queryRows(
    `SELECT site.data AS site_data, count(*) AS equipmentCount,
       min(equipment.next_due) AS earliestDueDate
     FROM sites AS site CROSS JOIN equipment ON equipment.site_id = site.id
     WHERE site.retired_on IS NULL AND equipment.retired_on IS NULL AND equipment.next_due <= ?
       AND site.id NOT IN (SELECT value FROM json_each(?))
       AND equipment.id NOT IN (SELECT value FROM json_each(?))
     GROUP BY site.id`,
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
    tables: [...ROUND_TABLES, "equipment"],
    read: (store) => listUnplannedDueSites(store, lastDueDate),
    keepsPreviousData: true,
  });
}

/** Returns `getStopCoverage`'s result with `siteEquipment`, or null while loading. */
export function useStopCoverage(stop, roundDate) {
  const { data: siteEquipment } = useStoreQuery({
    key: ["stopSiteEquipment", stop.site_id],
    tables: ["equipment"],
    read: (store) =>
      store.queryRows(
        "SELECT data FROM equipment WHERE site_id = ? ORDER BY system_id, sort_index, serial, id",
        [stop.site_id],
      ),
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
