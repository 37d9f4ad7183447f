import { useTranslation } from "react-i18next";

import { EQUIPMENT_STATE_TONES } from "../../../components/cards/EquipmentRow";
import { HeroCard } from "../../../components/common";
import { countDaysBetween } from "../../../domain/dates";
import { getEquipmentState } from "../../../domain/unitStates";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../queries/useToday";
import { joinDetails } from "../../../utils/formatter";

const HERO_TONES = {
  ...EQUIPMENT_STATE_TONES,
  due_soon: "brand",
  failed: "warning",
  further_overdue: "error",
};

/** A unit whose defect was closed has still not passed a check since it failed. */
function getHeroState(equipment, today) {
  const state = getEquipmentState(equipment, today);
  // The hero shows the routine date, so it must say when another deadline is the overdue one.
  if (state === "overdue" && equipment.next_due >= today) return "further_overdue";
  const isOnSchedule = state === "due_soon" || state === "later";
  return isOnSchedule && equipment.last_outcome === "failed" ? "failed" : state;
}

export function NextDueHero({ equipment }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDays } = useFormat();
  const today = useToday();
  const state = getHeroState(equipment, today);
  const formatDay = (date) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "long");

  const dueText = joinDetails(
    formatDay(equipment.next_due),
    formatRelativeDays(countDaysBetween(today, equipment.next_due)),
  );
  const lastDoneText = equipment.last_done
    ? t("equipment.lastDone", { date: formatDay(equipment.last_done) })
    : t("equipment.neverDone");
  return (
    <HeroCard
      tone={HERO_TONES[state]}
      eyebrow={t(`equipment.heroStates.${state}`)}
      title={equipment.retired_on ? formatDate(equipment.retired_on, "long") : dueText}
      subtitle={joinDetails(
        t("equipment.interval", { count: equipment.interval_days }),
        lastDoneText,
      )}
    />
  );
}
