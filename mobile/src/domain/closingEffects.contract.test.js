import deadlineCases from "../../../contract/closing-deadlines.json";
import equipmentCases from "../../../contract/closing-equipment.json";
import { getEquipmentChanges, getFulfilledDeadlineChanges } from "./closingEffects";

test.each(equipmentCases)("$name", ({ equipment, outcome, signed_at, time_zone, expected }) => {
  const signing = { outcome, signedAt: signed_at, timeZone: time_zone };

  expect(getEquipmentChanges(equipment, signing)).toEqual(expected);
});

test.each(deadlineCases)("$name", ({ deadline, signed_at, time_zone, expected }) => {
  const signing = { signedAt: signed_at, timeZone: time_zone };

  expect(getFulfilledDeadlineChanges(deadline, signing)).toEqual(expected);
});
