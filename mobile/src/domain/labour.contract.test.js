import cases from "../../../contract/labour-minutes.json";
import { sumLabourMinutes } from "./labour";

test.each(cases)("$name", ({ time_entries: timeEntries, now, expected }) => {
  expect(sumLabourMinutes(timeEntries, now)).toBe(expected);
});
