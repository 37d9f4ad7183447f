import { buildFieldRules, getFieldRules } from "./fieldRules";

function validateValue(value, limits) {
  return buildFieldRules(limits).validate.limits(value);
}

test.each([
  ["blank required text", "  ", { required: true }, "Fill this in to continue."],
  ["an empty required list", [], { required: true }, "Fill this in to continue."],
  ["text that is too long", "abcd", { maxLength: 3 }, "Use at most 3 characters."],
  ["a malformed address", "sam@", { format: "email" }, "Enter an address like name@example.com."],
  ["letters in a number", "12x", { minimum: 1 }, "Enter a number."],
  ["a fraction in an integer", "1,5", { isInteger: true }, "Enter a whole number."],
  ["a number below the minimum", "0", { minimum: 1 }, "Enter 1 or more."],
  ["a number above the maximum", "101", { maximum: 100 }, "Enter 100 or less."],
  ["too many items", ["a", "b"], { maxItems: 1 }, "Choose at most 1."],
])("refuses %s", (description, value, limits, expected) => {
  expect(validateValue(value, limits)).toBe(expected);
});

test.each([
  ["an empty optional field", "", { minLength: 1, format: "email" }],
  ["false for a required switch", false, { required: true }],
  ["Arabic digits", "١٨٠", { minimum: 1, maximum: 365 }],
  ["a surrogate pair as one character", "🧯", { maxLength: 1 }],
])("accepts %s", (description, value, limits) => {
  expect(validateValue(value, limits)).toBeUndefined();
});

test("an unknown schema field throws an error that names it", () => {
  expect(() => getFieldRules("Missing", "name")).toThrow('"name" in schema "Missing"');
});
