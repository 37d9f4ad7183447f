import { listEquipmentByNearMatch, listRetiredEquipmentByCode } from "./equipmentCodes";
import { useStoreQuery } from "./storeQuery";

const MAX_SUGGESTION_COUNT = 3;

async function addSiteNames(store, units) {
  const sites = await store.getRows(
    "sites",
    units.map((unit) => unit.site_id),
  );
  return units.map((unit) => ({
    ...unit,
    site_name: sites.find((site) => site.id === unit.site_id)?.name,
  }));
}

/** Returns what a code without an owner may refer to: `{ nearMatches, retiredUnits }`. */
export async function getCodeSuggestions(store, code) {
  const nearMatches = await listEquipmentByNearMatch(store, code);
  const retiredUnits = await listRetiredEquipmentByCode(store, code);
  return {
    nearMatches: await addSiteNames(store, nearMatches.slice(0, MAX_SUGGESTION_COUNT)),
    retiredUnits: await addSiteNames(store, retiredUnits.slice(0, MAX_SUGGESTION_COUNT)),
  };
}

export function useCodeSuggestions(code) {
  return useStoreQuery({
    key: ["codeSuggestions", code],
    tables: ["equipment", "sites"],
    read: (store) => getCodeSuggestions(store, code),
  });
}
