// What signing changes on the rows of a visit. Each function returns the changed fields.
import { isUnreachedOutcome } from "./checklists";
import { addMonthsToDate, calculateClosingDates, getDateInTimeZone } from "./dates";

export const RAISED_DEFECT_SEVERITY = "major";

/** A unit that was not reached keeps its deadline. Only the latest signing sets the outcome. */
export function getEquipmentChanges(equipment, { outcome, signedAt, timeZone }) {
  const isLatest = !equipment.last_outcome_at || equipment.last_outcome_at <= signedAt;
  const outcomeChanges = isLatest ? { last_outcome: outcome, last_outcome_at: signedAt } : {};
  if (isUnreachedOutcome(outcome)) return outcomeChanges;

  const { interval_days: intervalDays, last_done: lastDone } = equipment;
  return {
    ...outcomeChanges,
    ...calculateClosingDates({ signedAt, timeZone, intervalDays, lastDone }),
  };
}

/** A deadline without `interval_months` is not due again. `last_done` never moves backwards. */
export function getFulfilledDeadlineChanges(deadline, { signedAt, timeZone }) {
  const signingDate = getDateInTimeZone(signedAt, timeZone);
  const lastDone = deadline.last_done > signingDate ? deadline.last_done : signingDate;
  return {
    last_done: lastDone,
    next_due: deadline.interval_months ? addMonthsToDate(lastDone, deadline.interval_months) : null,
  };
}
