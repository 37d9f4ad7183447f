import { getEquipmentIconName } from "./equipment";

test.each([
  ["Powder 6 kg", "flame"],
  ["كاشف دخان", "notifications"],
  ["Stair nosing", "cube"],
])("type %s has icon %s", (type, expectedIconName) => {
  expect(getEquipmentIconName(type)).toBe(expectedIconName);
});
