import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { deleteSite, setSiteRetired } from "../../../actions/sites";
import { Card, Column, ListRow, RowCard, SectionHeader, Text } from "../../../components/common";
import { RetirementButtons } from "../../../components/sites/RetirementButtons";
import { useStore } from "../../../context/StoreContext";
import { hasCoordinates } from "../../../domain/geography";
import { canReadPrices, isOfficeRole } from "../../../domain/roles";
import { useCurrentUser } from "../../../queries/users";
import { callPhoneNumber, composeMail } from "./contactLinks";

const BILLING_FIELDS = ["billing_name", "billing_address", "billing_tax_id"];

function ContactCard({ site }) {
  const { t } = useTranslation();
  const { contact_name: name, contact_phone: phone, contact_email: email } = site;
  return (
    <RowCard>
      {Boolean(name || !(phone || email)) && (
        <ListRow icon="person" title={name ?? t("sites.noContact")} />
      )}
      {Boolean(phone) && (
        <ListRow
          icon="call"
          title={t("sites.call")}
          subtitle={phone}
          onPress={() => callPhoneNumber(phone)}
        />
      )}
      {Boolean(email) && (
        <ListRow
          icon="mail"
          title={t("sites.mail")}
          subtitle={email}
          onPress={() => composeMail(email)}
        />
      )}
    </RowCard>
  );
}

function BillingSection({ site }) {
  const { t } = useTranslation();
  const filledFields = BILLING_FIELDS.filter((field) => site[field]);
  if (filledFields.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("sites.billing")} />
      <Card>
        {filledFields.map((field) => (
          <Column key={field} gap="xxs">
            <Text variant="caption">{t(`sites.fields.${field}`)}</Text>
            <Text selectable>{site[field]}</Text>
          </Column>
        ))}
      </Card>
    </>
  );
}

export function SiteInformation({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const role = useCurrentUser()?.role;
  const canEdit = isOfficeRole(role);
  const openRoute = (routeName) => navigation.navigate(routeName, { siteId: site.id });

  async function deleteAndLeave() {
    await deleteSite(store, site);
    navigation.goBack();
  }

  return (
    <>
      <SectionHeader title={t("sites.contact")} />
      <ContactCard site={site} />
      {canReadPrices(role) && <BillingSection site={site} />}
      <SectionHeader title={site.name} />
      <RowCard>
        {canEdit && (
          <ListRow
            icon="location"
            title={t("sites.location")}
            subtitle={t(hasCoordinates(site) ? "sites.locationSet" : "sites.locationMissing")}
            onPress={() => openRoute("SiteLocation")}
          />
        )}
        {canEdit && (
          <ListRow
            icon="qr-code"
            title={t("sites.labels")}
            subtitle={t("sites.labelsHint")}
            onPress={() => openRoute("Labels")}
          />
        )}
        <ListRow
          icon="book"
          title={t("sites.register")}
          subtitle={t("sites.registerHint")}
          onPress={() => openRoute("Register")}
        />
      </RowCard>
      {canEdit && (
        <RetirementButtons
          localeKey="sites"
          name={site.name}
          isRetired={Boolean(site.retired_on)}
          onRetire={() => setSiteRetired(store, { site, isRetired: true })}
          onRestore={() => setSiteRetired(store, { site, isRetired: false })}
          onDelete={site.is_in_use ? undefined : deleteAndLeave}
        />
      )}
    </>
  );
}
