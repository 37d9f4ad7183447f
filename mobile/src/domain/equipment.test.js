import { getEquipmentIconName, getEquipmentState } from "./equipment";

const TODAY = "2027-01-11";

test.each([
  ["defective", { next_due: "2027-12-01" }, true],
  ["not_reached", { next_due: "2027-12-01", last_outcome: "not_found" }, false],
  ["overdue", { next_due: "2027-01-10", last_outcome: "not_accessible" }, false],
  ["retired", { next_due: "2026-01-10", retired_on: "2026-06-01" }, true],
  ["due_soon", { next_due: "2027-01-20", last_outcome: "passed" }, false],
])("the state is %s for %j with hasOpenDefect %s", (expectedState, equipment, hasOpenDefect) => {
  expect(getEquipmentState(equipment, { today: TODAY, hasOpenDefect })).toBe(expectedState);
});

test.each([
  ["Powder 6 kg", "flame"],
  ["كاشف دخان", "notifications"],
  ["Stair nosing", "cube"],
])("type %s has icon %s", (type, expectedIconName) => {
  expect(getEquipmentIconName(type)).toBe(expectedIconName);
});
