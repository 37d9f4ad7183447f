import { buildNearMatchKey, normalizeScanCode, SCAN_CODE_FIELDS } from "../domain/scanCodes";

function listEquipmentByKey(store, columnPrefix, key) {
  const conditions = SCAN_CODE_FIELDS.map((field) => `${columnPrefix}_${field} = ?`);
  return store.queryRows(
    `SELECT data FROM equipment WHERE ${conditions.join(" OR ")}`,
    conditions.map(() => key || null),
  );
}

/** Returns the equipment in service that owns rawCode in any code field, or null. */
export async function findEquipmentByCode(store, rawCode) {
  const [equipment] = await listEquipmentByKey(store, "normalized", normalizeScanCode(rawCode));
  return equipment ?? null;
}

/** Returns the equipment in service with a code that has the same near-match key as rawCode. */
export function listEquipmentByNearMatch(store, rawCode) {
  return listEquipmentByKey(store, "near", buildNearMatchKey(rawCode));
}

/** Returns the retired equipment that held rawCode. Retiring frees a code, so there can be several. */
export function listRetiredEquipmentByCode(store, rawCode) {
  return listEquipmentByKey(store, "retired", normalizeScanCode(rawCode));
}
