import uniqBy from "lodash/uniqBy";

import { getCodeSuggestions } from "./codeSuggestions";
import { searchEquipment, UNIT_STATE_TABLES } from "./equipment";
import { listSites } from "./sites";
import { usePagedStoreQuery } from "./storeQuery";

function tagRows(kind, rows) {
  return rows.map((row) => ({ kind, row, id: row.id }));
}

/**
 * Lists `{ kind, id, row }` of the kinds "code", "site" and "equipment", in that order. A code
 * match comes from the code indexes, so it also finds other spellings and retired units.
 */
export async function searchRecords(store, { searchText, today, limit }) {
  if (!searchText.trim()) return [];
  const { nearMatches, retiredUnits } = await getCodeSuggestions(store, searchText);
  const sites = await listSites(store, { searchText, today, limit });
  const units = sites.length < limit ? await searchEquipment(store, { searchText, limit }) : [];
  const results = [
    ...tagRows("code", [...nearMatches, ...retiredUnits]),
    ...tagRows("site", sites),
    ...tagRows("equipment", units),
  ];
  return uniqBy(results, "id");
}

export function useSearchResults({ searchText, today }) {
  return usePagedStoreQuery({
    key: ["search", searchText, today],
    tables: [...UNIT_STATE_TABLES, "sites"],
    read: (store, limit) => searchRecords(store, { searchText, today, limit }),
  });
}
