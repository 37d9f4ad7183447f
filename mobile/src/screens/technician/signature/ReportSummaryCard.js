import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, KeyValueRow, ListRow, QueryState, Sheet } from "../../../components/common";
import { OutcomeTiles } from "../../../components/documents/OutcomeTiles";
import { usePlatform } from "../../../context/PlatformContext";
import { renderReport } from "../../../documents/report/reportHtml";
import { isInvoiceDue } from "../../../domain/billing";
import { countOutcomes } from "../../../domain/reports";
import { useFormat } from "../../../hooks/useFormat";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

function ReportPreviewSheet({ draft, imagesQuery, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { HtmlView } = usePlatform().documents;
  return (
    <Sheet isVisible layout="list" title={t("signature.preview")} onClose={onClose}>
      <View style={styles.preview}>
        <QueryState query={imagesQuery}>
          {(imageUriById) => <HtmlView html={renderReport({ ...draft, imageUriById })} />}
        </QueryState>
      </View>
    </Sheet>
  );
}

/** What is being signed: the report, which opens in full, its counts and the amount to invoice. */
export function ReportSummaryCard({ draft, imagesQuery }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatList, formatMoney } = useFormat();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { content, billing } = draft;
  const date = formatDate(content.prepared_at, "dayMonth", content.organisation.time_zone);
  const repairCount = content.defects.filter(({ state }) => state === "repaired").length;
  const amount = isInvoiceDue(billing)
    ? formatMoney(billing.total_minor, billing.currency)
    : t("signature.nothingToInvoice");

  return (
    <Card>
      <View style={styles.title}>
        <ListRow
          icon="document-text"
          title={t("reportDocument.title")}
          subtitle={joinDetails(date, formatList(content.technician_names))}
          accessibilityHint={t("signature.preview")}
          onPress={() => setIsPreviewOpen(true)}
        />
      </View>
      <OutcomeTiles counts={countOutcomes(content.inspections)} />
      {repairCount > 0 && <KeyValueRow label={t("signature.repairs")} value={repairCount} />}
      <KeyValueRow label={t("signature.toInvoice")} value={amount} />
      {isPreviewOpen && (
        <ReportPreviewSheet
          draft={draft}
          imagesQuery={imagesQuery}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  title: { marginTop: -spacing.md, marginBottom: -spacing.md },
  preview: {
    flex: 1,
    overflow: "hidden",
    marginHorizontal: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
