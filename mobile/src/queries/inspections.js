import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import uniq from "lodash/uniq";

import { compareAnswers, getCurrentAnswers } from "../domain/checklists";
import { compareUnits, summarizeInspection } from "../domain/inspections";
import { UNIT_STATE_COLUMNS, UNIT_STATE_TABLES } from "./equipment";
import { useStoreQuery } from "./storeQuery";

const UNIT_TABLES = [
  "inspections",
  "equipment",
  "systems",
  "checklist_versions",
  "checklist_answers",
];

/** Maps the id of each equipment that has a template to that template's current version id. */
export async function getCurrentChecklistVersionIds(store, equipmentIds) {
  const rows = await store.queryRows(
    `SELECT e.id, t.current_version_id FROM json_each(?) AS ids
     CROSS JOIN equipment AS e ON e.id = ids.value
     JOIN checklist_templates AS t ON t.id = e.checklist_template_id`,
    [JSON.stringify(equipmentIds)],
  );
  return Object.fromEntries(rows.map((row) => [row.id, row.current_version_id]));
}

export function listAnswers(store, inspectionId) {
  return store.queryRows("SELECT data FROM checklist_answers WHERE inspection_id = ?", [
    inspectionId,
  ]);
}

/** Lists an intervention's inspections in walk order, each with its equipment and summary. */
export async function listUnits(store, interventionId) {
  const rows = await store.queryRows(
    `SELECT i.data AS inspection_data, e.data AS equipment_data, e.search_text, s.name AS system_name,
       EXISTS (SELECT 1 FROM defects WHERE equipment_id = e.id AND resolved_at IS NULL
         AND resolved_intervention_id IS NOT i.intervention_id) AS has_unrepaired_defect,
       (SELECT data FROM equipment_deadlines WHERE equipment_id = e.id AND next_due IS NOT NULL
          AND id NOT IN (SELECT value FROM json_each(i.data, '$.fulfilled_deadline_ids'))
        ORDER BY next_due) AS deadline_data
     FROM inspections AS i JOIN equipment AS e ON e.id = i.equipment_id
     LEFT JOIN systems AS s ON s.id = e.system_id WHERE i.intervention_id = ?`,
    [interventionId],
  );
  const versionIds = uniq(rows.map(({ inspection }) => inspection.checklist_version_id));
  const versionsById = keyBy(await store.getRows("checklist_versions", versionIds), "id");
  const answersByInspectionId = groupBy(
    await store.queryRows("SELECT data FROM checklist_answers WHERE intervention_id = ?", [
      interventionId,
    ]),
    "inspection_id",
  );

  const units = rows.map(({ inspection, equipment, search_text, system_name, ...row }) => ({
    id: inspection.id,
    equipment,
    searchText: search_text,
    systemName: system_name ?? "",
    hasUnrepairedDefect: Boolean(row.has_unrepaired_defect),
    unfulfilledDeadline: row.deadline,
    ...summarizeInspection({
      inspection,
      equipment,
      items: versionsById[inspection.checklist_version_id]?.items ?? [],
      answers: answersByInspectionId[inspection.id] ?? [],
    }),
  }));
  return units.sort(compareUnits);
}

export function useUnits(interventionId, queryOptions) {
  return useStoreQuery({
    key: ["units", interventionId],
    tables: [...UNIT_TABLES, "defects", "equipment_deadlines"],
    read: (store) => listUnits(store, interventionId),
    ...queryOptions,
  });
}

/** Returns the current answers of the equipment's latest visit that was signed before this one. */
async function getPreviousAnswers(store, inspection) {
  const previousInspectionId = await store.queryValue(
    `SELECT id FROM inspections
     WHERE equipment_id = ? AND outcome IN ('passed', 'failed') AND signed_at < coalesce(?, '9999')
     ORDER BY signed_at DESC LIMIT 1`,
    [inspection.equipment_id, inspection.signed_at ?? null],
  );
  return getCurrentAnswers(await listAnswers(store, previousInspectionId));
}

/** Returns one inspection with a row per item, or null. Each row's `answers` end with the current. */
export async function getChecklist(store, inspectionId) {
  const checklist = await store.queryRow(
    `SELECT i.data AS inspection_data, e.data AS equipment_data, v.data AS version_data
     FROM inspections AS i JOIN equipment AS e ON e.id = i.equipment_id
     LEFT JOIN checklist_versions AS v ON v.id = i.checklist_version_id
     WHERE i.id = ? AND (i.checklist_version_id IS NULL OR v.id IS NOT NULL)`,
    [inspectionId],
  );
  if (!checklist) return null;

  const { inspection, equipment, version } = checklist;
  const items = version?.items ?? [];
  const answers = (await listAnswers(store, inspectionId)).sort(compareAnswers);
  const previousAnswers = await getPreviousAnswers(store, inspection);
  return {
    inspection,
    equipment,
    isUntouched: answers.length === 0 && !inspection.outcome,
    ...summarizeInspection({ inspection, equipment, items, answers }),
    itemRows: items.map((item) => ({
      item,
      answers: answers.filter((answer) => answer.item_key === item.key),
      previousValue: previousAnswers.get(item.key)?.value ?? null,
    })),
  };
}

export function useChecklist(inspectionId) {
  return useStoreQuery({
    key: ["checklist", inspectionId],
    tables: UNIT_TABLES,
    read: (store) => getChecklist(store, inspectionId),
  });
}

/** The equipment in service at a site, for choosing what an intervention covers. */
export function useInspectableEquipment(siteId) {
  return useStoreQuery({
    key: ["inspectableEquipment", siteId],
    tables: UNIT_STATE_TABLES,
    read: (store) =>
      store.queryRows(
        `SELECT data, ${UNIT_STATE_COLUMNS} FROM equipment AS e
         WHERE site_id = ? AND retired_on IS NULL ORDER BY sort_index, id`,
        [siteId ?? null],
      ),
  });
}
