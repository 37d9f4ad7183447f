import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { createUseStyles } from "../../styles";
import { HeroCard, KeyValueRow } from "../common";
import { useMoneyFormat } from "./useMoneyFormat";

/** The net amount, tax and total of an estimate or credit note. */
export function BillingTotalsCard({ title, billing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const formatAmount = useMoneyFormat(billing.currency);
  const taxLabel = t("billing.tax", { rate: formatNumber(billing.tax_rate_pct) });
  return (
    <HeroCard eyebrow={title}>
      <KeyValueRow isOnBrand label={t("billing.net")} value={formatAmount(billing.net_minor)} />
      <KeyValueRow isOnBrand label={taxLabel} value={formatAmount(billing.tax_minor)} />
      <View style={styles.divider} />
      <KeyValueRow
        isOnBrand
        isTotal
        label={t("billing.total")}
        value={formatAmount(billing.total_minor)}
      />
    </HeroCard>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  divider: { height: 1, opacity: 0.3, backgroundColor: colors.onBrand },
}));
