// Puts an outbox entry into the user's words.

import { joinDetails } from "./formatter";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_ONLY = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?Z$/;
/** The translation groups that name the values of enumerated fields. */
const ENUM_GROUPS_BY_FIELD = {
  outcome: ["outcomes"],
  role: ["roles"],
  status: ["interventionStatuses", "orders.statuses"],
  method: ["collections.methods"],
  severity: ["defects.severities"],
};

/** Accepts entries from the outbox and from `attention_items`. */
export function getEntryTitle({ table, op }, t) {
  return t([`entries.${table}.${op}`, `sync.operations.${op}`]);
}

/** Says what the entry is about. `details` is the result of readEntryDetails. */
export function getEntrySubject({ row, site, equipment }) {
  const names = [row.name, equipment?.type, equipment?.qr_code ?? equipment?.serial, site?.name];
  return joinDetails(...new Set(names.filter((name) => typeof name === "string")));
}

function formatText(field, text, { t, format }) {
  if (field in ENUM_GROUPS_BY_FIELD) {
    const keys = ENUM_GROUPS_BY_FIELD[field].map((group) => `${group}.${text}`);
    return t(keys, { defaultValue: text });
  }
  if (field !== "value" && TIMESTAMP.test(text)) {
    return format.formatDateTime(text);
  }
  return field !== "value" && DATE_ONLY.test(text) ? format.formatDate(text, "medium") : text;
}

function formatValue(field, value, context) {
  const { t, format, currency } = context;
  if (value === null || value === "") {
    return t("common.none");
  }
  if (Array.isArray(value)) {
    const isTextList = value.every((item) => typeof item === "string" && !UUID.test(item));
    return isTextList && value.length > 0
      ? format.formatList(value)
      : format.formatNumber(value.length);
  }
  switch (typeof value) {
    case "boolean":
      return t(value ? "common.yes" : "common.no");
    case "number":
      return field.endsWith("_minor") && Number.isInteger(value)
        ? format.formatMoney(value, currency)
        : String(value);
    case "string":
      return formatText(field, value, context);
    default:
      return value.file_name ?? null;
  }
}

function describeAnswer({ item_key, value, is_not_applicable }, checklistItems, context) {
  const { t } = context;
  const checklistItem = checklistItems.find(({ key }) => key === item_key);
  const label = checklistItem?.label ?? t("sync.answer");
  if (is_not_applicable) {
    return { label, text: t("sync.notApplicable") };
  }
  if (Array.isArray(value)) {
    return { label, text: t("sync.photoCount", { count: value.length }) };
  }
  const unit = typeof value === "number" ? checklistItem?.unit : null;
  return { label, text: [formatValue("value", value ?? null, context), unit].join(" ").trim() };
}

/**
 * Lists the payload's fields that have a translation under `sync.fields`, so no id shows.
 * @param {{t: Function, format: object, currency: string}} context
 * @returns {{label: string, text: string}[]}
 */
export function describeEntryFields({ table, op, payload }, { checklistItems }, context) {
  const fields = Object.entries(payload ?? {})
    .filter(([, value]) => op === "update" || (value !== null && value !== ""))
    .map(([field, value]) => ({
      label: context.t(`sync.fields.${field}`, { defaultValue: "" }),
      text: formatValue(field, value, context),
    }))
    .filter(({ label, text }) => label && text);
  const answers = table === "checklist_answers" ? [payload] : (payload?.answers ?? []);
  return [...answers.map((answer) => describeAnswer(answer, checklistItems, context)), ...fields];
}
