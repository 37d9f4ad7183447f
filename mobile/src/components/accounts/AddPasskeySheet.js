import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../context/PlatformContext";
import { useStore } from "../../context/StoreContext";
import { registerPasskey } from "../../actions/passkeys";
import { Button, Sheet } from "../common";
import { FormTextField, getFieldRules } from "../forms";
import { RequestErrorBanner } from "./RequestErrorBanner";

export function AddPasskeySheet({ onAdded, onClose }) {
  const { t } = useTranslation();
  const store = useStore();
  const { passkeys } = usePlatform();
  const form = useForm({ defaultValues: { name: t("passkeys.defaultName") } });
  const registration = useMutation({
    mutationFn: ({ name }) => registerPasskey(store, passkeys, name),
    onSuccess: (passkey) => passkey && onAdded(),
  });
  const submitForm = form.handleSubmit((values) => registration.mutate(values));

  const footer = (
    <Button
      isFlexible
      icon="finger-print"
      label={t("passkeys.create")}
      isLoading={registration.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Sheet isVisible title={t("passkeys.add")} onClose={onClose} footer={footer}>
      <FormTextField
        control={form.control}
        name="name"
        rules={getFieldRules("PasskeyCreate", "name")}
        label={t("passkeys.name")}
        hint={t("passkeys.nameHint")}
        selectTextOnFocus
      />
      <RequestErrorBanner error={registration.error} onRetry={submitForm} />
    </Sheet>
  );
}
