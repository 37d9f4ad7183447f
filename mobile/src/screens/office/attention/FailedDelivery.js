import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { dismissDelivery } from "../../../actions/deliveries";
import { Button, Divider, ListRow, Row } from "../../../components/common";
import { DeliveryRow } from "../../../components/documents/DeliveryRow";
import { SendDocumentSheet } from "../../../components/documents/SendDocumentSheet";
import { useAction } from "../../../hooks/useAction";
import { AttentionRowFrame } from "./AttentionGroup";

const DOCUMENT_ROUTES = {
  report: { name: "ReportDetail", paramName: "reportId", titleKey: "reports.report" },
  invoice: { name: "InvoiceDetail", paramName: "invoiceId", titleKey: "invoices.invoice" },
  credit_note: {
    name: "CreditNoteDetail",
    paramName: "creditNoteId",
    titleKey: "creditNotes.creditNote",
  },
  receipt: { name: "ReceiptDetail", paramName: "collectionId", titleKey: "collections.receipt" },
};

export function FailedDelivery({ group: delivery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismiss = useAction(dismissDelivery);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const route = DOCUMENT_ROUTES[delivery.document_type];
  return (
    <AttentionRowFrame>
      <ListRow
        icon="mail"
        tone="error"
        title={t(route.titleKey)}
        subtitle={delivery.site_name}
        onPress={() => navigation.navigate(route.name, { [route.paramName]: delivery.document_id })}
      />
      <Divider />
      <DeliveryRow delivery={delivery} />
      <Row>
        <Button
          size="compact"
          variant="secondary"
          label={t("attention.dismiss")}
          onPress={() => dismiss.run(delivery.id)}
        />
        <Button
          isFlexible
          size="compact"
          icon="paper-plane-outline"
          label={t("documents.sendAgain")}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <SendDocumentSheet
          documentType={delivery.document_type}
          document={{ id: delivery.document_id, intervention_id: delivery.intervention_id }}
          pdfSource={{ attachmentId: delivery.attachment_id }}
          recipients={delivery.recipients}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </AttentionRowFrame>
  );
}
