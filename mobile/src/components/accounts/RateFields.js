import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatDecimalAmount, parseAmount, parseTaxRate } from "../../domain/money";
import { useRegionalOptions } from "../../queries/accounts";
import fieldLimits from "../../services/field-limits.json";
import { Banner } from "../common";
import { FormNumberField, FormSelectField, getFieldRules } from "../forms";

const EXAMPLE_AMOUNT_MINOR = 4000;

/** Converts the values of RateFields to the organisation's fields. */
export function parseRateFields({ currency, time_zone, taxRate, labourRate }) {
  return {
    currency,
    time_zone,
    tax_rate_pct: parseTaxRate(taxRate),
    labour_rate_minor: parseAmount(labourRate, currency),
  };
}

/** Always holds the current value, which may be an alias or predate the list. */
function buildOptions(namesByValue = {}, currentValue) {
  const names = currentValue ? { [currentValue]: currentValue, ...namesByValue } : namesByValue;
  return Object.entries(names).map(([value, label]) => ({
    value,
    label,
    description: value.replaceAll("_", " "),
  }));
}

/** The currency, rates and time zone of an organisation, inside a FormScreen. */
export function RateFields({ currencyHint, isCurrencyLocked }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const [currency, timeZone] = useWatch({ control, name: ["currency", "time_zone"] });
  const optionsQuery = useRegionalOptions();

  function validateLabourRate(text, values) {
    const amountMinor = parseAmount(text, values.currency);
    const { maximum } = fieldLimits.OrganisationCreate.labour_rate_minor;
    const example = formatDecimalAmount(EXAMPLE_AMOUNT_MINOR, values.currency);
    const isValid = amountMinor !== null && amountMinor <= maximum;
    return isValid || t("organisation.labourRateInvalid", { example });
  }

  return (
    <>
      {optionsQuery.isError && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t("organisation.optionsUnavailable")}
          action={{ label: t("common.retry"), onPress: () => optionsQuery.refetch() }}
        />
      )}
      <FormSelectField
        name="currency"
        rules={getFieldRules("OrganisationCreate", "currency")}
        label={t("organisation.currency")}
        icon="cash-outline"
        hint={isCurrencyLocked ? t("organisation.currencyLocked") : currencyHint}
        disabled={isCurrencyLocked}
        options={buildOptions(optionsQuery.data?.currencies, currency)}
      />
      <FormNumberField
        name="labourRate"
        rules={{ validate: validateLabourRate }}
        label={t("organisation.labourRate")}
        suffix={currency}
        selectTextOnFocus
      />
      <FormNumberField
        name="taxRate"
        rules={{
          validate: (text) => parseTaxRate(text) !== null || t("organisation.taxRateInvalid"),
        }}
        label={t("organisation.taxRate")}
        suffix="%"
        selectTextOnFocus
      />
      <FormSelectField
        name="time_zone"
        rules={getFieldRules("OrganisationCreate", "time_zone")}
        label={t("organisation.timeZone")}
        icon="globe-outline"
        hint={t("organisation.timeZoneHint")}
        options={buildOptions(optionsQuery.data?.time_zones, timeZone)}
      />
    </>
  );
}
