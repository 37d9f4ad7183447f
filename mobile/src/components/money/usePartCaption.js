import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/formatter";
import { useMoneyFormat } from "./useMoneyFormat";

/** Returns `getPartCaption(part)`, which gives "PG-23 · €15.00 · 38 in stock". */
export function usePartCaption() {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat();
  return ({ code, unit_price_minor: priceMinor, stock = null }) =>
    joinDetails(
      code,
      formatAmount(priceMinor),
      stock !== null && (stock > 0 ? t("parts.inStock", { stock }) : t("parts.outOfStock")),
    );
}
