import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen } from "../../components/common";
import { addDaysToDate } from "../../domain/dates";
import { getWeekStart, listDates } from "../../domain/planPeriods";
import { useIsTablet } from "../../hooks/useIsTablet";
import { useRoundsBetween } from "../../queries/rounds";
import { useToday } from "../../queries/useToday";
import { DayStrip } from "./rounds/DayStrip";
import { WeekGrid } from "./rounds/WeekGrid";
import { WeekList } from "./rounds/WeekList";
import { WeekNotices } from "./rounds/WeekNotices";
import { WeekSwitcher } from "./rounds/WeekSwitcher";

/** The office's week: a list by day on a phone, a grid of technicians and days on a tablet. */
export function RoundsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const today = useToday();
  const weekStart = getWeekStart(route.params?.date ?? today);
  const weekEnd = addDaysToDate(weekStart, 6);
  const dates = listDates(weekStart, weekEnd);
  const roundsQuery = useRoundsBetween(weekStart, weekEnd);
  const [pressedDate, setPressedDate] = useState(null);
  const selectedDate = dates.includes(pressedDate) ? pressedDate : null;

  const showWeekOf = (date) => navigation.setParams({ date });
  const newRoundAction = {
    icon: "add",
    label: t("rounds.editor.newTitle"),
    onPress: () =>
      navigation.navigate("RoundEditor", {
        date: selectedDate ?? (weekStart > today ? weekStart : today),
      }),
  };
  const toolbar = (
    <>
      <WeekSwitcher weekStart={weekStart} weekEnd={weekEnd} today={today} onChange={showWeekOf} />
      {!isTablet && (
        <DayStrip
          dates={dates}
          rounds={roundsQuery.data ?? []}
          today={today}
          selectedDate={selectedDate}
          onChange={setPressedDate}
        />
      )}
      <WeekNotices weekStart={weekStart} weekEnd={weekEnd} today={today} onShowDate={showWeekOf} />
    </>
  );

  return (
    <Screen
      isWide
      title={t("rounds.week.title")}
      layout="list"
      action={newRoundAction}
      toolbar={toolbar}
      footer={
        <Button
          isFlexible
          icon="sparkles"
          label={t("rounds.plan.title")}
          onPress={() => navigation.navigate("PlanRounds", { weekStart })}
        />
      }
      query={roundsQuery}
    >
      {(rounds) =>
        isTablet ? (
          <WeekGrid dates={dates} rounds={rounds} today={today} />
        ) : (
          <WeekList rounds={rounds} selectedDate={selectedDate} newRoundAction={newRoundAction} />
        )
      }
    </Screen>
  );
}
