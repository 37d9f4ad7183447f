import exponentCases from "../../../contract/currency-exponents.json";
import estimateCases from "../../../contract/estimates.json";
import numberInputCases from "../../../contract/number-input.json";
import { calculateEstimate, getCurrencyExponent, parseAmount } from "./money";

const amountCases = numberInputCases.filter(({ kind }) => kind === "amount");

test.each(estimateCases)("estimate %# totals $expected.total_minor", ({ expected, ...input }) => {
  expect(calculateEstimate(input)).toMatchObject(expected);
});

test.each(exponentCases)("$currency has exponent $expected", ({ currency, expected }) => {
  expect(getCurrencyExponent(currency)).toBe(expected);
});

test.each(amountCases)("$text in $currency is $expected", ({ text, currency, expected }) => {
  expect(parseAmount(text, currency)).toBe(expected);
});
