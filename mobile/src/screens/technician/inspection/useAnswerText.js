import { useTranslation } from "react-i18next";

import { getItemState } from "../../../domain/checklists";
import { useFormat } from "../../../hooks/useFormat";
import { useUsersById } from "../../../queries/users";
import { joinDetails } from "../../../utils/formatter";

/** Formatters for the answers of one checklist item. */
export function useAnswerText(item) {
  const { t } = useTranslation();
  const { formatNumber, formatTime, formatDateTime } = useFormat();
  const usersById = useUsersById();

  const appendUnit = (text) => (item.unit ? `${text} ${item.unit}` : text);
  const formatReading = (reading) => appendUnit(formatNumber(reading));

  function formatValue(answer) {
    const state = getItemState(item, answer);
    if (state === "unanswered") return t("inspections.notAnswered");
    if (state === "not_applicable") return t("inspections.notApplicable");
    if (item.type === "bool") return t(answer.value ? "common.yes" : "common.no");
    if (item.type === "number") return formatReading(answer.value);
    if (item.type === "photo") return t("inspections.photoCount", { number: answer.value.length });
    return answer.value;
  }

  function formatRange() {
    const hasMinimum = typeof item.min === "number";
    const hasMaximum = typeof item.max === "number";
    if (hasMinimum && hasMaximum) {
      return t("inspections.range", { min: formatNumber(item.min), max: formatReading(item.max) });
    }
    if (hasMinimum) return t("inspections.atLeast", { limit: formatReading(item.min) });
    return hasMaximum ? t("inspections.atMost", { limit: formatReading(item.max) }) : null;
  }

  function formatAuthorship(answer, { includesDate = false } = {}) {
    const time = (includesDate ? formatDateTime : formatTime)(answer.answered_at);
    return joinDetails(usersById[answer.author_id]?.name, time);
  }

  return { formatNumber, formatReading, formatValue, formatRange, formatAuthorship };
}
