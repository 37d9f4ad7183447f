import { findPeriodError, getPeriodPresets } from "./registers";

test.each(Object.entries(getPeriodPresets("2028-02-29")))("the preset %s is valid", (_, period) => {
  expect(findPeriodError(period)).toBeNull();
});

test.each([
  ["2025-12-31", "reversed"],
  ["2026-01-01", null],
  ["2031-01-04", null],
  ["2031-01-05", "tooLong"],
])("a period from 2026-01-01 to %s has the error %s", (to, expected) => {
  expect(findPeriodError({ from: "2026-01-01", to })).toBe(expected);
});
