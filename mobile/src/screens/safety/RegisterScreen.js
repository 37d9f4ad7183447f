import isEqual from "lodash/isEqual";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  FilterChip,
  FilterChipRow,
  KeyValueRow,
  QueryState,
  Screen,
} from "../../components/common";
import { PdfButtons } from "../../components/documents/PdfButtons";
import { DateField } from "../../components/forms";
import { SitePicker } from "../../components/forms/SitePicker";
import { loadLogoUri } from "../../documents/inlineImages";
import { buildPdfFileName } from "../../documents/pdfFiles";
import { renderRegisterHtml } from "../../documents/register/registerHtml";
import { findPeriodError, getPeriodPresets, summarizeRegister } from "../../domain/registers";
import { UNIT_STATE_TONES } from "../../domain/unitStates";
import { useFormat } from "../../hooks/useFormat";
import { useSpreadsheetDownload } from "../../hooks/useSpreadsheetDownload";
import { useRegister } from "../../queries/registers";
import { useSyncStatus } from "../../queries/syncState";
import { useToday } from "../../queries/useToday";

function buildPdfSource(register, { language, t }) {
  return {
    fileName: buildPdfFileName(t("register.title"), register.to_date, register.site_name),
    async renderHtml(store) {
      const organisation = await store.getOrganisation();
      const logoUri = await loadLogoUri(store, organisation);
      return renderRegisterHtml(register, { organisation, logoUri, language });
    },
  };
}

function PeriodFields({ period, presets, error, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <FilterChipRow>
        {Object.entries(presets).map(([name, preset]) => (
          <FilterChip
            key={name}
            label={t(`register.periods.${name}`)}
            isSelected={isEqual(preset, period)}
            onPress={() => onChange(preset)}
          />
        ))}
      </FilterChipRow>
      {["from", "to"].map((name) => (
        <DateField
          key={name}
          label={t(`register.${name}`)}
          value={period[name]}
          onChange={(date) => onChange({ ...period, [name]: date })}
        />
      ))}
      {error && <Banner tone="error" message={t(`register.periodErrors.${error}`)} />}
    </>
  );
}

function RegisterSummary({ register, siteId, fileName }) {
  const { t, i18n } = useTranslation();
  const { formatNumber } = useFormat();
  const download = useSpreadsheetDownload();
  const hasPendingEntries = useSyncStatus((status) => status.pendingCount > 0);
  const summary = summarizeRegister(register);
  const request = {
    url: `/sites/${siteId}/register/spreadsheet`,
    params: { from: register.from_date, to: register.to_date, language: i18n.language },
    fileStem: fileName.replace(/\.pdf$/, ""),
    format: "xlsx",
  };
  return (
    <>
      {hasPendingEntries && <Banner tone="warning" message={t("register.pendingHint")} />}
      <Card>
        <KeyValueRow label={t("register.units")} value={formatNumber(summary.unitCount)} />
        <KeyValueRow label={t("register.checks")} value={formatNumber(summary.checkCount)} />
        <KeyValueRow label={t("register.reports")} value={formatNumber(summary.reportCount)} />
        {["overdue", "defective", "not_reached"].map((state) => (
          <KeyValueRow
            key={state}
            label={t(`deadlines.states.${state}`)}
            value={formatNumber(summary[state])}
            tone={summary[state] > 0 ? UNIT_STATE_TONES[state] : undefined}
          />
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t("register.shareSpreadsheet")}
        isLoading={download.isPending}
        onPress={() => download.mutate(request)}
      />
    </>
  );
}

export function RegisterScreen({ route }) {
  const { t, i18n } = useTranslation();
  const presets = getPeriodPresets(useToday());
  const [siteId, setSiteId] = useState(route.params?.siteId ?? null);
  const [period, setPeriod] = useState(presets.twelveMonths);
  const periodError = findPeriodError(period);
  const request = siteId && !periodError ? { siteId, ...period } : null;
  const registerQuery = useRegister(request);
  const register = registerQuery.data;
  const pdfSource = register && buildPdfSource(register, { language: i18n.language, t });

  return (
    <Screen
      isNarrow
      title={t("register.title")}
      footer={pdfSource && <PdfButtons pdfSource={pdfSource} />}
    >
      <SitePicker value={siteId} onChange={setSiteId} />
      <PeriodFields period={period} presets={presets} error={periodError} onChange={setPeriod} />
      {!siteId && (
        <EmptyState
          isCompact
          icon="book"
          title={t("register.emptyTitle")}
          message={t("register.emptyMessage")}
        />
      )}
      {request && (
        <QueryState query={registerQuery}>
          {() => (
            <RegisterSummary register={register} siteId={siteId} fileName={pdfSource.fileName} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
