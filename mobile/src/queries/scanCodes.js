import { buildNearMatchKey, normalizeScanCode, SCAN_CODE_FIELDS } from "../domain/scanCodes";

const MAX_NEAR_MATCH_COUNT = 5;

function listEquipmentByKey(store, { columnPrefix, key, limit }) {
  const conditions = SCAN_CODE_FIELDS.map((field) => `e.${columnPrefix}_${field} = ?`);
  return store.queryRows(
    `SELECT e.data, s.name AS site_name FROM equipment AS e
     LEFT JOIN sites AS s ON s.id = e.site_id
     WHERE ${conditions.join(" OR ")} LIMIT ?`,
    [...SCAN_CODE_FIELDS.map(() => key), limit],
  );
}

/** Returns the equipment in service that owns `code`, with its `site_name`, or null. */
export async function findEquipmentByCode(store, code) {
  const key = normalizeScanCode(code);
  const [owner] = await listEquipmentByKey(store, { columnPrefix: "normalized", key, limit: 1 });
  return owner ?? null;
}

/** Returns equipment in service whose code resembles `code`, each with its `site_name`. */
export function listNearMatches(store, code) {
  const key = buildNearMatchKey(code);
  return listEquipmentByKey(store, { columnPrefix: "near", key, limit: MAX_NEAR_MATCH_COUNT });
}
