import { buildSearchCondition } from "../database/search";
import { FURTHER_DUE_COLUMN } from "./equipmentDeadlines";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

const MAX_TYPE_SUGGESTION_COUNT = 8;

/** What `listUnitStates` reads beside the row, for a query whose equipment has the alias `e`. */
export const UNIT_STATE_COLUMNS = `${FURTHER_DUE_COLUMN}, EXISTS (
  SELECT 1 FROM defects WHERE equipment_id = e.id AND resolved_at IS NULL
) AS has_open_defect`;

export const UNIT_STATE_TABLES = ["equipment", "equipment_deadlines", "defects"];

/** Returns the equipment row with its `site`, `system`, `template` and related units, or null. */
export function getEquipmentDetail(store, equipmentId) {
  return store.queryRow(
    `SELECT e.data, ${UNIT_STATE_COLUMNS},
       site.data AS site_data, system.data AS system_data, template.data AS template_data,
       (SELECT data FROM equipment WHERE id = e.data ->> 'replaced_by_id') AS successor_data,
       (SELECT data FROM equipment WHERE site_id = e.site_id AND retired_on IS NOT NULL
          AND data ->> 'replaced_by_id' = e.id) AS predecessor_data,
       EXISTS (SELECT 1 FROM inspections WHERE equipment_id = e.id)
         OR EXISTS (SELECT 1 FROM defects WHERE equipment_id = e.id)
         OR e.last_outcome IS NOT NULL AS has_history
     FROM equipment AS e
     LEFT JOIN sites AS site ON site.id = e.site_id
     LEFT JOIN systems AS system ON system.id = e.system_id
     LEFT JOIN checklist_templates AS template ON template.id = e.checklist_template_id
     WHERE e.id = ?`,
    [equipmentId],
  );
}

export function useEquipmentDetail(equipmentId) {
  return useStoreQuery({
    key: ["equipmentDetail", equipmentId],
    tables: [...UNIT_STATE_TABLES, "sites", "systems", "checklist_templates", "inspections"],
    read: (store) => getEquipmentDetail(store, equipmentId),
  });
}

/** Lists equipment in service by site, each with its `site_name`. `siteId` is optional. */
export function searchEquipment(store, { siteId, searchText, limit }) {
  const search = buildSearchCondition("e.search_text || ' ' || s.search_text", searchText);
  return store.queryRows(
    `SELECT e.data, s.name AS site_name, ${UNIT_STATE_COLUMNS}
     FROM sites AS s CROSS JOIN equipment AS e ON e.site_id = s.id
     WHERE ${siteId ? "s.id = ?" : "1"} AND e.retired_on IS NULL AND ${search.sql}
     ORDER BY s.name, s.id, e.system_id, e.sort_index LIMIT ?`,
    [...(siteId ? [siteId] : []), ...search.params, limit],
  );
}

export function useEquipmentSearch({ siteId, searchText }) {
  return usePagedStoreQuery({
    key: ["equipmentSearch", siteId, searchText],
    tables: [...UNIT_STATE_TABLES, "sites"],
    read: (store, limit) => searchEquipment(store, { siteId, searchText, limit }),
  });
}

/** `data` holds one unit of each of the site's most common types. */
export function useTypeExamples(siteId) {
  return useStoreQuery({
    key: ["typeExamples", siteId],
    tables: ["equipment"],
    read: (store) =>
      store.queryRows(
        `SELECT data FROM equipment WHERE site_id = ? AND retired_on IS NULL
         GROUP BY +type ORDER BY count(*) DESC LIMIT ?`,
        [siteId, MAX_TYPE_SUGGESTION_COUNT],
      ),
  });
}

/** Reads the rows that the params of the route EquipmentForm refer to; null if one is missing. */
export function useEquipmentFormRows({ equipmentId, replacedEquipmentId, interventionId, ...ids }) {
  const sourceId = equipmentId ?? replacedEquipmentId;
  return useStoreQuery({
    key: ["equipmentFormRows", sourceId, interventionId, ids.siteId, ids.systemId],
    tables: ["equipment", "interventions", "systems"],
    async read(store) {
      const source = await store.getRow("equipment", sourceId);
      if (sourceId && !source) return null;
      const parent =
        source ??
        (await store.getRow("systems", ids.systemId)) ??
        (await store.getRow("interventions", interventionId));
      return { source, siteId: parent?.site_id ?? ids.siteId ?? null };
    },
  });
}
