import { useTranslation } from "react-i18next";

import { Banner, RowCard, Screen, SectionHeader } from "../../components/common";
import { DeliverySection } from "../../components/documents/DeliverySection";
import { PdfButtons } from "../../components/documents/PdfButtons";
import { BillingTotalsCard } from "../../components/money/BillingTotalsCard";
import { InvoiceRow } from "../../components/money/InvoiceRow";
import { BilledWorkCard } from "../../components/money/PricedRows";
import { useInterventionAccess } from "../../components/money/useInterventionAccess";
import { buildCreditNotePdfSource } from "../../documents/money/pdfSources";
import { useFormat } from "../../hooks/useFormat";
import { useCreditNote } from "../../queries/invoices";

export function CreditNoteDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const creditNoteQuery = useCreditNote(route.params.creditNoteId);
  const { creditNote, invoice } = creditNoteQuery.data ?? {};
  const hasAccess = useInterventionAccess(invoice?.intervention_id);
  const pdfSource = creditNote && buildCreditNotePdfSource({ creditNote, invoice });
  // A credit note is priced at the currency and rates of its invoice.
  const billing = { ...invoice, ...creditNote };

  return (
    <Screen
      isNarrow
      title={t("creditNotes.creditNote")}
      subtitle={creditNote && (creditNote.number ?? t("reports.numberPending"))}
      query={creditNoteQuery}
      footer={creditNote && <PdfButtons pdfSource={pdfSource} />}
    >
      {() => (
        <>
          <BillingTotalsCard title={formatDate(creditNote.issue_date)} billing={billing} />
          <Banner title={t("creditNotes.reason")} message={creditNote.reason} />
          <BilledWorkCard billing={billing} />
          <SectionHeader title={t("creditNotes.correctedInvoice")} />
          <RowCard>
            <InvoiceRow invoice={invoice} />
          </RowCard>
          {Boolean(creditNote.number) && (
            <DeliverySection
              documentType="credit_note"
              document={creditNote}
              pdfSource={pdfSource}
              contactEmail={invoice.site?.contact_email}
              canSend={hasAccess}
            />
          )}
        </>
      )}
    </Screen>
  );
}
