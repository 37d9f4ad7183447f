import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterChip, FilterChipRow, Screen, SearchField, TabStrip } from "../../components/common";
import { SitePickerSheet } from "../../components/forms/SitePicker";
import { InvoiceList } from "../../components/money/InvoiceList";
import { canReadPrices } from "../../domain/roles";
import { REPORT_STATUS_FILTERS } from "../../queries/reports";
import { useCurrentUser } from "../../queries/users";
import { ReportList } from "./reports/ReportList";

function SiteFilterChip({ site, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FilterChip
        icon="business-outline"
        label={site?.name ?? t("reports.allSites")}
        trailingIcon={site ? "close" : "chevron-down"}
        isSelected={Boolean(site)}
        onPress={() => (site ? onChange(null) : setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <SitePickerSheet
          selectedIds={[]}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(selectedSite) => {
            onChange(selectedSite);
            setIsPickerOpen(false);
          }}
        />
      )}
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [segment, setSegment] = useState("reports");
  const [typedText, setTypedText] = useState("");
  const [site, setSite] = useState(null);
  const [status, setStatus] = useState(null);
  const searchText = useDeferredValue(typedText.trim());
  const siteId = site?.id ?? null;
  const isShowingReports = segment === "reports";

  function clearFilters() {
    setTypedText("");
    setSite(null);
    setStatus(null);
  }

  const segments = ["reports", "invoices"].map((value) => ({
    value,
    label: t(`reports.${value}`),
  }));
  const toolbar = (
    <>
      {canReadPrices(user.role) && (
        <TabStrip tabs={segments} value={segment} onChange={setSegment} />
      )}
      <SearchField value={typedText} onChange={setTypedText} />
      <FilterChipRow>
        <SiteFilterChip site={site} onChange={setSite} />
        {isShowingReports &&
          REPORT_STATUS_FILTERS.map((filter) => (
            <FilterChip
              key={filter}
              label={t(
                filter === "defects" ? "reports.withDefects" : `documents.sendStates.${filter}`,
              )}
              isSelected={filter === status}
              onPress={() => setStatus(filter === status ? null : filter)}
            />
          ))}
      </FilterChipRow>
    </>
  );

  return (
    <Screen title={t("navigation.reportsAndInvoices")} layout="list" toolbar={toolbar}>
      {isShowingReports ? (
        <ReportList filters={{ siteId, status, searchText }} onClearFilters={clearFilters} />
      ) : (
        <InvoiceList siteId={siteId} searchText={searchText} />
      )}
    </Screen>
  );
}
