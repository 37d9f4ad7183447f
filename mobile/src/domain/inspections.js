import {
  countAnsweredItems,
  findBlockers,
  getCurrentAnswers,
  getOutcome,
  listOpenYesNoItems,
} from "./checklists";
import { deriveInspectionId } from "./derivedIds";
import { compareByWalkOrder } from "./equipment";
import { foldSearchText } from "./searchText";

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
    openYesNoCount: listOpenYesNoItems(checklist).length,
  };
}

// A unit is an inspection's summary with its `id`, `equipment`, `systemName` and `searchText`.

export function isUnitToDo(unit) {
  return unit.blockers.length > 0;
}

/** A failed unit whose checklist is incomplete is both to do and a defect. */
export const UNIT_FILTERS = {
  toDo: isUnitToDo,
  defects: (unit) => unit.outcome === "failed",
  done: (unit) => !isUnitToDo(unit) && unit.outcome !== "failed",
};

/** Orders units by system, and in walk order within a system. */
export function compareUnits(first, second) {
  // Most pairs share a system, and Hermes builds a native collator for each localeCompare.
  if (first.equipment.system_id === second.equipment.system_id) {
    return compareByWalkOrder(first.equipment, second.equipment);
  }
  return (
    first.systemName.localeCompare(second.systemName) ||
    first.equipment.system_id.localeCompare(second.equipment.system_id)
  );
}

export function filterUnits(units, { filterName, searchText }) {
  const words = foldSearchText(searchText).split(/\s+/);
  return units.filter(
    (unit) =>
      (!filterName || UNIT_FILTERS[filterName](unit)) &&
      words.every((word) => unit.searchText.includes(word)),
  );
}

/** Returns the next unit to do after `inspectionId`, wrapping around, or null. */
export function findNextUnit(units, inspectionId) {
  const index = units.findIndex((unit) => unit.id === inspectionId);
  const otherUnits = [...units.slice(index + 1), ...units.slice(0, Math.max(index, 0))];
  return otherUnits.find(isUnitToDo) ?? null;
}
