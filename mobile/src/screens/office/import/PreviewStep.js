import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Card,
  CardList,
  Column,
  ErrorBanner,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  StatTile,
  StatusChip,
  Text,
  useConfirm,
} from "../../../components/common";
import { getEquipmentIconName } from "../../../domain/equipment";
import { useFormat } from "../../../hooks/useFormat";
import { useOrganisation } from "../../../queries/users";
import { getErrorMessage } from "../../../utils/errorMessages";
import { joinDetails } from "../../../utils/formatter";

function CellErrorRow({ error, columns }) {
  const { t } = useTranslation();
  const columnTitle =
    columns[error.column_index]?.title ?? (error.column && t(`imports.fields.${error.column}`));
  return (
    <ListRow
      icon="alert"
      tone="error"
      title={joinDetails(t("imports.preview.row", { number: error.row }), columnTitle)}
    >
      <Text variant="caption" color="textSecondary">
        {getErrorMessage(error)}
      </Text>
    </ListRow>
  );
}

function EquipmentPreviewRow({ row }) {
  const { formatDate } = useFormat();
  return (
    <ListRow
      icon={getEquipmentIconName(row.type)}
      title={row.type}
      subtitle={joinDetails(row.site, row.qr_code ?? row.serial)}
      trailing={
        row.next_due && <StatusChip tone="brand" label={formatDate(row.next_due, "medium")} />
      }
    />
  );
}

function PartPreviewRow({ row }) {
  const { formatMoney } = useFormat();
  const { currency } = useOrganisation();
  return (
    <ListRow
      icon="cube"
      title={row.name}
      subtitle={row.code}
      trailing={<Text variant="label">{formatMoney(row.unit_price, currency)}</Text>}
    />
  );
}

function PreviewSummary({ importState, validCount }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { counts, invalid_row_count: invalidCount } = importState.file.preview;
  return (
    <Column gap="md">
      <ErrorBanner error={importState.error} />
      {importState.isImporting && (
        <Card>
          <Text variant="rowTitle">
            {t("imports.preview.progress", {
              done: formatNumber(importState.importedCount),
              total: formatNumber(validCount),
            })}
          </Text>
          <ProgressBar
            value={importState.importedCount}
            total={validCount}
            label={t("imports.title")}
          />
        </Card>
      )}
      <Row>
        <StatTile
          tone="success"
          value={formatNumber(counts.new_count)}
          label={t("imports.preview.new")}
        />
        <StatTile
          tone="brand"
          value={formatNumber(counts.existing_count)}
          label={t("imports.preview.existing")}
        />
        <StatTile
          tone={invalidCount > 0 ? "error" : "neutral"}
          value={formatNumber(invalidCount)}
          label={t("imports.preview.invalid")}
        />
      </Row>
      {counts.new_site_count > 0 && (
        <Banner
          tone="brand"
          icon="business"
          message={t("imports.preview.newSites", { count: counts.new_site_count })}
        />
      )}
      {counts.overdue_count > 0 && (
        <Banner
          tone="warning"
          icon="alarm"
          message={t("imports.preview.overdue", { count: counts.overdue_count })}
        />
      )}
      {counts.undated_count > 0 && (
        <Banner
          tone="warning"
          icon="calendar"
          message={t("imports.preview.undated", { count: counts.undated_count })}
        />
      )}
    </Column>
  );
}

export function PreviewStep({ kind, importState }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { name, preview } = importState.file;
  const invalidCount = preview.invalid_row_count;
  const validCount = preview.row_count - invalidCount;
  const PreviewRow = kind === "parts" ? PartPreviewRow : EquipmentPreviewRow;
  const sections = [
    { key: "errors", title: t("imports.preview.errors"), items: preview.errors },
    { key: "rows", title: t("imports.preview.rows"), items: preview.rows },
  ]
    .filter(({ items }) => items.length > 0)
    .map((section) => ({
      ...section,
      items: section.items.map((value, index) => ({ id: `${section.key}-${index}`, value })),
    }));

  async function confirmImport() {
    const isConfirmed =
      invalidCount === 0 ||
      (await confirm({
        title: t("imports.preview.skipTitle", { count: invalidCount }),
        message: t("imports.preview.skipMessage"),
        confirmLabel: t("imports.preview.skipConfirm"),
      }));
    if (isConfirmed) {
      importState.importFile();
    }
  }

  return (
    <Screen
      title={t("imports.preview.title")}
      subtitle={name}
      layout="list"
      isNarrow
      onBack={importState.isImporting ? undefined : importState.editMapping}
      footer={
        <>
          {(invalidCount > 0 || validCount === 0) && (
            <Button
              variant="secondary"
              label={t("imports.preview.otherFile")}
              disabled={importState.isImporting}
              onPress={importState.chooseFile}
            />
          )}
          <Button
            isFlexible
            label={t("imports.preview.submit", { count: validCount })}
            disabled={validCount === 0}
            isLoading={importState.isImporting}
            onPress={confirmImport}
          />
        </>
      }
    >
      <CardList
        sections={sections}
        header={<PreviewSummary importState={importState} validCount={validCount} />}
        renderItem={({ value }, _index, section) =>
          section.key === "errors" ? (
            <CellErrorRow error={value} columns={preview.columns} />
          ) : (
            <PreviewRow row={value} />
          )
        }
      />
    </Screen>
  );
}
