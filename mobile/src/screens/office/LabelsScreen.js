import range from "lodash/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { assignLabelCodes } from "../../actions/labels";
import { Banner, Button, EmptyState, HeroCard, Screen, Text } from "../../components/common";
import { SelectField } from "../../components/forms";
import { LABEL_MARGINS, renderLabelSheets } from "../../documents/labelSheets";
import { buildPdfFileName } from "../../documents/pdfFiles";
import { LABELS_PER_PDF, LABELS_PER_SHEET } from "../../domain/labels";
import { usePdfActions } from "../../hooks/usePdfActions";
import { listLabelUnits, useLabelUnits } from "../../queries/labels";
import { LabelPreview } from "./labels/LabelPreview";
import { LabelScopeFields } from "./labels/LabelScopeFields";

function PdfIndexField({ totalCount, value, onChange }) {
  const { t } = useTranslation();
  const pdfCount = Math.ceil(totalCount / LABELS_PER_PDF);
  if (pdfCount <= 1) return null;
  const options = range(pdfCount).map((index) => ({
    value: index,
    label: t("labels.pdfNumber", { number: index + 1, pdfCount }),
  }));
  return (
    <SelectField
      label={t("labels.pdf")}
      hint={t("labels.pdfHint", { labelCount: LABELS_PER_PDF })}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function LabelSummary({ units }) {
  const { t } = useTranslation();
  if (units.length === 0) {
    return (
      <EmptyState
        icon="qr-code"
        title={t("labels.emptyTitle")}
        message={t("labels.emptyMessage")}
      />
    );
  }
  const newCodeCount = units.filter((unit) => !unit.qr_code).length;
  return (
    <>
      <HeroCard
        eyebrow={t("labels.sheetCount", { count: Math.ceil(units.length / LABELS_PER_SHEET) })}
        title={t("labels.labelCount", { count: units.length })}
      >
        <LabelPreview unit={units[0]} />
      </HeroCard>
      {newCodeCount > 0 && <Banner message={t("labels.newCodeCount", { count: newCodeCount })} />}
      <Text variant="caption">{t("labels.paperHint")}</Text>
    </>
  );
}

export function LabelsScreen({ route }) {
  const { t, i18n } = useTranslation();
  const [selection, setSelection] = useState({
    scope: { siteId: route.params?.siteId ?? null, equipmentIds: [] },
    pdfIndex: 0,
  });
  const { scope, pdfIndex } = selection;
  const unitsQuery = useLabelUnits(selection);
  const firstUnit = unitsQuery.data?.units[0];
  const title = t("labels.title");

  const pdf = usePdfActions({
    fileName: buildPdfFileName(title, scope.siteId ? firstUnit?.site_name : pdfIndex + 1),
    margins: LABEL_MARGINS,
    async renderHtml(store) {
      const units = await assignLabelCodes(store, await listLabelUnits(store, selection));
      return renderLabelSheets({ units, title, language: i18n.language });
    },
  });

  const footer = firstUnit && (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("common.share")}
        isLoading={pdf.share.isPending}
        disabled={pdf.open.isPending}
        onPress={() => pdf.share.run()}
      />
      <Button
        isFlexible
        icon="print-outline"
        label={t("labels.create")}
        isLoading={pdf.open.isPending}
        disabled={pdf.share.isPending}
        onPress={() => pdf.open.run()}
      />
    </>
  );
  return (
    <Screen isNarrow title={title} query={unitsQuery} footer={footer}>
      {({ units, totalCount }) => (
        <>
          <LabelScopeFields
            scope={scope}
            onChange={(newScope) => setSelection({ scope: newScope, pdfIndex: 0 })}
          />
          <PdfIndexField
            totalCount={totalCount}
            value={pdfIndex}
            onChange={(index) => setSelection({ scope, pdfIndex: index })}
          />
          <LabelSummary units={units} />
        </>
      )}
    </Screen>
  );
}
