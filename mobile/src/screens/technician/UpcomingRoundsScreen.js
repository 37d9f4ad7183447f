import groupBy from "lodash/groupBy";
import { useTranslation } from "react-i18next";

import { CardList, EmptyState, ListRow, Screen } from "../../components/common";
import { countDaysBetween } from "../../domain/dates";
import { useFormat } from "../../hooks/useFormat";
import { useUpcomingRounds } from "../../queries/rounds";
import { useToday } from "../../queries/useToday";
import { joinDetails } from "../../utils/formatter";

export function UpcomingRoundsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate, formatList, formatRelativeDays } = useFormat();
  const today = useToday();
  const roundsQuery = useUpcomingRounds(today);

  function groupByDate(rounds) {
    return Object.entries(groupBy(rounds, "date")).map(([date, items]) => ({
      key: date,
      title: formatDate(date, "weekday"),
      detail: formatRelativeDays(countDaysBetween(today, date)),
      items,
    }));
  }

  function renderRound(round) {
    return (
      <ListRow
        icon="calendar"
        title={joinDetails(round.name, t("rounds.stopCount", { count: round.stops.length }))}
        subtitle={formatList(round.stops.map((stop) => stop.site.name))}
        onPress={() => navigation.navigate("RoundDetail", { roundId: round.id })}
      />
    );
  }

  return (
    <Screen title={t("rounds.upcoming.title")} layout="list" query={roundsQuery}>
      {(rounds) => (
        <CardList
          sections={groupByDate(rounds)}
          renderItem={renderRound}
          onEndReached={roundsQuery.fetchNextPage}
          empty={
            <EmptyState
              icon="calendar"
              title={t("rounds.upcoming.emptyTitle")}
              message={t("rounds.upcoming.emptyMessage")}
            />
          }
        />
      )}
    </Screen>
  );
}
