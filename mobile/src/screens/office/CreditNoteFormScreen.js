import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { issueCreditNote } from "../../actions/creditNotes";
import { Banner, RowCard, Screen } from "../../components/common";
import {
  buildFieldRules,
  FormChoiceField,
  FormField,
  FormNumberField,
  FormScreen,
  FormTextField,
  getFieldRules,
} from "../../components/forms";
import { BillingTotalsCard } from "../../components/money/BillingTotalsCard";
import { QuantityRow } from "../../components/money/QuantityRow";
import { useMoneyFormat } from "../../components/money/useMoneyFormat";
import { useStore } from "../../context/StoreContext";
import { buildCredit, getUncreditedWork } from "../../domain/invoices";
import { parseReading } from "../../domain/numberInput";
import { useInvoiceDetails } from "../../queries/invoices";

/** Returns the part of `uncreditedWork` that the form's values select. */
function selectWork(uncreditedWork, { scope, quantities, minutes }) {
  if (scope === "whole") return uncreditedWork;
  const typedMinutes = Math.max(0, Math.trunc(parseReading(minutes) ?? 0));
  return {
    lines: uncreditedWork.lines
      .map((line) => ({ ...line, qty: Math.min(line.qty, quantities[line.id] ?? 0) }))
      .filter((line) => line.qty > 0),
    labour_minutes: Math.min(uncreditedWork.labour_minutes, typedMinutes),
  };
}

/** `value` maps line ids to the credited quantity. */
function QuantitiesField({ lines, currency, value, onChange }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat(currency);
  return (
    <RowCard>
      {lines.map((line) => (
        <QuantityRow
          key={line.id}
          title={line.name}
          caption={t("billing.quantityAtPrice", {
            qty: line.qty,
            price: formatAmount(line.unit_price_minor),
          })}
          value={value[line.id] ?? 0}
          maximum={line.qty}
          onChange={(qty) => onChange({ ...value, [line.id]: qty })}
        />
      ))}
    </RowCard>
  );
}

function CreditNoteForm({ invoice, creditNotes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const form = useForm({
    defaultValues: { scope: "whole", quantities: {}, minutes: "", reason: "" },
  });
  const values = useWatch({ control: form.control });
  const uncreditedWork = getUncreditedWork(invoice, creditNotes);
  const maximum = uncreditedWork.labour_minutes;
  const work = selectWork(uncreditedWork, values);
  const isPartial = values.scope === "part";

  async function saveCreditNote({ reason }) {
    const creditNoteId = await issueCreditNote(store, { invoiceId: invoice.id, work, reason });
    navigation.replace("CreditNoteDetail", { creditNoteId });
  }

  return (
    <FormScreen
      title={t("creditNotes.creditNote")}
      subtitle={invoice.number ? t("invoices.numbered", invoice) : t("reports.numberPending")}
      form={form}
      submitLabel={t("creditNotes.issue")}
      onSubmit={saveCreditNote}
    >
      <FormChoiceField
        name="scope"
        label={t("creditNotes.scope")}
        options={["whole", "part"].map((value) => ({
          value,
          label: t(`creditNotes.scopes.${value}`),
        }))}
      />
      {isPartial && uncreditedWork.lines.length > 0 && (
        <FormField
          component={QuantitiesField}
          name="quantities"
          lines={uncreditedWork.lines}
          currency={invoice.currency}
        />
      )}
      {isPartial && maximum > 0 && (
        <FormNumberField
          isInteger
          name="minutes"
          label={t("creditNotes.minutes")}
          detail={t("creditNotes.minutesLimit", { maximum })}
          placeholder="0"
          rules={buildFieldRules({ isInteger: true, minimum: 0, maximum })}
        />
      )}
      <FormTextField
        name="reason"
        label={t("creditNotes.reason")}
        hint={t("creditNotes.reasonHint")}
        rules={getFieldRules("CreditNoteCreate", "reason")}
      />
      <BillingTotalsCard
        title={t("creditNotes.creditNote")}
        billing={{ ...invoice, ...buildCredit(invoice, creditNotes, work) }}
      />
      <Banner tone="neutral" icon="lock-closed-outline" message={t("creditNotes.finalNotice")} />
    </FormScreen>
  );
}

export function CreditNoteFormScreen({ route }) {
  const { t } = useTranslation();
  const detailsQuery = useInvoiceDetails(route.params.invoiceId);
  if (detailsQuery.data) return <CreditNoteForm {...detailsQuery.data} />;
  return <Screen title={t("creditNotes.creditNote")} query={detailsQuery} />;
}
