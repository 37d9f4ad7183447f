import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/formatter";
import { HeroCard } from "../common";
import { useMoneyFormat } from "./useMoneyFormat";

/** What is still to pay, or the total of an invoice that asks for nothing more. */
export function InvoiceBalanceCard({ invoice, children }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat(invoice.currency);
  const isOutstanding = invoice.outstanding_minor > 0;
  const progressText = joinDetails(
    t("invoices.paidOfTotal", {
      paid: formatAmount(invoice.collected_minor),
      total: formatAmount(invoice.total_minor),
    }),
    invoice.credited_minor > 0 &&
      t("invoices.creditedAmount", { amount: formatAmount(invoice.credited_minor) }),
  );
  return (
    <HeroCard
      isAmount
      eyebrow={t(isOutstanding ? "invoices.outstanding" : "invoices.invoiceTotal")}
      title={formatAmount(isOutstanding ? invoice.outstanding_minor : invoice.total_minor)}
      subtitle={progressText}
    >
      {children}
    </HeroCard>
  );
}
