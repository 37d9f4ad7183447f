import { randomUUID } from "node:crypto";

import { deriveInspectionId } from "../../mobile/src/domain/derivedIds";
import { insertRow } from "../../dev/testing/entries";

const CHECKLIST_ITEMS = [
  { key: "seal", label: "Seal intact", type: "bool", required: true },
  { key: "pressure", label: "Pressure", type: "number", required: true, unit: "bar" },
];

/** Creates a site with one extinguisher, and an intervention on it that technician has started. */
export async function seedStartedIntervention({ admin, technician, siteName = "Harbour Hotel" }) {
  const template = await insertRow(admin, "checklist_templates", {
    name: "Extinguisher",
    items: CHECKLIST_ITEMS,
  });
  const site = await insertRow(admin, "sites", { name: siteName });
  const system = await insertRow(admin, "systems", { site_id: site.id, name: "Extinguishers" });
  const equipment = await insertRow(admin, "equipment", {
    system_id: system.id,
    type: "Powder 6 kg",
    qr_code: `EQ-${randomUUID().slice(0, 4).toUpperCase()}`,
    interval_days: 180,
    checklist_template_id: template.id,
  });
  const intervention = await insertRow(technician, "interventions", {
    site_id: site.id,
    equipment_ids: [equipment.id],
  });
  return { site, intervention, inspectionId: deriveInspectionId(intervention.id, equipment.id) };
}
