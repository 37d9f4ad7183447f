import { getEquipmentState } from "./unitStates";

const TODAY = "2027-01-11";

test.each([
  ["defective", { next_due: "2027-12-01", has_open_defect: true }],
  ["not_reached", { next_due: "2027-12-01", last_outcome: "not_found" }],
  ["overdue", { next_due: "2027-01-10", last_outcome: "not_accessible" }],
  ["overdue", { next_due: "2027-12-01", further_due: "2027-01-10" }],
  ["retired", { next_due: "2026-01-10", retired_on: "2026-06-01", has_open_defect: true }],
  ["due_soon", { next_due: "2027-01-20", last_outcome: "passed" }],
])("the state is %s for %j", (expectedState, equipment) => {
  expect(getEquipmentState(equipment, TODAY)).toBe(expectedState);
});
