import { foldSearchText } from "../domain/searchText";

/**
 * Builds a WHERE condition that requires every word of searchText. Blank text matches all rows.
 * @param {string} column a `search_text` column, or a concatenation of several
 * @returns {{ sql: string, params: string[] }}
 */
export function buildSearchCondition(column, searchText) {
  const words = foldSearchText(searchText ?? "")
    .split(/\s+/)
    .filter(Boolean);
  const sql = words.map(() => `instr(${column}, ?) > 0`).join(" AND ");
  return { sql: sql || "1", params: words };
}
