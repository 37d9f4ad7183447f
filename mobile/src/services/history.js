import { requestChanges } from "./changes";

/** Returns `{changes, next_cursor}`: a page of a site's interventions, newest first. */
export function fetchSiteHistory(api, siteId, cursor) {
  return requestChanges(api, { url: `/sites/${siteId}/history`, params: { cursor } });
}

/** As `fetchSiteHistory`, with that equipment's inspections, answers and defects. */
export function fetchEquipmentHistory(api, equipmentId, cursor) {
  return requestChanges(api, { url: `/equipment/${equipmentId}/history`, params: { cursor } });
}
