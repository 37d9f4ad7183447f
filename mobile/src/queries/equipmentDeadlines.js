import { useStoreQuery } from "./storeQuery";

/** A result column for a query whose equipment table has the alias `e`; see `getEarliestDue`. */
export const FURTHER_DUE_COLUMN = `(
  SELECT min(next_due) FROM equipment_deadlines WHERE equipment_id = e.id
) AS further_due`;

/** Lists every unit of a site, retired ones included, each with `further_due`. */
export function listSiteEquipmentWithDeadlines(store, siteId) {
  return store.queryRows(
    `SELECT data, ${FURTHER_DUE_COLUMN} FROM equipment AS e
     WHERE site_id = ? ORDER BY system_id, sort_index, serial, id`,
    [siteId],
  );
}

/** Lists a unit's further deadlines by due date; those that are not due again come last. */
export function listEquipmentDeadlines(store, equipmentId) {
  return store.queryRows(
    "SELECT data FROM equipment_deadlines WHERE equipment_id = ? ORDER BY next_due NULLS LAST, id",
    [equipmentId],
  );
}

export function useEquipmentDeadlines(equipmentId) {
  return useStoreQuery({
    key: ["equipmentDeadlines", equipmentId],
    tables: ["equipment_deadlines"],
    read: (store) => listEquipmentDeadlines(store, equipmentId),
  });
}
