import { useState } from "react";
import { useTranslation } from "react-i18next";

import { reverseCollection } from "../../actions/collections";
import {
  Banner,
  Button,
  Card,
  HeroCard,
  KeyValueRow,
  RowCard,
  Screen,
} from "../../components/common";
import { DeliverySection } from "../../components/documents/DeliverySection";
import { PdfButtons } from "../../components/documents/PdfButtons";
import { InvoiceRow } from "../../components/money/InvoiceRow";
import { NoteSheet } from "../../components/money/NoteSheet";
import { useInterventionAccess } from "../../components/money/useInterventionAccess";
import { useMoneyFormat } from "../../components/money/useMoneyFormat";
import { buildReceiptPdfSource } from "../../documents/money/pdfSources";
import { getDocumentReference } from "../../domain/reports";
import { isOfficeRole } from "../../domain/roles";
import { useFormat } from "../../hooks/useFormat";
import { useReceipt } from "../../queries/collections";
import { useCurrentUser, useUsersById } from "../../queries/users";

function ReverseButton({ collection }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerTinted"
        icon="arrow-undo-outline"
        label={t("collections.reverse")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NoteSheet
          isDestructive
          title={t("collections.reverse")}
          message={t("collections.reverseMessage")}
          label={t("creditNotes.reason")}
          confirmLabel={t("collections.confirmReversal")}
          action={(store, reason) => reverseCollection(store, { collection, reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function Receipt({ collection, invoice, collectorName, pdfSource }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const formatAmount = useMoneyFormat(invoice.currency);
  const { role } = useCurrentUser();
  const hasAccess = useInterventionAccess(invoice.intervention_id);
  const isReversed = Boolean(collection.reversed_at);
  return (
    <>
      <HeroCard
        isAmount
        tone={isReversed ? "neutral" : "brand"}
        eyebrow={t(isReversed ? "collections.reversed" : "collections.received")}
        title={formatAmount(collection.amount_minor)}
        subtitle={formatDateTime(collection.collected_at)}
      />
      {isReversed && (
        <Banner
          tone="warning"
          title={t("collections.reversedOn", { date: formatDate(collection.reversed_at) })}
          message={collection.reversal_reason}
        />
      )}
      <Card>
        <KeyValueRow
          label={t("collections.method")}
          value={t(`collections.methods.${collection.method}`)}
        />
        {Boolean(collection.reference) && (
          <KeyValueRow label={t("collections.reference")} value={collection.reference} />
        )}
        <KeyValueRow label={t("collections.collectedBy")} value={collectorName} />
      </Card>
      <RowCard>
        <InvoiceRow invoice={invoice} />
      </RowCard>
      <DeliverySection
        documentType="receipt"
        document={collection}
        pdfSource={pdfSource}
        contactEmail={invoice.site?.contact_email}
        canSend={hasAccess && !isReversed}
      />
      {isOfficeRole(role) && !isReversed && <ReverseButton collection={collection} />}
    </>
  );
}

export function ReceiptDetailScreen({ route }) {
  const { collectionId } = route.params;
  const { t } = useTranslation();
  const receiptQuery = useReceipt(collectionId);
  const receipt = receiptQuery.data;
  const collectorName = useUsersById()[receipt?.collection.collected_by]?.name;
  const pdfSource = receipt && buildReceiptPdfSource({ ...receipt, collectorName });
  return (
    <Screen
      isNarrow
      title={t("collections.receipt")}
      subtitle={getDocumentReference(collectionId)}
      query={receiptQuery}
      footer={receipt && <PdfButtons pdfSource={pdfSource} />}
    >
      {() => <Receipt {...receipt} collectorName={collectorName} pdfSource={pdfSource} />}
    </Screen>
  );
}
