import { UNIT_STATE_COLUMNS, UNIT_STATE_TABLES } from "./equipment";
import { listEquipmentByNearMatch, listRetiredEquipmentByCode } from "./equipmentCodes";
import { useStoreQuery } from "./storeQuery";

const MAX_SUGGESTION_COUNT = 3;

/** Returns the first of `units`, each with its `site_name` and what decides its state. */
function readSuggestions(store, units) {
  const equipmentIds = units.slice(0, MAX_SUGGESTION_COUNT).map(({ id }) => id);
  return store.queryRows(
    `SELECT e.data, s.name AS site_name, ${UNIT_STATE_COLUMNS}
     FROM json_each(?) AS ids
     CROSS JOIN equipment AS e ON e.id = ids.value
     LEFT JOIN sites AS s ON s.id = e.site_id`,
    [JSON.stringify(equipmentIds)],
  );
}

/** Returns what a code without an owner may refer to: `{ nearMatches, retiredUnits }`. */
export async function getCodeSuggestions(store, code) {
  const nearMatches = await listEquipmentByNearMatch(store, code);
  const retiredUnits = await listRetiredEquipmentByCode(store, code);
  return {
    nearMatches: await readSuggestions(store, nearMatches),
    retiredUnits: await readSuggestions(store, retiredUnits),
  };
}

export function useCodeSuggestions(code) {
  return useStoreQuery({
    key: ["codeSuggestions", code],
    tables: [...UNIT_STATE_TABLES, "sites"],
    read: (store) => getCodeSuggestions(store, code),
  });
}
