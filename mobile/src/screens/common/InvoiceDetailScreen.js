import { useTranslation } from "react-i18next";

import { Banner, Button, ListRow, Row, RowCard, Screen } from "../../components/common";
import { DeliverySection } from "../../components/documents/DeliverySection";
import { PdfButtons } from "../../components/documents/PdfButtons";
import { InvoiceBalanceCard } from "../../components/money/InvoiceBalanceCard";
import { InvoiceStatusChip } from "../../components/money/InvoiceRow";
import { useInterventionAccess } from "../../components/money/useInterventionAccess";
import { useMoneyFormat } from "../../components/money/useMoneyFormat";
import { buildInvoicePdfSource } from "../../documents/money/pdfSources";
import { getDocumentReference } from "../../domain/reports";
import { isOfficeRole } from "../../domain/roles";
import { useFormat } from "../../hooks/useFormat";
import { useInvoiceDetails, useInvoiceRefetch } from "../../queries/invoices";
import { useCurrentUser } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { ChargesSection, CreditNotesSection, PaymentsSection } from "./invoices/InvoiceSections";

function InvoiceNotices({ invoice }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat(invoice.currency);
  return (
    <>
      {!invoice.number && (
        <Banner
          icon="hourglass-outline"
          message={t("invoices.pendingMessage", { reference: getDocumentReference(invoice.id) })}
        />
      )}
      {invoice.refundable_minor > 0 && (
        <Banner
          tone="warning"
          title={t("invoices.refundTitle", { amount: formatAmount(invoice.refundable_minor) })}
          message={t("invoices.refundMessage")}
        />
      )}
    </>
  );
}

export function InvoiceDetailScreen({ navigation, route }) {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { role } = useCurrentUser();
  const detailsQuery = useInvoiceDetails(invoiceId);
  const invoice = detailsQuery.data?.invoice;
  const interventionId = invoice?.intervention_id;
  const hasAccess = useInterventionAccess(interventionId);
  useInvoiceRefetch(invoice);

  const canCollect = hasAccess && invoice.outstanding_minor > 0;
  const pdfSource = invoice && buildInvoicePdfSource(invoice);
  const footer = canCollect ? (
    <Button
      isFlexible
      icon="cash-outline"
      label={t("collections.collect")}
      onPress={() => navigation.navigate("CollectPayment", { interventionId })}
    />
  ) : (
    invoice && <PdfButtons pdfSource={pdfSource} />
  );

  return (
    <Screen
      isNarrow
      title={t("invoices.invoice")}
      subtitle={invoice && (invoice.number ?? t("reports.numberPending"))}
      query={detailsQuery}
      footer={footer}
    >
      {({ collections, creditNotes }) => (
        <>
          <InvoiceBalanceCard invoice={invoice}>
            <Row>
              <InvoiceStatusChip status={invoice.status} />
            </Row>
          </InvoiceBalanceCard>
          <InvoiceNotices invoice={invoice} />
          {canCollect && (
            <Row gap="md">
              <PdfButtons pdfSource={pdfSource} openVariant="tinted" />
            </Row>
          )}
          <RowCard>
            <ListRow
              icon="business"
              title={invoice.customer.name}
              subtitle={joinDetails(invoice.customer.address, invoice.customer.tax_id)}
              onPress={() => navigation.navigate("SiteDetail", { siteId: invoice.site_id })}
            />
            <ListRow
              icon="construct"
              title={t("reports.visit")}
              subtitle={formatDate(invoice.issue_date)}
              onPress={() => navigation.navigate("Intervention", { interventionId })}
            />
          </RowCard>
          <ChargesSection invoice={invoice} />
          <PaymentsSection invoice={invoice} collections={collections} />
          <CreditNotesSection invoice={invoice} creditNotes={creditNotes} />
          {Boolean(invoice.number) && (
            <DeliverySection
              documentType="invoice"
              document={invoice}
              pdfSource={pdfSource}
              contactEmail={invoice.site?.contact_email}
              canSend={hasAccess}
            />
          )}
          {isOfficeRole(role) && invoice.status !== "credited" && (
            <Button
              variant="secondary"
              icon="arrow-undo-outline"
              label={t("creditNotes.issue")}
              onPress={() => navigation.navigate("CreditNoteForm", { invoiceId })}
            />
          )}
        </>
      )}
    </Screen>
  );
}
