import { useTranslation } from "react-i18next";

import { revokeInvitation, sendInvitation } from "../../actions/members";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { Button, Card, KeyValueRow, Sheet, showToast } from "../common";
import { RequestErrorBanner } from "./RequestErrorBanner";

/** Resends or withdraws a pending invitation. */
export function InvitationSheet({ invitation, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const resending = useAction(sendInvitation, { showsErrorToast: false });
  const revocation = useAction(revokeInvitation, { showsErrorToast: false });

  async function runAndClose(action, message) {
    const { isSaved } = await action.run(invitation);
    if (isSaved) {
      onClose();
      showToast(message, "success");
    }
  }

  const footer = (
    <>
      <Button
        isFlexible
        variant="dangerTinted"
        label={t("members.revoke")}
        isLoading={revocation.isPending}
        onPress={() => runAndClose(revocation, t("members.revoked"))}
      />
      <Button
        isFlexible
        label={t("members.resend")}
        isLoading={resending.isPending}
        onPress={() =>
          runAndClose(resending, t("members.invitationSent", { email: invitation.email }))
        }
      />
    </>
  );

  return (
    <Sheet isVisible title={invitation.name} onClose={onClose} footer={footer}>
      <Card>
        <KeyValueRow label={t("profile.email")} value={invitation.email} />
        <KeyValueRow label={t("members.role")} value={t(`roles.${invitation.role}`)} />
        <KeyValueRow label={t("members.sentOn")} value={formatDateTime(invitation.created_at)} />
      </Card>
      <RequestErrorBanner error={revocation.error ?? resending.error} />
    </Sheet>
  );
}
