import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { joinDetails } from "../../utils/formatter";
import { Column, ListRow, StatusChip, Text } from "../common";
import { useMoneyFormat } from "./useMoneyFormat";

const STATUS_APPEARANCES = {
  issued: { tone: "brand", icon: "time-outline" },
  partly_paid: { tone: "warning", icon: "pie-chart-outline" },
  paid: { tone: "success", icon: "checkmark" },
  credited: { tone: "neutral", icon: "arrow-undo-outline" },
};

export function InvoiceStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`invoices.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

/** `invoice` is a result of `getInvoice`. The title defaults to the site's name. */
export function InvoiceRow({ invoice, title = invoice.site?.name ?? invoice.customer.name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const formatAmount = useMoneyFormat(invoice.currency);
  const trailing = (
    <Column gap="xs" style={{ alignItems: "flex-end" }}>
      <Text variant="rowTitle">{formatAmount(invoice.total_minor)}</Text>
      <InvoiceStatusChip status={invoice.status} />
    </Column>
  );
  return (
    <ListRow
      recordId={invoice.id}
      title={title}
      subtitle={joinDetails(
        invoice.number ?? t("reports.numberPending"),
        formatDate(invoice.issue_date, "short"),
      )}
      trailing={trailing}
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
    >
      {invoice.status === "partly_paid" && (
        <Text variant="captionStrong" tone="warning">
          {t("invoices.stillToPay", { amount: formatAmount(invoice.outstanding_minor) })}
        </Text>
      )}
    </ListRow>
  );
}
