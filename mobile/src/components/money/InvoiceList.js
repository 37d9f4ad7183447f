import { useTranslation } from "react-i18next";

import { useInvoiceHistory, useInvoices } from "../../queries/invoices";
import { EmptyState, NoMatchState } from "../common";
import { MonthlyHistoryList } from "../documents/MonthlyHistoryList";
import { InvoiceRow } from "./InvoiceRow";

/** `filters` is `{ siteId, status, searchText }`. */
export function InvoiceList({ filters, onClearFilters }) {
  const { t } = useTranslation();
  const emptyState = Object.values(filters).some(Boolean) ? (
    <NoMatchState onClear={onClearFilters} />
  ) : (
    <EmptyState
      icon="receipt"
      title={t("invoices.emptyTitle")}
      message={t("invoices.emptyMessage")}
    />
  );
  return (
    <MonthlyHistoryList
      query={useInvoices(filters)}
      history={useInvoiceHistory(filters)}
      dateField="issue_date"
      localeKey="invoices"
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      empty={emptyState}
    />
  );
}
