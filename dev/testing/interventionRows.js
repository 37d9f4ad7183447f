// Synced rows of one intervention in progress, for tests of its actions and screens.
import { deriveInspectionId } from "../../mobile/src/domain/derivedIds";
import { buildInspection } from "../../mobile/src/domain/inspections";
import { TEST_TIME, TEST_USER } from "./testStore";

export const INTERVENTION_ID = "visit";
export const INSPECTION_ID = deriveInspectionId(INTERVENTION_ID, "powder");

const ITEMS = [
  { key: "seal", label: "Seal intact", type: "bool", required: true },
  { key: "leak", label: "Leaks", type: "bool", required: true, expected_value: false },
  { key: "pressure", label: "Pressure", type: "number", unit: "bar", min: 12, max: 16 },
  { key: "label", label: "Photo of the label", type: "photo" },
];

export function buildEquipment(id, fields) {
  return {
    id,
    site_id: "hotel",
    system_id: "extinguishers",
    type: "Powder 6 kg",
    sort_index: 0,
    next_due: "2027-01-20",
    checklist_template_id: "template",
    retired_on: null,
    ...fields,
  };
}

export function buildIntervention(fields) {
  return {
    id: INTERVENTION_ID,
    site_id: "hotel",
    round_stop_id: null,
    status: "in_progress",
    started_at: TEST_TIME,
    closed_at: null,
    notes: "",
    version: 0,
    is_billable: true,
    creator_ids: [TEST_USER.id],
    ...fields,
  };
}

export function buildAnswer(itemKey, value, fields) {
  return {
    id: `${itemKey}-answer`,
    intervention_id: INTERVENTION_ID,
    inspection_id: INSPECTION_ID,
    item_key: itemKey,
    value,
    note: null,
    is_not_applicable: false,
    author_id: TEST_USER.id,
    answered_at: "2027-01-11T08:00:00.000Z",
    ...fields,
  };
}

/** The intervention covers "powder" and "foam". `rows` adds or replaces tables. */
export function buildInterventionRows(rows) {
  return {
    sites: [{ id: "hotel", name: "Harbour Hotel" }],
    systems: [{ id: "extinguishers", site_id: "hotel", name: "Extinguishers" }],
    checklist_templates: [{ id: "template", current_version_id: "version" }],
    checklist_versions: [{ id: "version", template_id: "template", items: ITEMS }],
    equipment: [
      buildEquipment("powder"),
      buildEquipment("foam", { type: "Foam 9 l", location: "Café", sort_index: 1 }),
    ],
    interventions: [buildIntervention()],
    inspections: ["powder", "foam"].map((equipmentId) =>
      buildInspection({
        interventionId: INTERVENTION_ID,
        equipmentId,
        checklistVersionId: "version",
      }),
    ),
    ...rows,
  };
}
