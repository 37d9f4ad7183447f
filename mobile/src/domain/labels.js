export const LABEL_COLUMN_COUNT = 3;
export const LABELS_PER_SHEET = 21;
/** Keeps one PDF small enough for a phone to print and open. */
export const LABELS_PER_PDF = 50 * LABELS_PER_SHEET;

// Crockford's base 32 leaves out the letters that are mistaken for digits.
const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/**
 * Builds a code such as "1ZK8E-0FCQ4" from the last 48 bits of a UUID. From an equipment id,
 * two offline devices derive the same code for the same unit, and different codes for others.
 */
export function buildLabelCode(uuid) {
  const digits = parseInt(uuid.slice(-12), 16).toString(32).padStart(10, "0");
  const code = [...digits].map((digit) => CODE_ALPHABET[parseInt(digit, 32)]).join("");
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
