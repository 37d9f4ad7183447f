import { LABELS_PER_PDF } from "../domain/labels";
import { useStoreQuery } from "./storeQuery";

const SOURCE_SQL = "FROM sites AS s CROSS JOIN equipment AS e ON e.site_id = s.id";

/** @param {{ siteId?: string | null, equipmentIds: string[] }} scope no ids means all units */
function buildScopeCondition({ siteId, equipmentIds }) {
  const conditions = [
    { sql: "e.retired_on IS NULL", params: [] },
    siteId && { sql: "s.id = ?", params: [siteId] },
    equipmentIds.length > 0 && {
      sql: "e.id IN (SELECT value FROM json_each(?))",
      params: [JSON.stringify(equipmentIds)],
    },
  ].filter(Boolean);
  return {
    sql: conditions.map(({ sql }) => sql).join(" AND "),
    params: conditions.flatMap(({ params }) => params),
  };
}

/** Lists the units of one PDF, by site and in walk order, each with its `site_name`. */
export function listLabelUnits(store, { scope, pdfIndex }) {
  const condition = buildScopeCondition(scope);
  return store.queryRows(
    `SELECT e.id, e.type, e.serial, e.location, e.data ->> 'qr_code' AS qr_code, s.name AS site_name
     ${SOURCE_SQL} WHERE ${condition.sql}
     ORDER BY s.name, s.id, e.system_id, e.sort_index, e.id LIMIT ? OFFSET ?`,
    [...condition.params, LABELS_PER_PDF, pdfIndex * LABELS_PER_PDF],
  );
}

/** `data` is `{ units, totalCount }`: the units of one PDF, and the number in the whole scope. */
export function useLabelUnits({ scope, pdfIndex }) {
  const condition = buildScopeCondition(scope);
  return useStoreQuery({
    key: ["labelUnits", scope, pdfIndex],
    tables: ["equipment", "sites"],
    keepsPreviousData: true,
    read: async (store) => ({
      units: await listLabelUnits(store, { scope, pdfIndex }),
      totalCount: await store.queryValue(
        `SELECT count(*) ${SOURCE_SQL} WHERE ${condition.sql}`,
        condition.params,
      ),
    }),
  });
}
