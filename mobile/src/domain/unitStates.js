import { isUnreachedOutcome } from "./checklists";
import { getDeadlineBucket } from "./dates";

/** The groups of the Deadlines screen, most urgent first. A unit is in the first that applies. */
export const DEADLINE_GROUPS = ["overdue", "flagged", "due_soon", "later"];

/** Returns the earlier of the routine due date and `further_due`, where a query adds that. */
export function getEarliestDue({ next_due: nextDue, further_due: furtherDue }) {
  return furtherDue && furtherDue < nextDue ? furtherDue : nextDue;
}

/**
 * Returns the states that apply to a unit in service, most urgent first; "later" applies only if
 * no other does. It reads `further_due` and `has_open_defect` from `equipment`.
 * @returns {("overdue" | "defective" | "not_reached" | "due_soon" | "later")[]}
 */
export function listUnitStates(equipment, today) {
  const bucket = getDeadlineBucket(getEarliestDue(equipment), today);
  const states = [
    bucket === "overdue" && "overdue",
    equipment.has_open_defect && "defective",
    isUnreachedOutcome(equipment.last_outcome) && "not_reached",
    bucket === "due_soon" && "due_soon",
  ].filter(Boolean);
  return states.length > 0 ? states : ["later"];
}

/**
 * Returns the one state that a row, marker or pin shows. An open defect outranks a missed date.
 * @returns {"retired" | "defective" | "overdue" | "not_reached" | "due_soon" | "later"}
 */
export function getEquipmentState(equipment, today) {
  if (equipment.retired_on) return "retired";
  return equipment.has_open_defect ? "defective" : listUnitStates(equipment, today)[0];
}

export function isFlagState(state) {
  return state === "defective" || state === "not_reached";
}

export const UNIT_STATE_TONES = {
  overdue: "error",
  defective: "error",
  not_reached: "warning",
  due_soon: "warning",
  later: "success",
};
