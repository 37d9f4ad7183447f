import { useTranslation } from "react-i18next";

import { PreferencesCard } from "../../components/accounts/PreferencesCard";
import {
  Avatar,
  Button,
  ListRow,
  RowCard,
  Screen,
  SectionHeader,
  useConfirm,
} from "../../components/common";
import { isAdmin } from "../../domain/roles";
import { useSignOut } from "../../hooks/useSignOut";
import { useSyncStatus } from "../../queries/syncState";
import { useCurrentUser, useOrganisation } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";

function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const unsentCount = useSyncStatus((status) => status.pendingCount + status.attentionCount);

  async function confirmSignOut() {
    const hasUnsentWork = unsentCount > 0;
    const isConfirmed = await confirm({
      title: t(hasUnsentWork ? "settings.unsentTitle" : "settings.signOutTitle"),
      message: hasUnsentWork
        ? t("settings.unsentMessage", { unsentCount })
        : t("settings.signOutMessage"),
      confirmLabel: t(hasUnsentWork ? "settings.signOutAnyway" : "settings.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Button
      variant="dangerTinted"
      icon="log-out-outline"
      label={t("settings.signOut")}
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const organisation = useOrganisation();

  return (
    <Screen isNarrow title={t("settings.title")} subtitle={organisation.name}>
      <RowCard>
        <ListRow
          leading={<Avatar name={user.name} size="large" />}
          title={user.name}
          subtitle={joinDetails(t(`roles.${user.role}`), user.email)}
          onPress={() => navigation.navigate("Profile")}
        />
      </RowCard>
      {isAdmin(user.role) && (
        <>
          <SectionHeader variant="eyebrow" title={t("settings.organisationSection")} />
          <RowCard>
            <ListRow
              icon="people"
              title={t("members.title")}
              subtitle={t("settings.membersHint")}
              onPress={() => navigation.navigate("Members")}
            />
            <ListRow
              icon="business"
              title={t("organisation.title")}
              subtitle={t("settings.organisationHint")}
              onPress={() => navigation.navigate("OrganisationSettings")}
            />
          </RowCard>
        </>
      )}
      <SectionHeader variant="eyebrow" title={t("settings.preferencesSection")} />
      <PreferencesCard />
      <SectionHeader variant="eyebrow" title={t("settings.accountSection")} />
      <RowCard>
        <ListRow
          icon="finger-print"
          title={t("passkeys.title")}
          subtitle={t("settings.passkeysHint")}
          onPress={() => navigation.navigate("Passkeys")}
        />
        <ListRow
          icon="sync"
          title={t("settings.syncLog")}
          subtitle={t("settings.syncLogHint")}
          onPress={() => navigation.navigate("SyncLog")}
        />
      </RowCard>
      <SignOutButton />
    </Screen>
  );
}
