import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { ListRow } from "../common";

/** Leads from a report to the invoice that its signing issued. */
export function IssuedInvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = useFormat().formatMoney(invoice.total_minor, invoice.currency);
  return (
    <ListRow
      icon="receipt"
      title={t("reports.invoiceOf", { amount })}
      subtitle={invoice.number ?? t("reports.numberPending")}
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
    />
  );
}
