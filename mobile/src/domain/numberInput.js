// A double holds 15 significant digits exactly.
const MAX_DIGIT_COUNT = 15;
const READING_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Rewrites Arabic-Indic and Persian digits as ASCII. Both blocks start at a multiple of 16. */
export function convertDigitsToAscii(text) {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Rewrites digits and signs as ASCII, and drops directional marks. */
export function normalizeDigits(text) {
  return convertDigitsToAscii(text)
    .replace(/\u066B/g, ".")
    .replace(/\u2212/g, "-")
    .replace(/[\u061C\u200E\u200F]/g, "")
    .trim();
}

/**
 * Parses a typed reading. A comma or point is the decimal separator; digit grouping is refused.
 * @returns {?number} null when `text` is not a number
 */
export function parseReading(text) {
  const normalizedText = normalizeDigits(text);
  const digitCount = normalizedText.replace(/\D/g, "").length;
  if (digitCount > MAX_DIGIT_COUNT || !READING_PATTERN.test(normalizedText)) return null;
  return Number(normalizedText.replace(",", "."));
}
