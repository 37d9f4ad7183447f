import { isSyncedTable } from "../database/tables";
import { useStoreQuery } from "./storeQuery";

const DETAIL_TABLES = ["sites", "equipment", "interventions", "inspections"];

/** Also finds a row that exists only in the patches of a refused entry. */
async function findRow(store, table, rowId) {
  if (!rowId) {
    return null;
  }
  const row = await store.getRow(table, rowId);
  return (
    row ??
    store.queryRow(
      `SELECT field_values AS data FROM patches
       WHERE row_id = ? AND table_name = ? AND op = 'insert' LIMIT 1`,
      [rowId, table],
    )
  );
}

/**
 * Reads the rows that give an entry its meaning. Any of them may be null.
 * @param {{table: string, rowId: string, payload: object}} entry
 */
async function readEntryDetails(store, { table, rowId, payload }) {
  const storedRow = isSyncedTable(table) ? await findRow(store, table, rowId) : null;
  const row = { ...storedRow, ...payload, id: rowId };
  const findRelatedRow = async (relatedTable, relatedId) => {
    const ownerId = row.owner_table === relatedTable ? row.owner_id : null;
    return table === relatedTable ? row : findRow(store, relatedTable, relatedId ?? ownerId);
  };

  const inspection = await findRelatedRow("inspections", row.inspection_id);
  const interventionId = row.intervention_id ?? inspection?.intervention_id;
  const intervention = await findRelatedRow("interventions", interventionId);
  const equipment = await findRelatedRow("equipment", row.equipment_id ?? inspection?.equipment_id);
  const plan = await findRelatedRow("floor_plans", row.plan_id);
  const siteId = row.site_id ?? intervention?.site_id ?? equipment?.site_id ?? plan?.site_id;
  const versionId = row.checklist_version_id ?? inspection?.checklist_version_id;
  const version = await findRelatedRow("checklist_versions", versionId);
  const attachmentIds = await store.queryValues(
    `SELECT attachment_id FROM uploads WHERE mime_type = 'image/jpeg' AND entry_position IN (
       SELECT position FROM outbox WHERE row_id = ? AND table_name = ?
     )`,
    [rowId, table],
  );
  return {
    row,
    equipment,
    site: await findRelatedRow("sites", siteId),
    checklistItems: version?.items ?? [],
    photoIds: [...new Set(attachmentIds)],
  };
}

export function useEntryDetails(entry) {
  return useStoreQuery({
    key: ["entryDetails", entry.id],
    tables: DETAIL_TABLES,
    read: (store) => readEntryDetails(store, entry),
  });
}
