import { getExpectedValue } from "../../../domain/checklists";
import { joinDetails } from "../../../utils/formatter";

export const ITEM_TYPE_ICONS = {
  bool: "checkmark-circle-outline",
  number: "speedometer-outline",
  text: "text-outline",
  photo: "camera-outline",
};

export function describeRange({ min = null, max = null, unit }, { t, formatNumber }) {
  if (min === null && max === null) return null;
  const values = { min: formatNumber(min ?? 0), max: formatNumber(max ?? 0), unit: unit ?? "" };
  if (min === null) return t("checklistTemplates.rangeTo", values).trim();
  if (max === null) return t("checklistTemplates.rangeFrom", values).trim();
  return t("checklistTemplates.range", values).trim();
}

export function describeItem(item, { t, formatNumber }) {
  return joinDetails(
    describeRange(item, { t, formatNumber }) ?? t(`checklistTemplates.types.${item.type}`),
    item.type === "bool" && !getExpectedValue(item) && t("checklistTemplates.expectsNo"),
    t(item.required ? "common.required" : "common.optional"),
  );
}
