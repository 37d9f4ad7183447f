import { useTranslation } from "react-i18next";

import { Column, HeroCard, Screen, Skeleton } from "../../components/common";
import { ShowDistancesButton } from "../../components/rounds/ShowDistancesButton";
import { findNextStop } from "../../domain/stops";
import { useFormat } from "../../hooks/useFormat";
import { useAgenda } from "../../queries/rounds";
import { useHasFinishedFirstPull, useSyncStatus } from "../../queries/syncState";
import { useToday } from "../../queries/useToday";
import { AgendaRound } from "./today/AgendaRound";
import { NextStopCard } from "./today/NextStopCard";
import { NoRoundsState } from "./today/NoRoundsState";
import { OtherWork } from "./today/OtherWork";

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  return (
    <Screen
      isNarrow
      title={t("rounds.today.title")}
      subtitle={formatDate(today, "weekday")}
      query={useAgenda(today)}
    >
      {(agenda) => <Agenda {...agenda} />}
    </Screen>
  );
}

function Agenda({ todayRounds, earlierRounds, otherInterventions, nextRoundDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const hasFinishedFirstPull = useHasFinishedFirstPull();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const rounds = [...todayRounds, ...earlierRounds];

  if (rounds.length === 0 && otherInterventions.length === 0) {
    const isStillLoading = !hasFinishedFirstPull && isOnline;
    return isStillLoading ? <Skeleton /> : <NoRoundsState nextRoundDate={nextRoundDate} />;
  }

  const listStops = (roundList) => roundList.flatMap((round) => round.stops);
  const nextStop = findNextStop(listStops(todayRounds)) ?? findNextStop(listStops(earlierRounds));
  const nextRoundText =
    nextRoundDate && t("rounds.today.nextRoundOn", { date: formatDate(nextRoundDate, "weekday") });

  return (
    <Column gap="lg">
      {nextStop && (
        <NextStopCard stop={nextStop} round={rounds.find(({ id }) => id === nextStop.round_id)} />
      )}
      {!nextStop && todayRounds.length > 0 && (
        <HeroCard
          eyebrow={t("rounds.today.doneEyebrow")}
          title={t("rounds.today.doneTitle")}
          subtitle={nextRoundText ?? t("rounds.today.doneMessage")}
        />
      )}
      {rounds.length === 0 && <NoRoundsState isCompact nextRoundDate={nextRoundDate} />}
      {rounds.map((round) => (
        <AgendaRound
          key={round.id}
          round={round}
          isEarlier={earlierRounds.includes(round)}
          nextStopId={nextStop?.id}
        />
      ))}
      {nextStop && <ShowDistancesButton stops={listStops(rounds)} />}
      {otherInterventions.length > 0 && <OtherWork interventions={otherInterventions} />}
    </Column>
  );
}
