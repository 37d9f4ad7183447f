import range from "lodash/range";

import { addDaysToDate, countDaysBetween, DUE_SOON_DAY_COUNT, parseDateOnly } from "./dates";

export const MAX_PERIOD_DAY_COUNT = DUE_SOON_DAY_COUNT + 1;
/** As `Date.getDay()` numbers them, Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function getWeekday(date) {
  return parseDateOnly(date).getDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  return addDaysToDate(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

export function listDates(fromDate, toDate) {
  const dayCount = Math.max(countDaysBetween(fromDate, toDate) + 1, 0);
  return range(dayCount).map((index) => addDaysToDate(fromDate, index));
}

export function listWorkingDates({ fromDate, toDate, weekdays }) {
  return listDates(fromDate, toDate).filter((date) => weekdays.includes(getWeekday(date)));
}

/** Returns an error code by field name for the planner's settings; empty when they are valid. */
export function validatePlanSettings(settings, today) {
  const { fromDate, toDate, technicianIds } = settings;
  const errors = {};
  if (fromDate < today) errors.fromDate = "startsInPast";
  if (toDate < fromDate) {
    errors.toDate = "endsBeforeStart";
  } else if (countDaysBetween(fromDate, toDate) >= MAX_PERIOD_DAY_COUNT) {
    errors.toDate = "tooLong";
  } else if (listWorkingDates(settings).length === 0) {
    errors.weekdays = "noWorkingDays";
  }
  if (technicianIds.length === 0) errors.technicianIds = "noTechnicians";
  return errors;
}

/** Plans the week of `weekStart` if it lies ahead, else the week after today's. */
export function buildDefaultPlanSettings({ today, weekStart, users }) {
  const fromDate = weekStart > today ? weekStart : addDaysToDate(getWeekStart(today), 7);
  const technicians = users.filter((user) => user.active && user.role === "technician");
  return {
    fromDate,
    toDate: addDaysToDate(fromDate, 6),
    weekdays: [1, 2, 3, 4, 5],
    technicianIds: technicians.map((user) => user.id),
    workdayHours: 8,
    minutesPerEquipment: 5,
  };
}
