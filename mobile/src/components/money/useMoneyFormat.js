import { useFormat } from "../../hooks/useFormat";
import { useOrganisation } from "../../queries/users";

/** Returns `formatAmount(amountMinor)` for `currency`, which defaults to the organisation's. */
export function useMoneyFormat(currency) {
  const { formatMoney } = useFormat();
  const organisation = useOrganisation();
  return (amountMinor) => formatMoney(amountMinor, currency ?? organisation.currency);
}
