// The closing effects that a device shows until the server has applied a signing.
import pick from "lodash/pick";

import { buildPendingInvoice, isInvoiceDue } from "../domain/billing";
import { getEquipmentChanges, getFulfilledDeadlineChanges } from "../domain/closingEffects";
import { buildInsertPatch, buildUpdatePatch } from "../sync/patches";

async function buildInspectionPatches(store, inspections, signing) {
  const outcomeByEquipmentId = new Map(inspections.map((row) => [row.equipment_id, row.outcome]));
  const equipment = await store.getRows("equipment", [...outcomeByEquipmentId.keys()]);
  const deadlineIds = inspections.flatMap((row) => row.fulfilled_deadlines.map(({ id }) => id));
  const deadlines = await store.getRows("equipment_deadlines", deadlineIds);
  return [
    ...inspections.map(({ id, outcome }) =>
      buildUpdatePatch("inspections", id, { outcome, signed_at: signing.signedAt }),
    ),
    ...equipment.map((row) => {
      const outcome = outcomeByEquipmentId.get(row.id);
      return buildUpdatePatch(
        "equipment",
        row.id,
        getEquipmentChanges(row, { ...signing, outcome }),
      );
    }),
    ...deadlines.map((row) =>
      buildUpdatePatch("equipment_deadlines", row.id, getFulfilledDeadlineChanges(row, signing)),
    ),
  ];
}

function buildDefectPatches(report, defects) {
  const buildRaisePatch = (defect) =>
    buildInsertPatch("defects", {
      ...pick(defect, ["id", "equipment_id", "severity", "description"]),
      site_id: report.site_id,
      raised_by: report.signed_by,
      raised_at: report.signed_at,
      raised_intervention_id: report.intervention_id,
      resolved_intervention_id: null,
      resolved_at: null,
    });
  const buildResolvePatch = (defect) =>
    buildUpdatePatch("defects", defect.id, { resolved_at: report.signed_at });
  return [
    ...defects.filter(({ state }) => state === "new").map(buildRaisePatch),
    ...defects.filter(({ state }) => state === "repaired").map(buildResolvePatch),
  ];
}

export function buildClockStopPatches(timeEntries, stoppedAt) {
  return timeEntries
    .filter((timeEntry) => timeEntry.stopped_at === null)
    .map(({ id }) => buildUpdatePatch("time_entries", id, { stopped_at: stoppedAt }));
}

export async function buildClosingPatches(store, { report, content, billing }) {
  const signedAt = report.signed_at;
  const timeZone = content.organisation.time_zone;
  const invoices = isInvoiceDue(billing)
    ? [buildPendingInvoice({ report, billing, timeZone })]
    : [];
  return [
    buildUpdatePatch("interventions", report.intervention_id, {
      status: "closed",
      closed_at: signedAt,
    }),
    ...buildClockStopPatches(content.time_entries, signedAt),
    ...(await buildInspectionPatches(store, content.inspections, { signedAt, timeZone })),
    ...buildDefectPatches(report, content.defects),
    ...invoices.map((invoice) => buildInsertPatch("invoices", invoice)),
  ];
}
