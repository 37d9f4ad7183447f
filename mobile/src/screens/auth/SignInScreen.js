import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeStep } from "../../components/accounts/CodeStep";
import { EmailStep } from "../../components/accounts/EmailStep";
import { SignInLayout } from "../../components/accounts/SignInLayout";
import { Banner, Button } from "../../components/common";
import { useSessionController } from "../../context/StoreContext";
import { useCurrentUser } from "../../queries/users";
import { ensureCodeIsSent } from "../../actions/session";

/** Also renews an expired token; there is a current user only in that case. */
export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const sessionController = useSessionController();
  const expiredUser = useCurrentUser();
  const [email, setEmail] = useState(expiredUser?.email ?? "");
  // Null until a code has been sent.
  const [resendTimeMs, setResendTimeMs] = useState(null);
  const codeRequest = useMutation({
    mutationFn: (address) => ensureCodeIsSent(sessionController, address, i18n.language),
    onSuccess(retryAfterSeconds, address) {
      setEmail(address);
      setResendTimeMs(Date.now() + retryAfterSeconds * 1000);
    },
  });

  function returnToEmailStep() {
    codeRequest.reset();
    setResendTimeMs(null);
  }

  if (resendTimeMs !== null) {
    return (
      <SignInLayout title={t("signIn.codeTitle")}>
        <CodeStep
          key={resendTimeMs}
          email={email}
          resendTimeMs={resendTimeMs}
          codeRequest={codeRequest}
          onBack={returnToEmailStep}
        />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout title={t(expiredUser ? "signIn.expiredTitle" : "signIn.title")}>
      {expiredUser && (
        <Banner icon="shield-checkmark-outline" message={t("signIn.expiredMessage")} />
      )}
      <EmailStep defaultEmail={email} codeRequest={codeRequest} />
      {expiredUser && (
        <Button
          variant="text"
          label={t("signIn.keepWorking")}
          onPress={sessionController.cancelSignIn}
        />
      )}
    </SignInLayout>
  );
}
