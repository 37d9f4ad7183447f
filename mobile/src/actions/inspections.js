import { deriveInspectionId } from "../domain/derivedIds";
import { CodedError } from "../domain/errors";
import { buildInspection } from "../domain/inspections";
import { getCurrentChecklistVersionIds } from "../queries/inspections";

/** @param {object} values any of `outcome`, `note`, `is_scanned` and `fulfilled_deadline_ids` */
export function updateInspection(store, inspectionId, values) {
  return store.enqueueUpdate("inspections", inspectionId, values);
}

export function removeInspection(store, inspectionId) {
  return store.enqueueDelete("inspections", inspectionId);
}

async function assertEquipmentAtSite(store, equipmentId, siteId) {
  const equipment = await store.getRow("equipment", equipmentId);
  if (equipment.site_id === siteId) return;
  const site = await store.getRow("sites", equipment.site_id);
  throw new CodedError(
    "equipment_of_other_site",
    `Equipment ${equipmentId} belongs to site ${equipment.site_id}, not to ${siteId}`,
    { site_name: site?.name ?? "" },
  );
}

/**
 * Resolves with the id of the equipment's inspection, which is added if the intervention lacks it.
 * Throws `equipment_of_other_site` for equipment that is not at the intervention's site.
 */
export async function openInspection(store, { interventionId, equipmentId, isScanned = false }) {
  const inspectionId = deriveInspectionId(interventionId, equipmentId);
  const inspection = await store.getRow("inspections", inspectionId);
  if (inspection) {
    if (isScanned && !inspection.is_scanned) {
      await updateInspection(store, inspectionId, { is_scanned: true });
    }
    return inspectionId;
  }

  const intervention = await store.getRow("interventions", interventionId);
  await assertEquipmentAtSite(store, equipmentId, intervention.site_id);
  const versionIds = await getCurrentChecklistVersionIds(store, [equipmentId]);
  const checklistVersionId = versionIds[equipmentId];
  await store.enqueueInsert(
    "inspections",
    buildInspection({ interventionId, equipmentId, checklistVersionId, isScanned }),
  );
  return inspectionId;
}
