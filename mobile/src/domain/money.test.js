import { formatDecimalAmount, parseAmount, parseTaxRate } from "./money";

test.each([
  ["٣٥٫٤٠", "EUR", 3540],
  [",5", "EUR", 50],
  ["40.", "EUR", 4000],
  ["1 000,50", "EUR", 100050],
  ["1.000.000", "EUR", 100000000],
  ["1,500", "JPY", 1500],
])("amount %s in %s is %i minor units", (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ["", "EUR"],
  [".", "EUR"],
  ["-5", "EUR"],
  ["1,000", "EUR"],
  ["1,2,3", "EUR"],
  ["10.00,5", "EUR"],
  ["1e3", "EUR"],
  ["15.5", "JPY"],
  ["99999999999999999999", "EUR"],
])("amount %j in %s is refused", (text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});

test.each([
  [5, "EUR", "0.05"],
  [-3540, "EUR", "-35.40"],
  [1005, "JOD", "1.005"],
  [1500, "JPY", "1500"],
])("%i minor units of %s are written %s", (amountMinor, currency, expected) => {
  expect(formatDecimalAmount(amountMinor, currency)).toBe(expected);
});

test.each([
  ["8,875", "8.875"],
  ["٢٢", "22"],
  ["100.1", null],
  ["8.8755", null],
  ["", null],
])("tax rate %j is %j", (text, expected) => {
  expect(parseTaxRate(text)).toBe(expected);
});
