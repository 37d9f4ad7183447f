import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { InvitationCard } from "../../components/accounts/InvitationCard";
import { Banner, EmptyState, Screen, showErrorToast } from "../../components/common";
import { useSessionController } from "../../context/StoreContext";
import { useSignOut } from "../../hooks/useSignOut";
import { useOnboardingSession } from "../../queries/accounts";

/** For a verified address without an organisation: create one, or answer an invitation. */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { startSession } = useSessionController();
  const signOut = useSignOut();
  const sessionQuery = useOnboardingSession();
  const session = sessionQuery.data;

  // The address joined on another device, or the response to joining on this one was lost.
  useEffect(() => {
    if (session?.user) startSession(session).catch(showErrorToast);
  }, [session, startSession]);

  const createAction = {
    icon: "add",
    label: t("onboarding.create"),
    onPress: () => navigation.navigate("CreateOrganisation"),
  };

  function renderChoices({ invitations }) {
    if (invitations.length === 0) {
      return (
        <EmptyState
          icon="business"
          title={t("onboarding.startTitle")}
          message={t("onboarding.startMessage")}
          action={createAction}
        >
          <Banner
            icon="people-outline"
            title={t("onboarding.joiningTitle")}
            message={t("onboarding.joiningMessage")}
          />
        </EmptyState>
      );
    }
    return (
      <>
        {invitations.map((invitation) => (
          <InvitationCard
            key={invitation.id}
            invitation={invitation}
            onOutdated={() => sessionQuery.refetch()}
          />
        ))}
        <EmptyState
          isCompact
          icon="business-outline"
          title={t("onboarding.alternativeTitle")}
          message={t("onboarding.startMessage")}
          action={createAction}
        />
      </>
    );
  }

  return (
    <Screen
      isNarrow
      title={t("onboarding.title")}
      subtitle={session?.email}
      hasSyncBadge={false}
      action={{
        icon: "log-out-outline",
        label: t("settings.signOut"),
        onPress: () => signOut.mutate(),
      }}
      query={sessionQuery}
    >
      {renderChoices}
    </Screen>
  );
}
