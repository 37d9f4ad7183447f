import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterChip, FilterChipRow, Screen, SearchField, TabStrip } from "../../components/common";
import { InvoiceList } from "../../components/money/InvoiceList";
import { SiteFilterChip } from "../../components/sites/SiteFilterChip";
import { INVOICE_STATUSES } from "../../domain/invoices";
import { canReadPrices } from "../../domain/roles";
import { REPORT_STATUS_FILTERS } from "../../queries/reports";
import { useCurrentUser } from "../../queries/users";
import { ReportList } from "./reports/ReportList";

export function ReportsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [segment, setSegment] = useState("reports");
  const [typedText, setTypedText] = useState("");
  const [siteId, setSiteId] = useState(null);
  const [status, setStatus] = useState(null);
  const searchText = useDeferredValue(typedText.trim());
  const isShowingReports = segment === "reports";
  const List = isShowingReports ? ReportList : InvoiceList;

  function changeSegment(value) {
    setSegment(value);
    setStatus(null);
  }

  function getStatusLabel(filter) {
    if (!isShowingReports) return t(`invoices.statuses.${filter}`);
    return t(filter === "defects" ? "reports.withDefects" : `documents.sendStates.${filter}`);
  }

  function clearFilters() {
    setTypedText("");
    setSiteId(null);
    setStatus(null);
  }

  const segments = ["reports", "invoices"].map((value) => ({
    value,
    label: t(`reports.${value}`),
  }));
  const toolbar = (
    <>
      {canReadPrices(user.role) && (
        <TabStrip tabs={segments} value={segment} onChange={changeSegment} />
      )}
      <SearchField value={typedText} onChange={setTypedText} />
      <FilterChipRow>
        <SiteFilterChip siteId={siteId} onChange={setSiteId} />
        {(isShowingReports ? REPORT_STATUS_FILTERS : INVOICE_STATUSES).map((filter) => (
          <FilterChip
            key={filter}
            label={getStatusLabel(filter)}
            isSelected={filter === status}
            onPress={() => setStatus(filter === status ? null : filter)}
          />
        ))}
      </FilterChipRow>
    </>
  );

  return (
    <Screen title={t("navigation.reportsAndInvoices")} layout="list" toolbar={toolbar}>
      <List filters={{ siteId, status, searchText }} onClearFilters={clearFilters} />
    </Screen>
  );
}
