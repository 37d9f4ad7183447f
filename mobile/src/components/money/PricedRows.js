import { useTranslation } from "react-i18next";

import { calculateLineMinor, getLabourMinor } from "../../domain/invoices";
import { joinDetails } from "../../utils/formatter";
import { ListRow, RowCard, Text } from "../common";
import { useMoneyFormat } from "./useMoneyFormat";

/** `line` is `{ code, name, qty, unit_price_minor }`. */
export function PricedLineRow({ line, currency }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat(currency);
  const quantityText = t("billing.quantityAtPrice", {
    qty: Math.abs(line.qty),
    price: formatAmount(line.unit_price_minor),
  });
  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails(line.code, quantityText)}
      trailing={<Text variant="rowTitle">{formatAmount(calculateLineMinor(line))}</Text>}
    />
  );
}

export function LabourRow({ billing, onPress }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat(billing.currency);
  return (
    <ListRow
      title={t("billing.labour")}
      subtitle={t("billing.labourAtRate", {
        minutes: Math.abs(billing.labour_minutes),
        rate: formatAmount(billing.labour_rate_minor),
      })}
      trailing={<Text variant="rowTitle">{formatAmount(getLabourMinor(billing))}</Text>}
      onPress={onPress}
    />
  );
}

/** The lines and labour of an invoice or credit note; `children` are further rows. */
export function BilledWorkCard({ billing, children }) {
  return (
    <RowCard>
      {billing.lines.map((line) => (
        <PricedLineRow key={line.id} line={line} currency={billing.currency} />
      ))}
      {billing.labour_minutes !== 0 && <LabourRow billing={billing} />}
      {children}
    </RowCard>
  );
}
