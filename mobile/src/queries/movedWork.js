import { classifyRefusedEntries, listInspectionIds } from "../domain/movedWork";
import { getClosingReport } from "./interventions";
import { useStoreQuery } from "./storeQuery";

async function addPatches(store, entry) {
  const patches = await store.queryRows(
    `SELECT table_name AS "table", row_id AS rowId, op, field_values AS values_data
     FROM patches WHERE entry_position = ? ORDER BY patch_index`,
    [entry.position],
  );
  return { ...entry, patches };
}

/**
 * Sorts refused entries as `classifyRefusedEntries` does, and adds the `inspections` that the moved
 * ones refer to and the `equipmentIds` that the follow-up must start with.
 */
export async function getMovedWork(store, { originalId, entryIds }) {
  const refusedEntries = (await store.getEntries(entryIds)).filter(
    ({ status, isApplied }) => status !== "pending" && !isApplied,
  );
  const entries = await Promise.all(refusedEntries.map((entry) => addPatches(store, entry)));
  const report = await getClosingReport(store, originalId);
  const groups = classifyRefusedEntries(entries, report?.content);

  const refusedInspections = entries
    .flatMap(({ patches }) => patches)
    .filter(({ table, op }) => table === "inspections" && op === "insert")
    .map(({ values }) => values);
  const storedInspections = await store.getRows("inspections", listInspectionIds(groups.moved));
  return {
    ...groups,
    inspections: [...storedInspections, ...refusedInspections],
    equipmentIds: storedInspections.map((inspection) => inspection.equipment_id),
  };
}

export function useMovedWork(originalId, entryIds = []) {
  return useStoreQuery({
    key: ["movedWork", originalId, entryIds],
    tables: ["outbox", "report_contents", "inspections"],
    read: (store) => getMovedWork(store, { originalId, entryIds }),
  });
}
