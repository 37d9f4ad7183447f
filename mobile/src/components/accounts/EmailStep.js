import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../context/PlatformContext";
import { useSessionController } from "../../context/StoreContext";
import { signInWithPasskey } from "../../actions/passkeys";
import { Button } from "../common";
import { FormTextField, getFieldRules } from "../forms";
import { RequestErrorBanner } from "./RequestErrorBanner";

export const EMAIL_INPUT_PROPS = {
  icon: "mail-outline",
  keyboardType: "email-address",
  autoCapitalize: "none",
  autoCorrect: false,
};

/** `codeRequest` is the mutation that mails a code to an address. */
export function EmailStep({ defaultEmail, codeRequest }) {
  const { t } = useTranslation();
  const { passkeys } = usePlatform();
  const sessionController = useSessionController();
  const form = useForm({ defaultValues: { email: defaultEmail } });
  const passkeySignIn = useMutation({
    onMutate: codeRequest.reset,
    mutationFn: () => signInWithPasskey(sessionController, passkeys),
  });

  const submitEmail = form.handleSubmit(({ email }) => {
    passkeySignIn.reset();
    codeRequest.mutate(email.trim());
  });
  const submitPasskey = () => passkeySignIn.mutate();

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        rules={getFieldRules("CodeRequest", "email")}
        label={t("signIn.email")}
        placeholder={t("signIn.emailPlaceholder")}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <RequestErrorBanner error={codeRequest.error} onRetry={submitEmail} />
      <RequestErrorBanner error={passkeySignIn.error} onRetry={submitPasskey} />
      <Button
        label={t("signIn.sendCode")}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          icon="finger-print"
          label={t("signIn.usePasskey")}
          isLoading={passkeySignIn.isPending}
          onPress={submitPasskey}
        />
      )}
    </>
  );
}
