import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { getErrorMessage } from "../../utils/errorMessages";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

/** For a search or filter without results. */
export function NoMatchState({ onClear, ...stateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t("states.noMatchTitle")}
      message={t("states.noMatchMessage")}
      secondaryAction={onClear && { label: t("common.clearFilters"), onPress: onClear }}
      {...stateProps}
    />
  );
}

function ErrorState({ error, onRetry, ...stateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t("states.errorTitle")}
      message={getErrorMessage(error)}
      action={onRetry && { label: t("common.retry"), icon: "refresh", onPress: onRetry }}
      {...stateProps}
    />
  );
}

/** For a record that was deleted, or has not reached this device. */
function NotFoundState(stateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help"
      tone="neutral"
      title={t("states.notFoundTitle")}
      message={t("states.notFoundMessage")}
      {...stateProps}
    />
  );
}

/** Explains a refused device permission. Offers `onRequest` while the system may still ask. */
export function PermissionDenied({ canAskAgain, onRequest, ...stateProps }) {
  const { t } = useTranslation();
  const action = canAskAgain
    ? { label: t("common.allowAccess"), onPress: onRequest }
    : {
        label: t("common.openSettings"),
        icon: "settings-outline",
        onPress: () => Linking.openSettings(),
      };
  return <EmptyState icon="lock-closed" tone="warning" action={action} {...stateProps} />;
}

/** Renders the loading, error or not-found state of a react-query result, else `children(data)`. */
export function QueryState({
  query,
  loading = <Skeleton />,
  notFound = <NotFoundState />,
  children,
}) {
  if (query.isPending) return loading;
  if (query.isLoadingError)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  if (query.data === null) return notFound;
  return children(query.data);
}
