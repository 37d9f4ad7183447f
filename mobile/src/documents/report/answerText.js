import { getItemState } from "../../domain/checklists";

/** Returns the answer to `item` in words. The caller renders photos as images instead. */
export function formatAnswer(item, answer, t) {
  const state = getItemState(item, answer);
  if (state === "unanswered") return t("reportDocument.unanswered");
  if (state === "not_applicable") return t("reportDocument.notApplicable");
  switch (item.type) {
    case "bool":
      return t(answer.value ? "common.yes" : "common.no");
    case "number":
      return [answer.value, item.unit].join(" ").trim();
    default:
      return answer.value;
  }
}

/** Returns the accepted range of a number item in words, or null if it has none. */
export function formatRange({ min = null, max = null }, t) {
  if (min === null && max === null) return null;
  if (min === null) return t("reportDocument.rangeUpTo", { max });
  if (max === null) return t("reportDocument.rangeFrom", { min });
  return t("reportDocument.range", { min, max });
}
