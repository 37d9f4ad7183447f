export const MAX_NOTE_LENGTH = 2000;
export const MAX_PHOTOS_PER_ITEM = 10;
export const UNREACHED_OUTCOMES = ["not_accessible", "not_found"];

/** Orders answers from oldest to latest, by `(answered_at, id)`. */
export function compareAnswers(first, second) {
  const timeDifference = Date.parse(first.answered_at) - Date.parse(second.answered_at);
  return timeDifference || (first.id < second.id ? -1 : 1);
}

/** Maps each item key to its current answer. `answers` belong to one inspection. */
export function getCurrentAnswers(answers) {
  return new Map([...answers].sort(compareAnswers).map((answer) => [answer.item_key, answer]));
}

export function isUnreachedOutcome(outcome) {
  return UNREACHED_OUTCOMES.includes(outcome);
}

function hasText(text) {
  return Boolean(text?.trim());
}

/** False for a cleared value, and for a value that was given when the item had another type. */
function hasValue(item, value) {
  switch (item.type) {
    case "bool":
      return typeof value === "boolean";
    case "number":
      return typeof value === "number";
    case "text":
      return typeof value === "string" && hasText(value);
    default:
      return Array.isArray(value) && value.length > 0;
  }
}

export function getExpectedValue(item) {
  return item.expected_value ?? true;
}

/** @returns {"below" | "above" | null} null when `reading` is within the inclusive limits */
export function getRangeViolation(item, reading) {
  if (reading < (item.min ?? -Infinity)) return "below";
  if (reading > (item.max ?? Infinity)) return "above";
  return null;
}

/** @returns {"unanswered" | "not_applicable" | "passed" | "failed"} */
export function getItemState(item, answer) {
  if (answer?.is_not_applicable) return "not_applicable";
  if (!hasValue(item, answer?.value)) return "unanswered";
  if (item.type === "bool" && answer.value !== getExpectedValue(item)) return "failed";
  if (item.type === "number" && getRangeViolation(item, answer.value)) return "failed";
  return "passed";
}

/** @returns {"answer_missing" | "out_of_range" | "note_missing" | null} why the item blocks signing */
export function getItemBlockerReason(item, answer) {
  const state = getItemState(item, answer);
  if (state === "unanswered") return item.required ? "answer_missing" : null;
  if (hasText(answer.note)) return null;
  if (state === "not_applicable") return "note_missing";
  return state === "failed" && item.type === "number" ? "out_of_range" : null;
}

function getItemStates({ items, currentAnswers }) {
  return items.map((item) => getItemState(item, currentAnswers.get(item.key)));
}

export function countAnsweredItems(checklist) {
  return getItemStates(checklist).filter((state) => state !== "unanswered").length;
}

/**
 * @typedef {object} Checklist
 * @property {{ outcome: ?string, note: ?string }} inspection
 * @property {object[]} items empty for equipment without a template
 * @property {Map<string, object>} currentAnswers
 */

/**
 * Lists what blocks signing, in item order. `item_key` is null for the inspection as a whole.
 * @param {Checklist} checklist
 * @returns {{ item_key: ?string, reason: string }[]}
 */
export function findBlockers(checklist) {
  const { inspection, items, currentAnswers } = checklist;
  if (isUnreachedOutcome(inspection.outcome)) {
    return hasText(inspection.note) ? [] : [{ item_key: null, reason: "note_missing" }];
  }

  const itemBlockers = items
    .map((item) => ({
      item_key: item.key,
      reason: getItemBlockerReason(item, currentAnswers.get(item.key)),
    }))
    .filter((blocker) => blocker.reason);
  if (itemBlockers.length > 0) return itemBlockers;

  // An untouched unit must not pass, and move its deadline, because its items are all optional.
  const isInspected = items.length > 0 ? countAnsweredItems(checklist) > 0 : inspection.outcome;
  return isInspected ? [] : [{ item_key: null, reason: "not_inspected" }];
}

/**
 * @param {Checklist} checklist
 * @returns {?string} null while nothing has failed and the checklist is incomplete
 */
export function getOutcome(checklist) {
  const { inspection, items } = checklist;
  if (items.length === 0 || isUnreachedOutcome(inspection.outcome)) {
    return inspection.outcome ?? null;
  }
  if (getItemStates(checklist).includes("failed")) return "failed";
  return findBlockers(checklist).length === 0 ? "passed" : null;
}

/** The items that "All fine" answers. It never overwrites an answer. */
export function listOpenYesNoItems({ items, currentAnswers }) {
  return items.filter(
    (item) =>
      item.type === "bool" && getItemState(item, currentAnswers.get(item.key)) === "unanswered",
  );
}
