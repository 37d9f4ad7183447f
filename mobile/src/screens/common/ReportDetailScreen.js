import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Card,
  HeroCard,
  KeyValueRow,
  ListRow,
  RowCard,
  Screen,
  SectionHeader,
  Text,
} from "../../components/common";
import { DeliverySection } from "../../components/documents/DeliverySection";
import { IssuedInvoiceRow } from "../../components/documents/IssuedInvoiceRow";
import { OutcomeTiles } from "../../components/documents/OutcomeTiles";
import { PdfButtons } from "../../components/documents/PdfButtons";
import { buildReportFileName } from "../../documents/report/reportFileName";
import { getDocumentReference } from "../../domain/reports";
import { canDoFieldWork } from "../../domain/roles";
import { useFormat } from "../../hooks/useFormat";
import { useUploadState } from "../../queries/attachmentFiles";
import { useReport } from "../../queries/reports";
import { usePresence } from "../../queries/syncState";
import { useCurrentUser, useOrganisation, useUsersById } from "../../queries/users";

function ReportNotices({ report }) {
  const { t } = useTranslation();
  const upload = useUploadState(report.pdf_attachment_id);
  return (
    <>
      {upload.state === "failed" && (
        <Banner
          tone="error"
          message={t("reports.uploadFailed")}
          action={{ label: t("common.retry"), onPress: upload.retry }}
        />
      )}
      {report.is_additional && (
        <Banner
          tone="warning"
          title={t("reports.additionalTitle")}
          message={t("reports.additionalMessage")}
        />
      )}
      {Boolean(report.absence_reason) && (
        <Banner
          tone="warning"
          title={t("reportDocument.customerNotAvailable")}
          message={report.absence_reason}
        />
      )}
    </>
  );
}

function RelatedRows({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoice } = report;
  return (
    <RowCard>
      <ListRow
        icon="clipboard"
        title={t("reports.visit")}
        subtitle={t("reports.visitHint")}
        onPress={() =>
          navigation.navigate("Intervention", { interventionId: report.intervention_id })
        }
      />
      {invoice && <IssuedInvoiceRow invoice={invoice} />}
    </RowCard>
  );
}

function RecordCard({ report }) {
  const { t } = useTranslation();
  const technician = useUsersById()[report.signed_by];
  return (
    <Card>
      <KeyValueRow label={t("reports.reference")} value={getDocumentReference(report.id)} />
      {technician && <KeyValueRow label={t("reports.takenBy")} value={technician.name} />}
      <Text>{t("reports.hash")}</Text>
      <Text selectable variant="captionStrong">
        {report.pdf_sha256}
      </Text>
      <Text variant="caption">{t("reports.hashHint")}</Text>
    </Card>
  );
}

export function ReportDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const user = useCurrentUser();
  const timeZone = useOrganisation().time_zone;
  const reportQuery = useReport(route.params.reportId);
  const report = reportQuery.data;
  const siteName = report?.site?.name;
  const pdfSource = report && {
    attachmentId: report.pdf_attachment_id,
    fileName: buildReportFileName({ reportId: report.id, siteName, t }),
  };
  // Loads the invoice of a report that came from older history.
  usePresence(report?.intervention_id);

  return (
    <Screen
      title={t("reports.report")}
      subtitle={siteName}
      query={reportQuery}
      footer={pdfSource && <PdfButtons pdfSource={pdfSource} />}
    >
      {() => (
        <>
          <HeroCard
            eyebrow={t("reportDocument.title")}
            title={formatDate(report.signed_at, "long", timeZone)}
            subtitle={t("reports.signedBy", {
              signerName: report.signer_name,
              time: formatTime(report.signed_at, timeZone),
            })}
          />
          <ReportNotices report={report} />
          <OutcomeTiles counts={report} />
          <RelatedRows report={report} />
          <DeliverySection
            documentType="report"
            document={report}
            pdfSource={pdfSource}
            contactEmail={report.site?.contact_email}
            canSend={canDoFieldWork(user.role)}
          />
          <SectionHeader title={t("reports.record")} />
          <RecordCard report={report} />
        </>
      )}
    </Screen>
  );
}
