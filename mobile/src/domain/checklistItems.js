import { getExpectedValue } from "./checklists";
import { parseReading } from "./numberInput";

export const ITEM_TYPES = ["bool", "number", "text", "photo"];

/** Returns the editor's values for `item`, or for a new item. Limits are typed text. */
export function buildItemDraft(item = { type: "bool", required: true }) {
  return {
    label: item.label ?? "",
    type: item.type,
    required: item.required,
    expected_value: getExpectedValue(item),
    unit: item.unit ?? "",
    min: String(item.min ?? ""),
    max: String(item.max ?? ""),
  };
}

/** The inverse of `buildItemDraft`. Drops the settings that the item's type does not use. */
export function buildItem(key, draft) {
  const isNumber = draft.type === "number";
  return {
    key,
    label: draft.label.trim(),
    type: draft.type,
    required: draft.required,
    expected_value: draft.type === "bool" ? draft.expected_value : true,
    unit: isNumber ? draft.unit.trim() || null : null,
    min: isNumber ? parseReading(draft.min) : null,
    max: isNumber ? parseReading(draft.max) : null,
  };
}
