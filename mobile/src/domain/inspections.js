import { countAnsweredItems, findBlockers, getCurrentAnswers, getOutcome } from "./checklists";
import { deriveInspectionId } from "./derivedIds";

/** The row that the server creates when equipment joins an intervention. */
export function buildInspection({ interventionId, equipmentId, checklistVersionId, isScanned }) {
  return {
    id: deriveInspectionId(interventionId, equipmentId),
    intervention_id: interventionId,
    equipment_id: equipmentId,
    checklist_version_id: checklistVersionId ?? null,
    outcome: null,
    note: null,
    is_scanned: isScanned ?? false,
    fulfilled_deadline_ids: [],
    signed_at: null,
  };
}

/**
 * Derives the progress of one inspection from all of its `answers`.
 *
 * `isWithdrawn` marks equipment that was retired or replaced before its checklist was complete.
 * It does not block signing and is left out of the report.
 */
export function summarizeInspection({ inspection, equipment, items, answers }) {
  const checklist = { inspection, items, currentAnswers: getCurrentAnswers(answers) };
  const blockers = inspection.signed_at ? [] : findBlockers(checklist);
  const isWithdrawn = Boolean(equipment.retired_on) && blockers.length > 0;
  return {
    outcome: inspection.signed_at ? inspection.outcome : getOutcome(checklist),
    blockers: isWithdrawn ? [] : blockers,
    isWithdrawn,
    answeredCount: countAnsweredItems(checklist),
    itemCount: items.length,
  };
}
