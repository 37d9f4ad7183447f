import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { updateProfile } from "../../actions/members";
import { HeroCard, showToast } from "../../components/common";
import { FormScreen, FormTextField, getFieldRules, TextField } from "../../components/forms";
import { useStore } from "../../context/StoreContext";
import { useCurrentUser, useOrganisation } from "../../queries/users";

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const user = useCurrentUser();
  const organisation = useOrganisation();
  const form = useForm({ defaultValues: { name: user.name } });

  async function saveProfile(values) {
    const name = values.name.trim();
    if (name !== user.name) {
      await updateProfile(store, { name });
      showToast(t("profile.saved"), "success");
    }
    navigation.goBack();
  }

  return (
    <FormScreen title={t("profile.title")} form={form} onSubmit={saveProfile}>
      <HeroCard
        eyebrow={organisation.name}
        title={t(`roles.${user.role}`)}
        subtitle={t(`members.roleDescriptions.${user.role}`)}
      />
      <FormTextField
        name="name"
        rules={getFieldRules("UserUpdate", "name", { required: true })}
        label={t("profile.name")}
        hint={t("profile.nameHint")}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        disabled
        label={t("profile.email")}
        hint={t("profile.emailHint")}
        icon="mail-outline"
        value={user.email}
      />
    </FormScreen>
  );
}
