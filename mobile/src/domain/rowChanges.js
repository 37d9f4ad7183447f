import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";

/** Trims the strings in `values`, and turns blank ones into null. */
export function trimValues(values) {
  return mapValues(values, (value) => (typeof value === "string" ? value.trim() || null : value));
}

/** Returns the entries of `values` that differ from `row`: the payload of an update. */
export function pickChangedValues(row, values) {
  return pickBy(values, (value, field) => !isEqual(value, row[field] ?? null));
}
