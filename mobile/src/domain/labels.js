export const LABEL_COLUMN_COUNT = 3;
export const LABELS_PER_SHEET = 21;
/** Keeps one PDF small enough for a phone to print and open. */
export const LABELS_PER_PDF = 50 * LABELS_PER_SHEET;

/**
 * Builds a code such as "RB-3F9A-1C07-B2E4" from the last 48 bits of a UUID. From an equipment id,
 * two offline devices derive the same code for the same unit, and different codes for others.
 */
export function buildLabelCode(uuid) {
  const groups = uuid.slice(-12).toUpperCase().match(/.{4}/g);
  return ["RB", ...groups].join("-");
}
