import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createSite, updateSite } from "../../actions/sites";
import { SectionHeader } from "../../components/common";
import { FormScreen, FormTextField, getFieldRules } from "../../components/forms";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { useStore } from "../../context/StoreContext";

const FIELD_NAMES = [
  "name",
  "address",
  "access_notes",
  "contact_name",
  "contact_phone",
  "contact_email",
  "billing_name",
  "billing_address",
  "billing_tax_id",
];

function SiteForm({ navigation, title, site }) {
  const { t } = useTranslation();
  const store = useStore();
  const form = useForm({
    defaultValues: Object.fromEntries(FIELD_NAMES.map((name) => [name, site?.[name] ?? ""])),
  });
  const getFieldProps = (name) => ({
    name,
    label: t(`sites.fields.${name}`),
    rules: getFieldRules("SiteCreate", name),
  });

  async function saveSite(values) {
    if (site) {
      await updateSite(store, { site, values });
      navigation.goBack();
    } else {
      navigation.replace("SiteDetail", { siteId: await createSite(store, values) });
    }
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveSite}>
      <FormTextField {...getFieldProps("name")} autoCapitalize="words" />
      <FormTextField {...getFieldProps("address")} icon="location-outline" />
      <FormTextField
        {...getFieldProps("access_notes")}
        multiline
        hint={t("sites.accessNotesHint")}
      />
      <SectionHeader title={t("sites.contact")} />
      <FormTextField
        {...getFieldProps("contact_name")}
        icon="person-outline"
        autoCapitalize="words"
      />
      <FormTextField
        {...getFieldProps("contact_phone")}
        icon="call-outline"
        keyboardType="phone-pad"
      />
      <FormTextField
        {...getFieldProps("contact_email")}
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SectionHeader title={t("sites.billing")} />
      <FormTextField {...getFieldProps("billing_name")} hint={t("sites.billingNameHint")} />
      <FormTextField {...getFieldProps("billing_address")} />
      <FormTextField
        {...getFieldProps("billing_tax_id")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function SiteFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const siteId = route.params?.siteId;
  const title = t(siteId ? "sites.edit" : "sites.new");
  return (
    <EditedRowLoader table="sites" rowId={siteId} title={title}>
      {(site) => <SiteForm navigation={navigation} title={title} site={site} />}
    </EditedRowLoader>
  );
}
