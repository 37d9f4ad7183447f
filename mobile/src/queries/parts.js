import { buildSearchCondition } from "../database/search";
import { normalizeScanCode } from "../domain/scanCodes";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

/** Returns the part in service that has this code in any spelling, or null. */
export function findPartByCode(store, rawCode) {
  return store.queryRow("SELECT data FROM parts WHERE normalized_code = ?", [
    normalizeScanCode(rawCode),
  ]);
}

export function listParts(store, { searchText, isRetired = false, limit }) {
  const search = buildSearchCondition("search_text", searchText);
  return store.queryRows(
    `SELECT data FROM parts WHERE retired_on IS ${isRetired ? "NOT NULL" : "NULL"} AND ${search.sql}
     ORDER BY name, id LIMIT ?`,
    [...search.params, limit],
  );
}

export function useParts(filters, pageSize) {
  return usePagedStoreQuery({
    key: ["parts", filters],
    tables: ["parts"],
    pageSize,
    read: (store, limit) => listParts(store, { ...filters, limit }),
  });
}

/** An intervention's part lines, each with the catalogue's `stock`. */
export function usePartLines(interventionId) {
  return useStoreQuery({
    key: ["partLines", interventionId],
    tables: ["part_lines", "parts"],
    read: (store) =>
      store.queryRows(
        `SELECT l.data, p.stock FROM part_lines AS l LEFT JOIN parts AS p ON p.id = l.part_id
         WHERE l.intervention_id = ? ORDER BY l.created_at, l.id`,
        [interventionId],
      ),
  });
}
