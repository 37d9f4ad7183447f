import { addDaysToDate, addMonthsToDate, countDaysBetween } from "./dates";

const MAX_PERIOD_DAY_COUNT = 5 * 366;

/** Returns the periods that the Register screen offers, as `{ [name]: { from, to } }`. */
export function getPeriodPresets(today) {
  const year = Number(today.slice(0, 4));
  const getRecentPeriod = (monthCount) => ({
    from: addDaysToDate(addMonthsToDate(today, -monthCount), 1),
    to: today,
  });
  return {
    twelveMonths: getRecentPeriod(12),
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
    fiveYears: getRecentPeriod(60),
  };
}

/** @returns {"reversed" | "tooLong" | null} */
export function findPeriodError({ from, to }) {
  if (to < from) return "reversed";
  return countDaysBetween(from, to) >= MAX_PERIOD_DAY_COUNT ? "tooLong" : null;
}

/** A unit counts under each of its states. */
export function summarizeRegister({ units, reports }) {
  const countUnits = (state) => units.filter(({ states }) => states.includes(state)).length;
  return {
    unitCount: units.length,
    checkCount: units.reduce((sum, { checks }) => sum + checks.length, 0),
    reportCount: reports.length,
    overdue: countUnits("overdue"),
    defective: countUnits("defective"),
    not_reached: countUnits("not_reached"),
  };
}
