import { randomUUID } from "node:crypto";

import { insertRow, pushEntries } from "../../dev/testing/entries";
import { deriveInspectionId } from "../../mobile/src/domain/derivedIds";

const DAY_MS = 86_400_000;

export const PRESSURE_ITEM = {
  key: "pressure",
  label: "Pressure",
  type: "number",
  required: true,
  unit: "bar",
  min: 12,
  max: 16,
};

export function getPastTimestamp(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** The bytes are never uploaded, so the hash is arbitrary. */
function buildFileMetadata(fields) {
  return { id: randomUUID(), size_bytes: 1, sha256: "0".repeat(64), ...fields };
}

/** Records a signed visit to one unit whose only required item is PRESSURE_ITEM. */
export async function recordPressureCheck(member, { equipment, template, pressure, daysAgo }) {
  const timestamp = getPastTimestamp(daysAgo);
  const intervention = await insertRow(member, "interventions", {
    site_id: equipment.site_id,
    started_at: timestamp,
    equipment_ids: [equipment.id],
  });
  const hasPassed = pressure >= PRESSURE_ITEM.min;
  const note = hasPassed ? null : "Lost pressure";
  const answer = { id: randomUUID(), item_key: PRESSURE_ITEM.key, value: pressure, note };
  const inspection = {
    id: deriveInspectionId(intervention.id, equipment.id),
    equipment_id: equipment.id,
    equipment,
    checklist_version_id: template.current_version_id,
    outcome: hasPassed ? "passed" : "failed",
    failure_description: note,
    answers: [answer],
  };
  await pushEntries(member, [
    {
      table: "checklist_answers",
      row_id: answer.id,
      payload: {
        ...answer,
        inspection_id: inspection.id,
        checklist_version_id: template.current_version_id,
        answered_at: timestamp,
      },
    },
    {
      table: "reports",
      payload: {
        intervention_id: intervention.id,
        signer_name: "Robin Example",
        signed_at: timestamp,
        content: {
          organisation: { name: "Northlight Fire Services", time_zone: "UTC" },
          site: { name: "Harbour Hotel" },
          prepared_at: timestamp,
          inspections: [inspection],
        },
        signature: buildFileMetadata({
          kind: "photo",
          file_name: "signature.svg",
          mime_type: "image/svg+xml",
        }),
        pdf: buildFileMetadata({
          kind: "document",
          file_name: "report.pdf",
          mime_type: "application/pdf",
        }),
      },
    },
  ]);
}
