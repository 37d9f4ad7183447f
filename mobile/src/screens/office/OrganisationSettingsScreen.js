import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { updateOrganisation } from "../../actions/organisation";
import { AdminOnly } from "../../components/accounts/AdminOnly";
import { LogoField } from "../../components/accounts/LogoField";
import { parseRateFields, RateFields } from "../../components/accounts/RateFields";
import { Screen, SectionHeader, showToast, Skeleton } from "../../components/common";
import { FormField, FormScreen, FormTextField, getFieldRules } from "../../components/forms";
import { useStore } from "../../context/StoreContext";
import { formatDecimalAmount } from "../../domain/money";
import { useHasInvoices } from "../../queries/accounts";
import { useOrganisation } from "../../queries/users";

function buildFormValues(organisation) {
  const { name, currency, time_zone, logo_attachment_id: attachmentId } = organisation;
  return {
    name,
    currency,
    time_zone,
    address: organisation.address ?? "",
    tax_id: organisation.tax_id ?? "",
    logo: attachmentId ? { attachmentId } : null,
    taxRate: organisation.tax_rate_pct,
    labourRate: formatDecimalAmount(organisation.labour_rate_minor, currency),
  };
}

function OrganisationForm({ onSaved }) {
  const { t } = useTranslation();
  const store = useStore();
  const hasInvoices = useHasInvoices();
  // Changes are measured against the row as the form opened, not against later synced ones.
  const [organisation] = useState(useOrganisation());
  const form = useForm({ defaultValues: buildFormValues(organisation) });
  const currency = useWatch({ control: form.control, name: "currency" });

  async function saveOrganisation({ name, address, tax_id, logo, ...rateValues }) {
    const fields = {
      name: name.trim(),
      address: address.trim() || null,
      tax_id: tax_id.trim() || null,
      ...parseRateFields(rateValues),
    };
    const isLogoRemoved = logo === null && organisation.logo_attachment_id !== null;
    const logoSource = isLogoRemoved ? null : logo?.source;
    await updateOrganisation(store, { organisation, fields, logoSource });
    showToast(t("organisation.saved"), "success");
    onSaved();
  }

  return (
    <FormScreen title={t("organisation.title")} form={form} onSubmit={saveOrganisation}>
      <SectionHeader title={t("organisation.detailsSection")} />
      <FormField component={LogoField} name="logo" />
      <FormTextField
        name="name"
        rules={getFieldRules("OrganisationUpdate", "name", { required: true })}
        label={t("organisation.name")}
        autoCapitalize="words"
      />
      <FormTextField
        multiline
        name="address"
        rules={getFieldRules("OrganisationUpdate", "address")}
        label={t("organisation.address")}
        detail={t("common.optional")}
      />
      <FormTextField
        name="tax_id"
        rules={getFieldRules("OrganisationUpdate", "tax_id")}
        label={t("organisation.taxId")}
        detail={t("common.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SectionHeader title={t("organisation.ratesSection")} />
      <RateFields
        isCurrencyLocked={hasInvoices}
        currencyHint={currency !== organisation.currency && t("organisation.currencyChanged")}
      />
    </FormScreen>
  );
}

export function OrganisationSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  // A safety manager who has just become an admin has no rates until the store has reloaded.
  const hasRates = useOrganisation().labour_rate_minor !== null;
  return (
    <AdminOnly title={t("organisation.title")}>
      {hasRates ? (
        <OrganisationForm onSaved={() => navigation.goBack()} />
      ) : (
        <Screen title={t("organisation.title")}>
          <Skeleton />
        </Screen>
      )}
    </AdminOnly>
  );
}
