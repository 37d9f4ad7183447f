import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Row, RowCard, Screen } from "../../../components/common";
import { PdfButtons } from "../../../components/documents/PdfButtons";
import { SendDocumentSheet } from "../../../components/documents/SendDocumentSheet";
import { InvoiceRow } from "../../../components/money/InvoiceRow";
import { useMoneyFormat } from "../../../components/money/useMoneyFormat";
import { buildReceiptPdfSource } from "../../../documents/money/pdfSources";
import { useLeaveVisitAction } from "../../../hooks/useLeaveVisitAction";
import { useReceipt } from "../../../queries/collections";
import { useCurrentUser } from "../../../queries/users";
import { joinDetails } from "../../../utils/formatter";

function Confirmation({ collection, invoice }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat(invoice.currency);
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  const collectorName = useCurrentUser().name;
  const pdfSource = buildReceiptPdfSource({ collection, invoice, collectorName });
  const contactEmail = invoice.site?.contact_email;
  return (
    <EmptyState
      icon="checkmark"
      tone="success"
      title={t("collections.receivedTitle", { amount: formatAmount(collection.amount_minor) })}
      message={joinDetails(t(`collections.methods.${collection.method}`), collection.reference)}
    >
      <RowCard>
        <InvoiceRow invoice={invoice} />
      </RowCard>
      <Button
        variant="tinted"
        icon="paper-plane-outline"
        label={t("collections.sendReceipt")}
        onPress={() => setIsSendSheetOpen(true)}
      />
      <Row gap="md">
        <PdfButtons pdfSource={pdfSource} openVariant="secondary" />
      </Row>
      {isSendSheetOpen && (
        <SendDocumentSheet
          documentType="receipt"
          document={collection}
          pdfSource={pdfSource}
          recipients={contactEmail ? [contactEmail] : []}
          onClose={() => setIsSendSheetOpen(false)}
        />
      )}
    </EmptyState>
  );
}

export function PaymentRecorded({ collectionId, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receiptQuery = useReceipt(collectionId);
  const { roundId } = useRoute().params;
  // After a partial payment, the technician returns to the visit, where the rest can be collected.
  const isSettled = receiptQuery.data?.invoice.outstanding_minor === 0;
  const footer = <Button isFlexible {...useLeaveVisitAction(isSettled ? roundId : null)} />;

  // A collection disappears from the store when the server refuses it.
  if (receiptQuery.data === null) {
    return (
      <Screen isNarrow footer={footer} {...screenProps}>
        <EmptyState
          icon="alert"
          tone="warning"
          title={t("collections.refusedTitle")}
          message={t("collections.refusedMessage")}
          secondaryAction={{ label: t("sync.title"), onPress: () => navigation.replace("SyncLog") }}
        />
      </Screen>
    );
  }
  return (
    <Screen isNarrow query={receiptQuery} footer={footer} {...screenProps}>
      {(receipt) => <Confirmation {...receipt} />}
    </Screen>
  );
}
