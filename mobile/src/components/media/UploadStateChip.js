import { useTranslation } from "react-i18next";

import { useUploadState } from "../../queries/attachmentFiles";
import { FilterChip, StatusChip } from "../common";

/** Shows an attachment that has not reached the server. After a failure it is the Retry button. */
export function UploadStateChip({ attachmentId }) {
  const { t } = useTranslation();
  const { state, progress, retry } = useUploadState(attachmentId);
  switch (state) {
    case "local":
      return <StatusChip tone="warning" icon="time-outline" label={t("photos.waiting")} />;
    case "uploading":
      return (
        <StatusChip
          icon="cloud-upload-outline"
          label={t("photos.uploading", { percent: Math.round(progress * 100) })}
        />
      );
    case "failed":
      return (
        <FilterChip
          tone="error"
          icon="refresh"
          label={t("photos.failed")}
          accessibilityLabel={t("photos.retryUpload")}
          onPress={retry}
        />
      );
    default:
      return null;
  }
}
