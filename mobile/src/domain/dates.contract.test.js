import bucketVectors from "../../../contract/deadline-buckets.json";
import dueDateVectors from "../../../contract/due-dates.json";
import monthVectors from "../../../contract/month-intervals.json";
import { addMonthsToDate, calculateClosingDates, getDeadlineBucket } from "./dates";

test.each(dueDateVectors)("closing dates for $signed_at in $time_zone", (vector) => {
  const dates = calculateClosingDates({
    signedAt: vector.signed_at,
    timeZone: vector.time_zone,
    intervalDays: vector.interval_days,
    lastDone: vector.last_done,
  });

  expect(dates).toEqual(vector.expected);
});

test.each(bucketVectors)("$next_due is $expected on $today", ({ next_due, today, expected }) => {
  expect(getDeadlineBucket(next_due, today)).toBe(expected);
});

test.each(monthVectors)("$date plus $month_count months", ({ date, month_count, expected }) => {
  expect(addMonthsToDate(date, month_count)).toBe(expected);
});
