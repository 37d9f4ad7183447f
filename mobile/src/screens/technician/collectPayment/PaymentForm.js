import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { recordCollection } from "../../../actions/collections";
import {
  FormChoiceField,
  FormScreen,
  FormTextField,
  getFieldRules,
} from "../../../components/forms";
import { AmountField } from "../../../components/money/AmountField";
import { METHOD_ICONS } from "../../../components/money/CollectionRow";
import { InvoiceBalanceCard } from "../../../components/money/InvoiceBalanceCard";
import { useMoneyFormat } from "../../../components/money/useMoneyFormat";
import { useStore } from "../../../context/StoreContext";
import { PAYMENT_METHODS } from "../../../domain/collections";
import { formatDecimalAmount, parseAmount } from "../../../domain/money";
import { playHaptic } from "../../../utils/haptics";

/** `onSaved` receives the id of the collection. */
export function PaymentForm({ invoice, onSaved, ...screenProps }) {
  const { t } = useTranslation();
  const store = useStore();
  const { currency, outstanding_minor: outstandingMinor } = invoice;
  const formatAmount = useMoneyFormat(currency);
  const form = useForm({
    mode: "onChange",
    defaultValues: {
      amount: formatDecimalAmount(outstandingMinor, currency),
      method: "cash",
      reference: "",
    },
  });
  const selectedMethod = useWatch({ control: form.control, name: "method" });

  function findAmountError(amountMinor) {
    if (amountMinor === 0) return t("collections.amountZero");
    if (amountMinor <= outstandingMinor) return undefined;
    return t("collections.amountTooHigh", { amount: formatAmount(outstandingMinor) });
  }

  async function savePayment({ amount, method, reference }) {
    const amountMinor = parseAmount(amount, currency);
    const input = { invoiceId: invoice.id, amountMinor, method, reference };
    onSaved(await recordCollection(store, input));
    playHaptic("success");
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t("collections.record")}
      onSubmit={savePayment}
    >
      <InvoiceBalanceCard invoice={invoice} />
      <AmountField
        isLarge
        name="amount"
        label={t("collections.amount")}
        currency={currency}
        findAmountError={findAmountError}
      />
      <FormChoiceField
        name="method"
        label={t("collections.method")}
        hint={selectedMethod === "card_terminal" ? t("collections.cardHint") : undefined}
        options={PAYMENT_METHODS.map((method) => ({
          value: method,
          label: t(`collections.methods.${method}`),
          icon: METHOD_ICONS[method],
        }))}
      />
      <FormTextField
        name="reference"
        label={t("collections.reference")}
        placeholder={t("common.optional")}
        autoCorrect={false}
        rules={getFieldRules("CollectionCreate", "reference")}
      />
    </FormScreen>
  );
}
