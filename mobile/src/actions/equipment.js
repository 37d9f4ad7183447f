import isEmpty from "lodash/isEmpty";
import pick from "lodash/pick";

import { calculateNextDue } from "../domain/dates";
import { buildDefaultDeadlines } from "../domain/equipment";
import { buildInspection } from "../domain/inspections";
import { pickChangedValues, trimValues } from "../domain/rowChanges";
import { SCAN_CODE_FIELDS } from "../domain/scanCodes";
import { getToday } from "../queries/today";
import { buildDeletePatch, buildInsertPatch, buildUpdatePatch } from "../sync/patches";
import { assertCodesAreFree } from "./scanCodes";

const EMPTY_MARKER = { plan_id: null, plan_x: null, plan_y: null };
const EMPTY_CODES = { qr_code: null, barcode: null, nfc_uid: null };

async function getNextSortIndex(store, systemId) {
  const lastSortIndex = await store.queryValue(
    "SELECT max(sort_index) FROM equipment WHERE system_id = ?",
    [systemId],
  );
  return (lastSortIndex ?? 0) + 1;
}

async function buildOpenDefectPatches(store, equipmentId, values) {
  const defectIds = await store.queryValues(
    "SELECT id FROM defects WHERE equipment_id = ? AND resolved_at IS NULL",
    [equipmentId],
  );
  return defectIds.map((defectId) => buildUpdatePatch("defects", defectId, values));
}

async function buildReplacementPatches(store, { replacedId, equipment, interventionId }) {
  const resolution = {
    resolved_at: store.clock.getTimestamp(),
    resolved_intervention_id: interventionId ?? null,
  };
  return [
    buildUpdatePatch("equipment", replacedId, {
      ...EMPTY_CODES,
      ...EMPTY_MARKER,
      retired_on: equipment.created_on,
      replaced_by_id: equipment.id,
    }),
    ...(await buildOpenDefectPatches(store, replacedId, resolution)),
  ];
}

/**
 * Creates equipment and returns its id. With `replacedEquipment` it takes over that unit's codes
 * and plan marker and retires it. With `interventionId` it joins that intervention.
 */
export async function createEquipment(store, { values, replacedEquipment, interventionId }) {
  const row = {
    ...pick(replacedEquipment, [...SCAN_CODE_FIELDS, "sort_index"]),
    ...trimValues(values),
    id: store.createId(),
    created_on: await getToday(store),
  };
  await assertCodesAreFree(store, row, replacedEquipment?.id);
  row.sort_index ??= await getNextSortIndex(store, row.system_id);

  const { site_id } = await store.getRow("systems", row.system_id);
  const template = await store.getRow("checklist_templates", row.checklist_template_id);
  const markerSource = replacedEquipment?.site_id === site_id ? replacedEquipment : EMPTY_MARKER;
  const equipment = {
    ...row,
    ...pick(markerSource, Object.keys(EMPTY_MARKER)),
    site_id,
    next_due: calculateNextDue(row),
    last_outcome: null,
    retired_on: null,
  };

  const patches = buildDefaultDeadlines(equipment, template).map((deadline) =>
    buildInsertPatch("equipment_deadlines", deadline),
  );
  if (replacedEquipment) {
    const replacement = { replacedId: replacedEquipment.id, equipment, interventionId };
    patches.push(...(await buildReplacementPatches(store, replacement)));
  }
  if (interventionId) {
    const checklistVersionId = template?.current_version_id;
    const inspection = buildInspection({ interventionId, equipmentId: row.id, checklistVersionId });
    patches.push(buildInsertPatch("inspections", inspection));
  }

  await store.enqueueInsert(
    "equipment",
    { ...row, replaced_equipment_id: replacedEquipment?.id, intervention_id: interventionId },
    { localValues: equipment, patches },
  );
  return row.id;
}

/** Sends the `values` that differ from `equipment`, the row as it was when editing began. */
export async function updateEquipment(store, { equipment, values }) {
  const changes = pickChangedValues(equipment, trimValues(values));
  if (isEmpty(changes)) return;
  await assertCodesAreFree(store, changes, equipment.id);

  const localValues = {};
  const patches = [];
  if ("interval_days" in changes || "last_done" in changes) {
    localValues.next_due = calculateNextDue({ ...equipment, ...changes });
  }
  const system = await store.getRow("systems", changes.system_id);
  if (system && system.site_id !== equipment.site_id) {
    Object.assign(localValues, EMPTY_MARKER, { site_id: system.site_id });
    patches.push(
      ...(await buildOpenDefectPatches(store, equipment.id, { site_id: system.site_id })),
    );
  }
  await store.enqueueUpdate("equipment", equipment.id, changes, { localValues, patches });
}

export async function retireEquipment(store, equipment) {
  return store.enqueueUpdate("equipment", equipment.id, { retired_on: await getToday(store) });
}

/** Retiring frees a unit's codes, so they may have a new owner by now. */
export async function restoreEquipment(store, equipment) {
  await assertCodesAreFree(store, equipment, equipment.id);
  return store.enqueueUpdate("equipment", equipment.id, { retired_on: null });
}

export async function deleteEquipment(store, equipment) {
  const deadlineIds = await store.queryValues(
    "SELECT id FROM equipment_deadlines WHERE equipment_id = ?",
    [equipment.id],
  );
  const patches = deadlineIds.map((id) => buildDeletePatch("equipment_deadlines", id));
  return store.enqueueDelete("equipment", equipment.id, { patches });
}
