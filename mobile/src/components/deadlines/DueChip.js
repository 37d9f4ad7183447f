import { useTranslation } from "react-i18next";

import { countDaysBetween, getDeadlineBucket } from "../../domain/dates";
import { UNIT_STATE_TONES } from "../../domain/unitStates";
import { useFormat } from "../../hooks/useFormat";
import { StatusChip } from "../common";

/**
 * Shows the days that `dueDate` is overdue, else the date. `tone` overrides its bucket's, and
 * `isShort` leaves out the word "late" where a heading says it.
 */
export function DueChip({ dueDate, today, tone, isShort }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const bucket = getDeadlineBucket(dueDate, today);
  const isThisYear = dueDate.slice(0, 4) === today.slice(0, 4);
  const label =
    bucket === "overdue"
      ? t(isShort ? "deadlines.days" : "deadlines.daysLate", {
          count: countDaysBetween(dueDate, today),
        })
      : formatDate(dueDate, isThisYear ? "short" : "medium");
  return <StatusChip label={label} tone={tone ?? UNIT_STATE_TONES[bucket]} />;
}
