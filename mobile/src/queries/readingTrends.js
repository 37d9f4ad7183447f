import { buildReadingTrends } from "../domain/readingTrends";
import { useStoreQuery } from "./storeQuery";

const MAX_INSPECTION_COUNT = 12;

/** Returns the trends of a unit's latest signed inspections that are on the device. */
async function listReadingTrends(store, equipmentId) {
  const inspections = await store.queryRows(
    `SELECT n.signed_at, v.data -> 'items' AS items_data,
       (SELECT json_group_array(json(data)) FROM checklist_answers WHERE inspection_id = n.id)
         AS answers_data
     FROM inspections AS n JOIN checklist_versions AS v ON v.id = n.checklist_version_id
     WHERE n.equipment_id = ? AND n.signed_at IS NOT NULL AND n.outcome IN ('passed', 'failed')
     ORDER BY n.signed_at DESC LIMIT ?`,
    [equipmentId, MAX_INSPECTION_COUNT],
  );
  return buildReadingTrends(inspections.reverse());
}

export function useReadingTrends(equipmentId) {
  return useStoreQuery({
    key: ["readingTrends", equipmentId],
    tables: ["inspections", "checklist_answers", "checklist_versions"],
    read: (store) => listReadingTrends(store, equipmentId),
  });
}
