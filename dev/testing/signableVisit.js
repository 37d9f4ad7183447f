// Rows for createTestStore: an intervention of TEST_USER that is ready to be signed.
import { deriveInspectionId } from "../../mobile/src/domain/derivedIds";
import { buildInspection } from "../../mobile/src/domain/inspections";
import { TEST_USER } from "./testStore";

export const INTERVENTION_ID = "intervention-1";
export const SIGNATURE_STROKE = [
  { x: 50, y: 150 },
  { x: 200, y: 60 },
  { x: 400, y: 150 },
];

const STARTED_AT = "2027-01-11T08:00:00.000Z";
const SEAL_ITEM = { key: "seal", label: "Seal intact", type: "bool", required: true };

export function buildSealAnswer(equipmentId, value, fields = {}) {
  return {
    id: `answer-${equipmentId}`,
    intervention_id: INTERVENTION_ID,
    inspection_id: deriveInspectionId(INTERVENTION_ID, equipmentId),
    item_key: "seal",
    value,
    note: null,
    is_not_applicable: false,
    author_id: TEST_USER.id,
    answered_at: STARTED_AT,
    ...fields,
  };
}

/**
 * Builds a visit with one unit per outcome, whose equipment id is that outcome. Its estimate is 2
 * parts at 15.00 and a clock that has run for 60 minutes at TEST_TIME.
 * @param {("passed" | "failed" | "not_accessible")[]} [outcomes]
 */
export function buildSignableVisit(outcomes = ["passed"]) {
  const reachedOutcomes = outcomes.filter((outcome) => outcome !== "not_accessible");
  return {
    sites: [
      {
        id: "site-1",
        name: "Harbour Hotel",
        contact_name: "Robin Example",
        contact_email: "facilities@example.com",
      },
    ],
    checklist_versions: [{ id: "version-1", items: [SEAL_ITEM] }],
    equipment: outcomes.map((outcome, index) => ({
      id: outcome,
      site_id: "site-1",
      system_id: "system-1",
      type: "Powder 6 kg",
      sort_index: index,
      interval_days: 180,
      last_done: null,
      next_due: "2027-01-05",
    })),
    interventions: [
      {
        id: INTERVENTION_ID,
        site_id: "site-1",
        status: "in_progress",
        started_at: STARTED_AT,
        notes: "",
        is_billable: true,
        creator_ids: [TEST_USER.id],
      },
    ],
    inspections: outcomes.map((outcome) => ({
      ...buildInspection({
        interventionId: INTERVENTION_ID,
        equipmentId: outcome,
        checklistVersionId: "version-1",
      }),
      ...(outcome === "not_accessible" && { outcome, note: "Room locked" }),
    })),
    checklist_answers: reachedOutcomes.map((id) => buildSealAnswer(id, id === "passed")),
    part_lines: [
      {
        id: "line-1",
        intervention_id: INTERVENTION_ID,
        code: "PG-23",
        name: "Pressure gauge",
        qty: 2,
        unit_price_minor: 1500,
        is_billable: true,
      },
    ],
    time_entries: [
      {
        id: "time-1",
        intervention_id: INTERVENTION_ID,
        user_id: TEST_USER.id,
        started_at: STARTED_AT,
        stopped_at: null,
      },
    ],
  };
}
