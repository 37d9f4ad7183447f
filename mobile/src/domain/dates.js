// Dates are YYYY-MM-DD strings, which compare correctly with < and >.
import { addDays, addMonths, differenceInCalendarDays, lightFormat, parseISO } from "date-fns";
import memoize from "lodash/memoize";

import { resolveTimeZone } from "./timeZones";

export const DUE_SOON_DAY_COUNT = 30;

// Parses the en-US pattern instead of calling formatToParts, whose support varies in Hermes.
const getDateFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone: resolveTimeZone(timeZone),
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    }),
);

/**
 * Returns the calendar date of `instant` in the IANA zone `timeZone`.
 * @param {Date | string | number} instant
 */
export function getDateInTimeZone(instant, timeZone) {
  const [month, day, year] = getDateFormatter(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** Returns midnight of `date` in the device's zone, for pickers and formatters. */
export function parseDateOnly(date) {
  return parseISO(date);
}

/** The inverse of `parseDateOnly`. */
export function formatDateOnly(localDate) {
  return lightFormat(localDate, "yyyy-MM-dd");
}

export function addDaysToDate(date, dayCount) {
  return formatDateOnly(addDays(parseDateOnly(date), dayCount));
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonthsToDate(date, monthCount) {
  return formatDateOnly(addMonths(parseDateOnly(date), monthCount));
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseDateOnly(toDate), parseDateOnly(fromDate));
}

/** Equipment that was never maintained counts its interval from `created_on`. */
export function calculateNextDue({ last_done, created_on, interval_days }) {
  return addDaysToDate(last_done ?? created_on, interval_days);
}

/** Returns `{ last_done, next_due }` after a signing. `last_done` never moves backwards. */
export function calculateClosingDates({ signedAt, timeZone, intervalDays, lastDone = null }) {
  const signingDate = getDateInTimeZone(signedAt, timeZone);
  const latestDate = lastDone !== null && lastDone > signingDate ? lastDone : signingDate;
  return { last_done: latestDate, next_due: addDaysToDate(latestDate, intervalDays) };
}

/** @returns {"overdue" | "due_soon" | "later"} */
export function getDeadlineBucket(nextDue, today) {
  if (nextDue < today) {
    return "overdue";
  }
  return nextDue <= addDaysToDate(today, DUE_SOON_DAY_COUNT) ? "due_soon" : "later";
}
