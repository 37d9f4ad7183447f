import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../common";

/** True unless the server gave a verdict. Only an ApiError has a `status`. */
export function isUnreachableError(error) {
  return error.status === null || error.status >= 500;
}

/** Shows why a request failed, with a retry if the server was not reached. */
export function RequestErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  if (!isUnreachableError(error)) return <Banner tone="error" message={getErrorMessage(error)} />;
  return (
    <Banner
      tone="error"
      icon="cloud-offline-outline"
      title={t("signIn.unreachableTitle")}
      message={t("signIn.unreachableMessage")}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}
