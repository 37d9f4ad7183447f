import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../../components/common";
import { useInterventionInvoice } from "../../queries/invoices";
import { PaymentForm } from "./collectPayment/PaymentForm";
import { PaymentRecorded } from "./collectPayment/PaymentRecorded";

export function CollectPaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const invoiceQuery = useInterventionInvoice(route.params.interventionId);
  const invoice = invoiceQuery.data;
  const [collectionId, setCollectionId] = useState(null);
  // The form stays if a colleague's payment settles the invoice meanwhile; it then refuses the amount.
  const [wasOutstanding, setWasOutstanding] = useState(false);
  if (invoice?.outstanding_minor > 0 && !wasOutstanding) setWasOutstanding(true);

  const title = t("collections.collect");
  if (!invoiceQuery.isSuccess) return <Screen title={title} query={invoiceQuery} />;

  const subtitle =
    invoice && (invoice.number ? t("invoices.numbered", invoice) : t("reports.numberPending"));
  if (collectionId) {
    return <PaymentRecorded title={title} subtitle={subtitle} collectionId={collectionId} />;
  }
  if (invoice && wasOutstanding) {
    return (
      <PaymentForm title={title} subtitle={subtitle} invoice={invoice} onSaved={setCollectionId} />
    );
  }
  return (
    <Screen title={title} subtitle={subtitle}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t("collections.nothingDueTitle")}
        message={t(invoice ? "collections.nothingDueMessage" : "collections.noInvoiceMessage")}
        action={{ label: t("common.done"), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
