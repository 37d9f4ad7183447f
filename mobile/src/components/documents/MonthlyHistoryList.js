import groupBy from "lodash/groupBy";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { Button, CardList, QueryState, Skeleton, Text } from "../common";

function HistoryFooter({ history, localeKey }) {
  const { t } = useTranslation();
  if (!history.isError && !history.hasNextPage) return null;
  return (
    <>
      {history.isError && (
        <Text variant="caption" align="center">
          {t(`${localeKey}.historyUnavailable`)}
        </Text>
      )}
      <Button
        variant="text"
        label={t(`${localeKey}.loadOlder`)}
        isLoading={history.isFetching}
        onPress={() => (history.hasNextPage ? history.fetchNextPage() : history.refetch())}
      />
    </>
  );
}

/**
 * The rows of a paged store `query` by the month of their `dateField`. Scrolling to the end loads
 * older ones through `history`, a result of `useServerHistory`. `localeKey` holds the texts
 * `loadOlder` and `historyUnavailable`. Other props go to CardList.
 */
export function MonthlyHistoryList({ query, history, dateField, localeKey, ...listProps }) {
  const { formatDate } = useFormat();

  function loadNextPage() {
    query.fetchNextPage();
    if (history.hasNextPage && !history.isFetching && !history.isError) history.fetchNextPage();
  }

  function groupByMonth(rows) {
    const rowsByMonth = groupBy(rows, (row) => formatDate(row[dateField], "month"));
    return Object.entries(rowsByMonth).map(([title, items]) => ({ title, items }));
  }

  return (
    <QueryState query={query} loading={<CardList empty={<Skeleton />} />}>
      {(rows) => (
        <CardList
          sections={groupByMonth(rows)}
          sectionVariant="eyebrow"
          footer={<HistoryFooter history={history} localeKey={localeKey} />}
          onEndReached={loadNextPage}
          {...listProps}
        />
      )}
    </QueryState>
  );
}
