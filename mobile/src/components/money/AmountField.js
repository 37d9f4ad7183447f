import { formatDecimalAmount, parseAmount } from "../../domain/money";
import { i18n } from "../../i18n";
import fieldLimits from "../../services/field-limits.json";
import { FormNumberField } from "../forms";

const EXAMPLE_AMOUNT_MINOR = 3540;
const MAX_AMOUNT_MINOR = fieldLimits.PartCreate.unit_price_minor.maximum;

/**
 * A form field whose value is the typed text of an amount; read it with `parseAmount`.
 * `findAmountError(amountMinor)` returns the message of a further rule that the amount breaks.
 */
export function AmountField({ currency, findAmountError, ...fieldProps }) {
  function validateAmount(text) {
    const amountMinor = parseAmount(text, currency);
    if (amountMinor === null || amountMinor > MAX_AMOUNT_MINOR) {
      const example = formatDecimalAmount(EXAMPLE_AMOUNT_MINOR, currency);
      return i18n.t("billing.amountInvalid", { example });
    }
    return findAmountError?.(amountMinor) ?? true;
  }

  return (
    <FormNumberField
      selectTextOnFocus
      suffix={currency}
      rules={{ validate: validateAmount }}
      {...fieldProps}
    />
  );
}
