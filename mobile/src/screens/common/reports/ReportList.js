import { useTranslation } from "react-i18next";

import { EmptyState, NoMatchState } from "../../../components/common";
import { MonthlyHistoryList } from "../../../components/documents/MonthlyHistoryList";
import { useReportHistory, useReports } from "../../../queries/reports";
import { ReportRow } from "./ReportRow";

/** `filters` is `{ siteId, status, searchText }`. */
export function ReportList({ filters, onClearFilters }) {
  const { t } = useTranslation();
  const emptyState = Object.values(filters).some(Boolean) ? (
    <NoMatchState onClear={onClearFilters} />
  ) : (
    <EmptyState
      icon="document-text"
      title={t("reports.emptyTitle")}
      message={t("reports.emptyMessage")}
    />
  );
  return (
    <MonthlyHistoryList
      query={useReports(filters)}
      history={useReportHistory(filters)}
      dateField="signed_at"
      localeKey="reports"
      renderItem={(report) => <ReportRow report={report} />}
      empty={emptyState}
    />
  );
}
