import { useTranslation } from "react-i18next";

import { isAdmin } from "../../domain/roles";
import { useCurrentUser } from "../../queries/users";
import { EmptyState, Screen } from "../common";

/** Replaces a screen with a notice if the user's role changes while it is open. */
export function AdminOnly({ title, children }) {
  const { t } = useTranslation();
  if (isAdmin(useCurrentUser().role)) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={t("settings.adminOnlyTitle")}
        message={t("settings.adminOnlyMessage")}
      />
    </Screen>
  );
}
