import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSessionController } from "../../context/StoreContext";
import { acceptInvitation, declineInvitation } from "../../actions/session";
import { Button, HeroCard, Row, showErrorToast, useConfirm } from "../common";

/** A received invitation. `onOutdated` is called when the list of invitations must be reloaded. */
export function InvitationCard({ invitation, onOutdated }) {
  const { t, i18n } = useTranslation();
  const sessionController = useSessionController();
  const confirm = useConfirm();
  const acceptance = useMutation({
    mutationFn: () => acceptInvitation(sessionController, invitation, i18n.language),
    onError(error) {
      showErrorToast(error);
      onOutdated();
    },
  });
  const refusal = useMutation({
    mutationFn: () => declineInvitation(sessionController, invitation),
    onError: (error) => showErrorToast(error),
    onSettled: () => onOutdated(),
  });

  async function confirmDecline() {
    const isConfirmed = await confirm({
      title: t("onboarding.declineTitle"),
      message: t("onboarding.declineMessage", { organisationName: invitation.organisation_name }),
      confirmLabel: t("onboarding.decline"),
      isDestructive: true,
    });
    if (isConfirmed) refusal.mutate();
  }

  return (
    <HeroCard
      eyebrow={t("onboarding.invitationOverline")}
      title={invitation.organisation_name}
      subtitle={t("onboarding.invitationDetail", {
        inviterName: invitation.inviter_name,
        inviterEmail: invitation.inviter_email,
        role: t(`roles.${invitation.role}`),
      })}
    >
      <Row>
        <Button
          isFlexible
          variant="onBrand"
          icon="checkmark"
          label={t("onboarding.accept")}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
        />
        <Button
          isFlexible
          variant="onBrandTinted"
          label={t("onboarding.decline")}
          isLoading={refusal.isPending}
          onPress={confirmDecline}
        />
      </Row>
    </HeroCard>
  );
}
