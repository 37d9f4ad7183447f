import { buildNearMatchKey, normalizeScanCode } from "./scanCodes";

test.each([
  ["012345", "12345"],
  ["EQ-0042", "eq 42"],
  ["EQ-0042", "EQ-OO42"],
])("%s is a near match of %s", (firstCode, secondCode) => {
  expect(buildNearMatchKey(firstCode)).toBe(buildNearMatchKey(secondCode));
});

test.each([
  ["EQ-0042", "EQ-00420"],
  ["1002", "12"],
])("%s is not a near match of %s", (firstCode, secondCode) => {
  expect(buildNearMatchKey(firstCode)).not.toBe(buildNearMatchKey(secondCode));
});

test("a code of whitespace and control characters is blank", () => {
  expect(normalizeScanCode(" \u001d\n")).toBe("");
});
