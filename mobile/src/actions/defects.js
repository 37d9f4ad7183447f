import isEmpty from "lodash/isEmpty";

import { pickChangedValues, trimValues } from "../domain/rowChanges";

function buildPhotoAttachment(photo, defectId) {
  return { ...photo, owner_table: "defects", owner_id: defectId, intervention_id: null };
}

/**
 * Raises a defect, with its photos, as one entry, and resolves with its id.
 * @param {object[]} [input.photoSources] arguments of `store.prepareAttachment`
 */
export async function raiseDefect(
  store,
  { equipment, severity, description, photoSources = [], interventionId = null },
) {
  const id = store.createId();
  const photos = await Promise.all(photoSources.map((source) => store.prepareAttachment(source)));
  const defect = {
    id,
    equipment_id: equipment.id,
    severity,
    description: description.trim(),
    raised_at: store.clock.getTimestamp(),
    raised_intervention_id: interventionId,
  };
  const localValues = {
    site_id: equipment.site_id,
    raised_by: store.userId,
    resolved_intervention_id: null,
    resolved_at: null,
  };
  const attachments = photos.map((photo) => buildPhotoAttachment(photo, id));
  await store.enqueueInsert("defects", { ...defect, photos }, { localValues, attachments });
  return id;
}

export async function addDefectPhoto(store, { defectId, source }) {
  const photo = await store.prepareAttachment(source);
  await store.enqueueAttachment(buildPhotoAttachment(photo, defectId));
}

/** Signing the intervention then resolves the defect. A null `interventionId` unmarks it. */
export function setDefectRepair(store, { defectId, interventionId }) {
  return store.enqueueUpdate("defects", defectId, { resolved_intervention_id: interventionId });
}

/** @param {{ severity: string, description: string }} input.values */
export async function correctDefect(store, { defect, values }) {
  const changes = pickChangedValues(defect, trimValues(values));
  if (!isEmpty(changes)) await store.enqueueUpdate("defects", defect.id, changes);
}

export function dismissDefect(store, { defectId, reason }) {
  const localValues = {
    resolved_at: store.clock.getTimestamp(),
    resolved_intervention_id: null,
    dismissed_by: store.userId,
  };
  const values = { dismissal_reason: reason.trim() };
  return store.enqueueUpdate("defects", defectId, values, { localValues });
}

export function reopenDefect(store, defectId) {
  const localValues = { resolved_at: null, dismissed_by: null };
  return store.enqueueUpdate("defects", defectId, { dismissal_reason: null }, { localValues });
}
