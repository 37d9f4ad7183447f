import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { sendInvitation } from "../../actions/members";
import { EMAIL_INPUT_PROPS } from "../../components/accounts/EmailStep";
import { RoleField } from "../../components/accounts/RoleField";
import { Banner, showToast } from "../../components/common";
import { FormField, FormScreen, FormTextField, getFieldRules } from "../../components/forms";
import { useStore } from "../../context/StoreContext";
import { useSyncStatus } from "../../queries/syncState";
import { getErrorMessage } from "../../utils/errorMessages";

export function InviteMemberScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const form = useForm({ defaultValues: { name: "", email: "", role: "technician" } });

  async function submitInvitation(invitation) {
    try {
      await sendInvitation(store, invitation);
    } catch (error) {
      if (error.code !== "already_member") throw error;
      form.setError("email", { message: getErrorMessage(error) });
      return;
    }
    showToast(t("members.invitationSent", { email: invitation.email }), "success");
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("members.invite")}
      form={form}
      submitLabel={t("members.sendInvitation")}
      submitIcon="paper-plane"
      onSubmit={submitInvitation}
    >
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t("members.inviteOffline")} />
      )}
      <FormTextField
        name="name"
        rules={getFieldRules("InvitationCreate", "name")}
        label={t("members.name")}
        icon="person-outline"
        autoCapitalize="words"
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        name="email"
        rules={getFieldRules("InvitationCreate", "email")}
        label={t("members.email")}
        placeholder={t("signIn.emailPlaceholder")}
      />
      <FormField component={RoleField} name="role" />
    </FormScreen>
  );
}
