import { useTranslation } from "react-i18next";

import { Banner, Row, Screen, Text } from "../../components/common";
import { describeFile } from "../../components/media/attachmentText";
import { DownloadState } from "../../components/media/DownloadState";
import { UploadStateChip } from "../../components/media/UploadStateChip";
import { usePlatform } from "../../context/PlatformContext";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAttachmentUri, useUploadState } from "../../queries/attachmentFiles";
import { useRow } from "../../queries/storeQuery";
import { useUsersById } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { toPlatformFile, VIEWERS_BY_KIND } from "./attachmentViewer/viewers";

function FileDetails({ attachment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const author = useUsersById()[attachment.created_by];
  const upload = useUploadState(attachment.id);
  const hasFailed = upload.state === "failed";
  return (
    <>
      {hasFailed && (
        <Banner
          tone="error"
          message={t("attachments.uploadFailed")}
          action={{ label: t("common.retry"), onPress: upload.retry }}
        />
      )}
      <Row isSpread isWrapping>
        <Text variant="caption">{joinDetails(author?.name, describeFile(attachment, format))}</Text>
        {!hasFailed && <UploadStateChip attachmentId={attachment.id} />}
      </Row>
    </>
  );
}

export function AttachmentViewerScreen({ route }) {
  const { attachmentId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { share } = usePlatform();
  const attachmentQuery = useRow("attachments", attachmentId);
  const uriQuery = useAttachmentUri(attachmentId);
  const attachment = attachmentQuery.data;
  const uri = uriQuery.data;
  const shareFile = useAction(() => share.shareFile(toPlatformFile(attachment, uri)));
  const shareAction = {
    icon: "share-outline",
    label: t("common.share"),
    onPress: () => shareFile.run(),
  };
  const Viewer = VIEWERS_BY_KIND[attachment?.kind];

  return (
    <Screen
      isWide
      title={t(attachment ? `attachments.kinds.${attachment.kind}` : "attachments.title")}
      subtitle={attachment && formatDateTime(attachment.created_at)}
      action={attachment && uri ? shareAction : undefined}
      layout="fixed"
      query={attachmentQuery}
    >
      {() => (
        <>
          {uri ? <Viewer attachment={attachment} uri={uri} /> : <DownloadState query={uriQuery} />}
          <FileDetails attachment={attachment} />
        </>
      )}
    </Screen>
  );
}
