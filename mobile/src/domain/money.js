import { normalizeDigits } from "./numberInput";

// ISO 4217, not Intl: a locale data update must not change what a stored amount means.
const ZERO_DECIMAL_CURRENCIES = new Set(
  "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" "),
);
const THREE_DECIMAL_CURRENCIES = new Set("BHD IQD JOD KWD LYD OMR TND".split(" "));

const MINUTES_PER_HOUR = 60n;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s'٬])\d{3}(?:\1\d{3})*$/;
const TAX_RATE_PATTERN = /^\d{1,3}(?:\.\d{1,3})?$/;

/** The number of decimal digits of the currency's minor unit. */
export function getCurrencyExponent(currency) {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  if (THREE_DECIMAL_CURRENCIES.has(currency)) return 3;
  return 2;
}

/** Splits text at its decimal separator: the last "." or ",", unless that character repeats. */
function splitAtDecimalSeparator(text) {
  const [, integerText, separator, fractionText] = text.match(/^(.*)([.,])(\d*)$/) ?? [];
  const hasFraction = separator !== undefined && !integerText.includes(separator);
  return hasFraction ? [integerText, fractionText] : [text, ""];
}

/**
 * Converts a typed amount to minor units. Returns null for text that is empty, negative, malformed
 * or ambiguous: "1.005" in EUR could be a thousand and five or a typing error.
 */
export function parseAmount(text, currency) {
  const exponent = getCurrencyExponent(currency);
  const normalizedText = normalizeDigits(text);
  if (!/\d/.test(normalizedText)) return null;

  const [integerText, fractionText] =
    exponent === 0 ? [normalizedText, ""] : splitAtDecimalSeparator(normalizedText);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!isIntegerValid || fractionText.length > exponent) return null;

  const amountMinor = Number(integerText.replace(/\D/g, "") + fractionText.padEnd(exponent, "0"));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** The amount in major units as a plain decimal string, such as "35.40"; parseAmount reads it. */
export function formatDecimalAmount(amountMinor, currency) {
  const exponent = getCurrencyExponent(currency);
  if (exponent === 0) return String(amountMinor);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, "0");
  return `${amountMinor < 0 ? "-" : ""}${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

/** Converts a typed percentage from 0 to 100 with up to 3 decimals to a decimal string, or null. */
export function parseTaxRate(text) {
  const decimalText = normalizeDigits(text).replace(",", ".");
  return TAX_RATE_PATTERN.test(decimalText) && Number(decimalText) <= 100 ? decimalText : null;
}

/** Divides BigInts and rounds to a Number. The divisor must be positive. */
function divideHalfAwayFromZero(dividend, divisor) {
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

function calculateLabourMinor(labourMinutes, labourRateMinor) {
  return divideHalfAwayFromZero(BigInt(labourMinutes) * BigInt(labourRateMinor), MINUTES_PER_HOUR);
}

/** @param {string} taxRatePct A decimal string, such as "8.875". */
function calculateTaxMinor(netMinor, taxRatePct) {
  const [integerDigits, fractionDigits = ""] = taxRatePct.split(".");
  return divideHalfAwayFromZero(
    BigInt(netMinor) * BigInt(integerDigits + fractionDigits),
    BigInt("100" + "0".repeat(fractionDigits.length)),
  );
}

/** Prices lines ({ qty, unit_price_minor }) and labour. Fields are named as in synced rows. */
export function calculateEstimate({ lines, labour_minutes, labour_rate_minor, tax_rate_pct }) {
  const partsMinor = lines.reduce((sum, line) => sum + line.qty * line.unit_price_minor, 0);
  const labourMinor = calculateLabourMinor(labour_minutes, labour_rate_minor);
  const netMinor = partsMinor + labourMinor;
  const taxMinor = calculateTaxMinor(netMinor, tax_rate_pct);
  return {
    parts_minor: partsMinor,
    labour_minor: labourMinor,
    net_minor: netMinor,
    tax_minor: taxMinor,
    total_minor: netMinor + taxMinor,
  };
}
