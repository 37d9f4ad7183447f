import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSigningCheck } from "../../hooks/useSigningCheck";
import { useInterventionInvoice } from "../../queries/invoices";
import { Button, RowCard } from "../common";
import { InvoiceRow } from "./InvoiceRow";
import { useInterventionAccess } from "./useInterventionAccess";

/** Before signing it leads to the signature, which issues the invoice; after it, to the payment. */
export function CollectPaymentButton({ intervention, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interventionId = intervention.id;
  const { data: invoice } = useInterventionInvoice(interventionId);
  const hasAccess = useInterventionAccess(interventionId);
  const checkReadyToSign = useSigningCheck(interventionId);
  const canCollect = invoice
    ? hasAccess && invoice.outstanding_minor > 0
    : isEditable && intervention.is_billable;

  async function startCollection() {
    if (invoice) {
      navigation.navigate("CollectPayment", { interventionId });
    } else if (await checkReadyToSign()) {
      navigation.navigate("Signature", { interventionId, nextRoute: "CollectPayment" });
    }
  }

  return (
    <>
      {invoice && (
        <RowCard>
          <InvoiceRow invoice={invoice} title={t("invoices.invoice")} />
        </RowCard>
      )}
      {canCollect && (
        <Button
          variant="secondary"
          icon="cash-outline"
          label={t("collections.collect")}
          onPress={startCollection}
        />
      )}
    </>
  );
}
