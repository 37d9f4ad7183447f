import { getCalendars, getLocales } from "expo-localization";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parseRateFields, RateFields } from "../../components/accounts/RateFields";
import { SectionHeader, Text } from "../../components/common";
import { FormScreen, FormTextField, getFieldRules } from "../../components/forms";
import { useSessionController } from "../../context/StoreContext";
import { createOrganisation } from "../../actions/session";

const FALLBACK_CURRENCY = "EUR";

function buildDefaultValues() {
  return {
    name: "",
    user_name: "",
    currency: getLocales()[0].currencyCode ?? FALLBACK_CURRENCY,
    time_zone: getCalendars()[0].timeZone ?? "UTC",
    labourRate: "0",
    taxRate: "0",
  };
}

export function CreateOrganisationScreen() {
  const { t, i18n } = useTranslation();
  const sessionController = useSessionController();
  const form = useForm({ defaultValues: buildDefaultValues() });

  async function submitOrganisation({ name, user_name, ...rateValues }) {
    const fields = { name, user_name, ...parseRateFields(rateValues) };
    await createOrganisation(sessionController, fields, i18n.language);
  }

  return (
    <FormScreen
      title={t("onboarding.formTitle")}
      hasSyncBadge={false}
      form={form}
      submitLabel={t("onboarding.create")}
      onSubmit={submitOrganisation}
    >
      <FormTextField
        name="name"
        rules={getFieldRules("OrganisationCreate", "name")}
        label={t("organisation.name")}
        icon="business-outline"
        autoCapitalize="words"
      />
      <FormTextField
        name="user_name"
        rules={getFieldRules("OrganisationCreate", "user_name")}
        label={t("profile.name")}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <SectionHeader title={t("organisation.ratesSection")} />
      <RateFields />
      <Text variant="caption">{t("onboarding.formHint")}</Text>
    </FormScreen>
  );
}
