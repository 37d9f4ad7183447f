import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Column, FilterChip, FilterChipRow, Screen } from "../../components/common";
import { ChoiceField, DateField } from "../../components/forms";
import { addDaysToDate, addMonthsToDate, countDaysBetween } from "../../domain/dates";
import { useSpreadsheetDownload } from "../../hooks/useSpreadsheetDownload";
import { useSyncStatus } from "../../queries/syncState";
import { useToday } from "../../queries/useToday";

const MAX_DAY_COUNT = 366;

function buildPeriodPresets(today) {
  const monthStart = `${today.slice(0, "YYYY-MM".length)}-01`;
  return {
    thisMonth: { from: monthStart, to: today },
    lastMonth: { from: addMonthsToDate(monthStart, -1), to: addDaysToDate(monthStart, -1) },
    thisYear: { from: `${today.slice(0, "YYYY".length)}-01-01`, to: today },
  };
}

function findPeriodErrorKey({ from, to }) {
  if (to < from) return "accounting.periodReversed";
  return countDaysBetween(from, to) >= MAX_DAY_COUNT ? "accounting.periodTooLong" : null;
}

export function AccountingExportScreen() {
  const { t } = useTranslation();
  const presets = buildPeriodPresets(useToday());
  const [period, setPeriod] = useState({ presetName: "thisMonth", ...presets.thisMonth });
  const [format, setFormat] = useState("xlsx");
  const [table, setTable] = useState("invoices");
  const isOnline = useSyncStatus((status) => status.isOnline);
  const download = useSpreadsheetDownload();
  const { from, to } = period;
  const errorKey = findPeriodErrorKey(period);
  const buildOptions = (group, values) =>
    values.map((value) => ({ value, label: t(`accounting.${group}.${value}`) }));

  function exportPeriod() {
    const fileStem = `${format === "csv" ? table : "accounting"}-${from}-${to}`;
    download.mutate({ url: "/exports/accounting", params: { from, to, table }, fileStem, format });
  }

  const footer = (
    <Button
      isFlexible
      icon="download-outline"
      label={t("accounting.export")}
      disabled={errorKey !== null}
      isLoading={download.isPending}
      onPress={exportPeriod}
    />
  );
  return (
    <Screen isNarrow title={t("navigation.accountingExport")} footer={footer}>
      <Column gap="lg">
        {!isOnline && (
          <Banner tone="warning" icon="cloud-offline-outline" message={t("accounting.offline")} />
        )}
        <FilterChipRow>
          {Object.entries(presets).map(([presetName, preset]) => (
            <FilterChip
              key={presetName}
              label={t(`accounting.presets.${presetName}`)}
              isSelected={presetName === period.presetName}
              onPress={() => setPeriod({ presetName, ...preset })}
            />
          ))}
        </FilterChipRow>
        <DateField
          label={t("accounting.from")}
          value={from}
          onChange={(date) => setPeriod({ from: date, to })}
        />
        <DateField
          label={t("accounting.to")}
          value={to}
          error={errorKey && t(errorKey)}
          onChange={(date) => setPeriod({ from, to: date })}
        />
        <ChoiceField
          label={t("accounting.format")}
          hint={t(`accounting.formatHints.${format}`)}
          options={buildOptions("formats", ["xlsx", "csv"])}
          value={format}
          onChange={setFormat}
        />
        {format === "csv" && (
          <ChoiceField
            label={t("accounting.table")}
            options={buildOptions("tables", ["invoices", "collections"])}
            value={table}
            onChange={setTable}
          />
        )}
        <Banner message={t("accounting.corrections")} />
      </Column>
    </Screen>
  );
}
