import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSessionController } from "../../context/StoreContext";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useCountdown } from "../../hooks/useCountdown";
import { signInWithCode } from "../../actions/session";
import { getErrorMessage } from "../../utils/errorMessages";
import { playHaptic } from "../../utils/haptics";
import { Button, Row, Text } from "../common";
import { CODE_LENGTH, CodeField } from "./CodeField";
import { isUnreachableError, RequestErrorBanner } from "./RequestErrorBanner";

/** Submits the code once it is complete. A new code can be requested from `resendTimeMs` on. */
export function CodeStep({ email, resendTimeMs, codeRequest, onBack }) {
  const { t } = useTranslation();
  const sessionController = useSessionController();
  const [code, setCode] = useState("");
  const [codeError, setCodeError] = useState(null);
  const remainingSeconds = useCountdown(resendTimeMs);
  useAndroidBack(onBack);
  const signIn = useMutation({
    mutationFn: (typedCode) => signInWithCode(sessionController, email, typedCode),
    onError(error) {
      playHaptic("error");
      if (!isUnreachableError(error)) {
        setCode("");
        setCodeError(getErrorMessage(error));
      }
    },
  });

  function submitCode(typedCode) {
    if (typedCode.length < CODE_LENGTH) {
      setCodeError(t("signIn.codeIncomplete"));
    } else if (!signIn.isPending) {
      signIn.mutate(typedCode);
    }
  }

  function changeCode(typedCode) {
    if (typedCode === code) return;
    setCode(typedCode);
    setCodeError(null);
    if (typedCode.length === CODE_LENGTH) submitCode(typedCode);
  }

  const resendCode = () => codeRequest.mutate(email);

  return (
    <>
      <Text color="textSecondary">{t("signIn.codeSent", { email })}</Text>
      <CodeField label={t("signIn.code")} value={code} onChange={changeCode} error={codeError} />
      {signIn.isError && isUnreachableError(signIn.error) && (
        <RequestErrorBanner error={signIn.error} onRetry={() => submitCode(code)} />
      )}
      <RequestErrorBanner error={codeRequest.error} onRetry={resendCode} />
      <Button
        label={t("signIn.submitCode")}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <Row isSpread isWrapping>
        <Button variant="text" label={t("signIn.changeEmail")} onPress={onBack} />
        {remainingSeconds > 0 ? (
          <Text color="textSecondary">{t("signIn.resendIn", { seconds: remainingSeconds })}</Text>
        ) : (
          <Button
            variant="text"
            label={t("signIn.resend")}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
      </Row>
    </>
  );
}
