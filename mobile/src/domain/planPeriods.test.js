import { getWeekStart, listWorkingDates, validatePlanSettings } from "./planPeriods";

const settings = {
  fromDate: "2027-01-15",
  toDate: "2027-01-18",
  weekdays: [1, 2, 3, 4, 5],
  technicianIds: ["sam"],
};

test.each(["2027-01-11", "2027-01-17"])("the week of %s starts on Monday 11 January", (date) => {
  expect(getWeekStart(date)).toBe("2027-01-11");
});

test("working dates leave out the other weekdays", () => {
  expect(listWorkingDates(settings)).toEqual(["2027-01-15", "2027-01-18"]);
});

test.each([
  [{ toDate: "2027-02-14" }, {}],
  [{ toDate: "2027-02-15" }, { toDate: "tooLong" }],
  [{ toDate: "2027-01-14" }, { toDate: "endsBeforeStart" }],
  [{ fromDate: "2027-01-10" }, { fromDate: "startsInPast" }],
  [{ weekdays: [3] }, { weekdays: "noWorkingDays" }],
  [{ technicianIds: [] }, { technicianIds: "noTechnicians" }],
])("settings with %j have the errors %j", (values, expectedErrors) => {
  expect(validatePlanSettings({ ...settings, ...values }, "2027-01-11")).toEqual(expectedErrors);
});
