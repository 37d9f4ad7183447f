import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../utils/errorMessages";
import { EmptyState } from "../common";

/** Stands in for a file while `query`, a result of useAttachmentUri, has no data. */
export function DownloadState({ query }) {
  const { t } = useTranslation();
  if (!query.isError || query.isFetching) {
    return <EmptyState isCompact icon="cloud-download" title={t("attachments.loading")} />;
  }
  const isOffline = query.error.code === "network_error";
  return (
    <EmptyState
      isCompact
      icon={isOffline ? "cloud-offline" : "cloud-download"}
      tone="warning"
      title={t("photos.notDownloaded")}
      message={isOffline ? t("attachments.downloadsWhenOnline") : getErrorMessage(query.error)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: () => query.refetch() }}
    />
  );
}
