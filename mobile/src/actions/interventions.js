import { deriveInterventionId } from "../domain/derivedIds";
import { buildInspection } from "../domain/inspections";
import { getStopCoverage } from "../domain/stops";
import { listSiteEquipmentWithDeadlines } from "../queries/equipmentDeadlines";
import { getCurrentChecklistVersionIds } from "../queries/inspections";
import { listTimeEntries } from "../queries/timeEntries";
import { buildInsertPatch, buildUpdatePatch } from "../sync/patches";
import { buildClockStopPatches } from "./closingPatches";

async function enqueueStart(store, { fields, equipmentIds, defectIds = [], patches = [] }) {
  const startedAt = store.clock.getTimestamp();
  const checklistVersionIds = await getCurrentChecklistVersionIds(store, equipmentIds);
  const { id, ...sentFields } = { ...fields, started_at: startedAt };
  const intervention = {
    id,
    round_stop_id: null,
    follow_up_of_id: null,
    is_billable: true,
    ...sentFields,
    status: "in_progress",
    closed_at: null,
    notes: "",
    version: 0,
    created_by: store.userId,
    creator_ids: [store.userId],
    created_at: startedAt,
  };
  const inspections = equipmentIds.map((equipmentId) =>
    buildInspection({
      interventionId: id,
      equipmentId,
      checklistVersionId: checklistVersionIds[equipmentId],
    }),
  );

  await store.enqueue({
    table: "interventions",
    rowId: id,
    op: "insert",
    payload: {
      ...sentFields,
      equipment_ids: equipmentIds,
      checklist_version_ids: checklistVersionIds,
      defect_ids: defectIds,
    },
    patches: [
      buildInsertPatch("interventions", intervention),
      ...inspections.map((inspection) => buildInsertPatch("inspections", inspection)),
      ...defectIds.map((defectId) =>
        buildUpdatePatch("defects", defectId, { resolved_intervention_id: id }),
      ),
      ...patches,
    ],
  });
  return id;
}

/** Creates or opens the intervention of a stop, and resolves with its id. */
export async function startStop(store, { stop, round }) {
  const id = deriveInterventionId(stop.id, stop.cancellation_count);
  const intervention = await store.getRow("interventions", id);
  if (intervention?.status === "open") {
    await setInterventionStatus(store, { interventionId: id, status: "in_progress" });
  }
  if (intervention) return id;

  const siteEquipment = await listSiteEquipmentWithDeadlines(store, stop.site_id);
  const { equipment } = getStopCoverage({ stop, roundDate: round.date, siteEquipment });
  return enqueueStart(store, {
    fields: { id, site_id: stop.site_id, round_stop_id: stop.id },
    equipmentIds: equipment.map((row) => row.id),
    patches: [buildUpdatePatch("round_stops", stop.id, { intervention_id: id, skip_reason: null })],
  });
}

/** Starts an intervention outside a round, and resolves with its id. */
export function createIntervention(
  store,
  { siteId, equipmentIds = [], defectIds, followUpOfId = null, isBillable = true },
) {
  const fields = {
    id: store.createId(),
    site_id: siteId,
    follow_up_of_id: followUpOfId,
    is_billable: isBillable,
  };
  return enqueueStart(store, { fields, equipmentIds, defectIds });
}

/** @param {{ interventionId: string, status: "in_progress" | "awaiting_signature" }} input */
export async function setInterventionStatus(store, { interventionId, status }) {
  const intervention = await store.getRow("interventions", interventionId);
  if (intervention.status === status) return;
  const startValues = intervention.started_at ? {} : { started_at: store.clock.getTimestamp() };
  await store.enqueueUpdate("interventions", interventionId, { status, ...startValues });
}

export function setInterventionBillable(store, { interventionId, isBillable }) {
  return store.enqueueUpdate("interventions", interventionId, { is_billable: isBillable });
}

/** The clocks stop, and the defects that were marked as repaired are open again. */
async function buildAbandonedWorkPatches(store, interventionId, cancelledAt) {
  const timeEntries = await listTimeEntries(store, interventionId);
  const defectIds = await store.queryValues(
    "SELECT id FROM defects WHERE resolved_intervention_id = ?",
    [interventionId],
  );
  return [
    ...buildClockStopPatches(timeEntries, cancelledAt),
    ...defectIds.map((id) => buildUpdatePatch("defects", id, { resolved_intervention_id: null })),
  ];
}

/** Cancelling frees the stop, whose next start derives a new intervention id. */
export async function cancelIntervention(store, intervention) {
  const stop = await store.getRow("round_stops", intervention.round_stop_id);
  const closedAt = store.clock.getTimestamp();
  const patches = await buildAbandonedWorkPatches(store, intervention.id, closedAt);
  if (stop) {
    const stopValues = { intervention_id: null, cancellation_count: stop.cancellation_count + 1 };
    patches.push(buildUpdatePatch("round_stops", stop.id, stopValues));
  }
  await store.enqueueUpdate(
    "interventions",
    intervention.id,
    { status: "cancelled" },
    { localValues: { closed_at: closedAt }, patches },
  );
}
