import { parseReading } from "../../domain/numberInput";
import { i18n } from "../../i18n";
import fieldLimits from "../../services/field-limits.json";

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function findNumberError(text, { minimum, maximum, isInteger }) {
  const number = parseReading(text);
  if (number === null) return i18n.t("forms.number");
  if (isInteger && !Number.isInteger(number)) return i18n.t("forms.integer");
  if (number < minimum) return i18n.t("forms.minimum", { minimum });
  if (number > maximum) return i18n.t("forms.maximum", { maximum });
  return undefined;
}

function findError(value, limits) {
  const { required, minLength, maxLength, minimum, maximum, format, maxItems, isInteger } = limits;
  const text = String(value ?? "").trim();
  if (text === "") return required ? i18n.t("forms.required") : undefined;
  if (Array.isArray(value)) {
    return value.length > maxItems ? i18n.t("forms.maxItems", { maxItems }) : undefined;
  }
  // The server counts code points, not UTF-16 units.
  const length = [...text].length;
  if (length < minLength) return i18n.t("forms.minLength", { minLength });
  if (length > maxLength) return i18n.t("forms.maxLength", { maxLength });
  if (format === "email" && !EMAIL_PATTERN.test(text)) return i18n.t("forms.email");
  const isNumeric = isInteger || minimum !== undefined || maximum !== undefined;
  return isNumeric ? findNumberError(text, limits) : undefined;
}

/** Builds react-hook-form rules from limits, for a field that no API schema describes. */
export function buildFieldRules(limits) {
  return { validate: { limits: (value) => findError(value, limits) } };
}

/** Returns the rules of an API schema's field. `overrides` adds limits, such as `isInteger`. */
export function getFieldRules(schemaName, fieldName, overrides) {
  const limits = fieldLimits[schemaName]?.[fieldName];
  if (!limits) {
    throw new Error(`field-limits.json has no field "${fieldName}" in schema "${schemaName}"`);
  }
  return buildFieldRules({ ...limits, ...overrides });
}
