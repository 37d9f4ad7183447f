import { useTranslation } from "react-i18next";

import { Button, Column, IconButton, Row, Text } from "../../../components/common";
import { addDaysToDate } from "../../../domain/dates";
import { useFormat } from "../../../hooks/useFormat";

/** `onChange` receives a date of the week to show. */
export function WeekSwitcher({ weekStart, weekEnd, today, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isCurrentWeek = weekStart <= today && today <= weekEnd;
  return (
    <Row>
      <Column isFlexible>
        <Text variant="rowTitle" aria-live="polite">
          {`${formatDate(weekStart, "short")} – ${formatDate(weekEnd, "medium")}`}
        </Text>
      </Column>
      {!isCurrentWeek && (
        <Button variant="text" label={t("rounds.today.title")} onPress={() => onChange(today)} />
      )}
      <IconButton
        icon="chevron-back"
        label={t("rounds.week.previous")}
        onPress={() => onChange(addDaysToDate(weekStart, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t("rounds.week.next")}
        onPress={() => onChange(addDaysToDate(weekEnd, 1))}
      />
    </Row>
  );
}
