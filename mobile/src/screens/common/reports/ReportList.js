import groupBy from "lodash/groupBy";
import { useTranslation } from "react-i18next";

import {
  Button,
  CardList,
  EmptyState,
  NoMatchState,
  QueryState,
  Skeleton,
  Text,
} from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { useReportHistory, useReports } from "../../../queries/reports";
import { ReportRow } from "./ReportRow";

function HistoryFooter({ history }) {
  const { t } = useTranslation();
  if (!history.isError && !history.hasNextPage) return null;
  return (
    <>
      {history.isError && (
        <Text variant="caption" align="center">
          {t("reports.historyUnavailable")}
        </Text>
      )}
      <Button
        variant="text"
        label={t("reports.loadOlder")}
        isLoading={history.isFetching}
        onPress={() => (history.hasNextPage ? history.fetchNextPage() : history.refetch())}
      />
    </>
  );
}

/** The device's reports by month. Scrolling to the end loads older ones from the server. */
export function ReportList({ filters, onClearFilters }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const reportsQuery = useReports(filters);
  const history = useReportHistory(filters);
  const isFiltered = Object.values(filters).some(Boolean);

  function loadNextPage() {
    reportsQuery.fetchNextPage();
    if (history.hasNextPage && !history.isFetching && !history.isError) history.fetchNextPage();
  }

  function groupByMonth(reports) {
    const reportsByMonth = groupBy(reports, (report) => formatDate(report.signed_at, "month"));
    return Object.entries(reportsByMonth).map(([title, items]) => ({ title, items }));
  }

  const emptyState = isFiltered ? (
    <NoMatchState onClear={onClearFilters} />
  ) : (
    <EmptyState
      icon="document-text"
      title={t("reports.emptyTitle")}
      message={t("reports.emptyMessage")}
    />
  );
  return (
    <QueryState query={reportsQuery} loading={<CardList empty={<Skeleton />} />}>
      {(reports) => (
        <CardList
          sections={groupByMonth(reports)}
          sectionVariant="eyebrow"
          renderItem={(report) => <ReportRow report={report} />}
          empty={emptyState}
          footer={<HistoryFooter history={history} />}
          onEndReached={loadNextPage}
        />
      )}
    </QueryState>
  );
}
