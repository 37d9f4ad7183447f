import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  ErrorBanner,
  HeroCard,
  ListRow,
  RowCard,
  Screen,
  SectionHeader,
  TabStrip,
} from "../../../components/common";
import { useSpreadsheetDownload } from "../../../hooks/useSpreadsheetDownload";
import { useSyncStatus } from "../../../queries/syncState";

const KINDS = ["equipment", "parts"];
const DOWNLOADS = [
  { key: "template", icon: "document-outline", format: "xlsx", params: { is_template: true } },
  { key: "xlsx", icon: "grid", format: "xlsx" },
  { key: "csv", icon: "document-text", format: "csv" },
];

export function FileStep({ kind, onKindChange, importState }) {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const download = useSpreadsheetDownload();

  return (
    <Screen
      title={t("imports.title")}
      isNarrow
      toolbar={
        <TabStrip
          tabs={KINDS.map((value) => ({ value, label: t(`imports.${value}.tab`) }))}
          value={kind}
          onChange={importState.isReading ? () => {} : onKindChange}
        />
      }
      footer={
        <Button
          isFlexible
          icon="folder-open-outline"
          label={t("imports.chooseFile")}
          isLoading={importState.isReading}
          onPress={importState.chooseFile}
        />
      }
    >
      <ErrorBanner error={importState.error} />
      {!isOnline && !importState.error && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t("imports.offline")} />
      )}
      <HeroCard
        eyebrow={t("imports.formats")}
        title={t(`imports.${kind}.headline`)}
        subtitle={t(`imports.${kind}.description`)}
      />
      <SectionHeader title={t("imports.downloads.title")} />
      <RowCard>
        {DOWNLOADS.map(({ key, icon, format, params }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`imports.downloads.${key}.title`)}
            subtitle={
              download.isPending && download.variables.key === key
                ? t("imports.downloads.preparing")
                : t(`imports.downloads.${key}.description`)
            }
            onPress={() =>
              download.mutate({ key, url: `/exports/${kind}`, params, fileStem: kind, format })
            }
          />
        ))}
      </RowCard>
    </Screen>
  );
}
