import { buildSearchCondition } from "../database/search";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

const DEFECT_TABLES = ["defects", "equipment", "sites"];
const DEFECT_COLUMNS = "d.data, e.data AS equipment_data, s.name AS site_name";
const DEFECT_SOURCE = `defects AS d CROSS JOIN equipment AS e ON e.id = d.equipment_id
  LEFT JOIN sites AS s ON s.id = d.site_id`;
const IS_OPEN = "d.resolved_at IS NULL AND e.retired_on IS NULL";
// Alphabetically the severities are critical, major, minor, so an index can serve this order.
const URGENCY_ORDER = "d.severity, d.raised_at, d.id";

function buildSiteCondition(siteId) {
  return siteId ? { sql: "d.site_id = ?", params: [siteId] } : { sql: "1", params: [] };
}

/**
 * Lists the open defects of units in service, most severe and oldest first, or the closed ones,
 * latest first. Each has its `equipment` and `site_name`.
 */
export function listDefects(store, { isClosed, siteId, searchText, limit }) {
  const site = buildSiteCondition(siteId);
  const search = buildSearchCondition(
    "e.search_text || ' ' || s.search_text || ' ' || d.search_text",
    searchText,
  );
  return store.queryRows(
    `SELECT ${DEFECT_COLUMNS} FROM ${DEFECT_SOURCE}
     WHERE ${isClosed ? "d.resolved_at IS NOT NULL" : IS_OPEN} AND ${site.sql} AND ${search.sql}
     ORDER BY ${isClosed ? "d.resolved_at DESC" : URGENCY_ORDER} LIMIT ?`,
    [...site.params, ...search.params, limit],
  );
}

export function useDefects(filter) {
  return usePagedStoreQuery({
    key: ["defects", filter],
    tables: DEFECT_TABLES,
    read: (store, limit) => listDefects(store, { ...filter, limit }),
  });
}

/** `siteId` is optional. */
export function useOpenDefectCount(siteId) {
  const site = buildSiteCondition(siteId);
  return useStoreQuery({
    key: ["openDefectCount", siteId],
    tables: ["defects", "equipment"],
    keepsPreviousData: true,
    read: (store) =>
      store.queryValue(
        `SELECT count(*) FROM ${DEFECT_SOURCE} WHERE ${IS_OPEN} AND ${site.sql}`,
        site.params,
      ),
  });
}

/** Lists a unit's open defects, and those that `interventionId`, if given, resolved. */
export function useEquipmentDefects(equipmentId, interventionId = null) {
  return useStoreQuery({
    key: ["equipmentDefects", equipmentId, interventionId],
    tables: ["defects"],
    read: (store) =>
      store.queryRows(
        `SELECT data FROM defects AS d
         WHERE equipment_id = ? AND (+resolved_at IS NULL OR +resolved_intervention_id = ?)
         ORDER BY ${URGENCY_ORDER}`,
        [equipmentId, interventionId],
      ),
  });
}

/** Returns the defect with its `equipment`, `site_name` and `photo_ids`, or null. */
function getDefectDetail(store, defectId) {
  return store.queryRow(
    `SELECT ${DEFECT_COLUMNS},
       (SELECT json_group_array(id) FROM attachments WHERE owner_id = d.id AND kind = 'photo')
         AS photo_ids_data
     FROM ${DEFECT_SOURCE} WHERE d.id = ?`,
    [defectId],
  );
}

export function useDefectDetail(defectId) {
  return useStoreQuery({
    key: ["defectDetail", defectId],
    tables: [...DEFECT_TABLES, "attachments"],
    read: (store) => getDefectDetail(store, defectId),
  });
}
