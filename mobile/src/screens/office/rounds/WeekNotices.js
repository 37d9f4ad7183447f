import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/common";
import { addDaysToDate } from "../../../domain/dates";
import { useRoundHistory, useUnfinishedRounds } from "../../../queries/rounds";

/** Loads an older week from the server, and points to unfinished rounds before the week. */
export function WeekNotices({ weekStart, weekEnd, today, onShowDate }) {
  const { t } = useTranslation();
  const history = useRoundHistory({ fromDate: weekStart, toDate: weekEnd, today });
  const lastDate = addDaysToDate(weekStart < today ? weekStart : today, -1);
  const { data: unfinishedRounds = [] } = useUnfinishedRounds(lastDate);

  if (history.isFetching) {
    return (
      <Banner tone="neutral" icon="cloud-download-outline" message={t("rounds.week.loading")} />
    );
  }
  if (history.isError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t("rounds.week.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => history.refetch() }}
      />
    );
  }
  if (unfinishedRounds.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t("rounds.week.unfinished", { count: unfinishedRounds.length })}
      action={{
        label: t("rounds.week.show"),
        onPress: () => onShowDate(unfinishedRounds.at(-1).date),
      }}
    />
  );
}
