import { randomUUID } from "node:crypto";

import { insertRow, pushEntries } from "../../dev/testing/entries";
import { deriveInspectionId } from "../../mobile/src/domain/derivedIds";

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

export function changeRole(admin, member, role) {
  return pushEntries(admin, [
    { table: "users", op: "update", row_id: member.id, payload: { role } },
  ]);
}

/** Saves a new site from the Sites tab, and returns to that tab. */
export async function addSite(page, t, fields) {
  const pressButton = (name) => page.getByRole("button", { name, exact: true }).first().click();
  await pressButton(t("sites.add"));
  for (const [field, text] of Object.entries(fields)) {
    await page.getByRole("textbox", { name: t(`sites.fields.${field}`), exact: true }).fill(text);
  }
  await pressButton(t("common.save"));
  await page.getByRole("heading", { name: fields.name }).waitFor();
  await pressButton(t("common.back"));
}
