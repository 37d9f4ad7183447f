import { useNavigation } from "@react-navigation/native";
import partition from "lodash/partition";
import { useTranslation } from "react-i18next";

import { removeAttachment } from "../../actions/attachments";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useInterventionAttachments } from "../../queries/attachments";
import { useSyncStatus } from "../../queries/syncState";
import {
  Banner,
  Button,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  QueryState,
  Row,
  RowCard,
  SectionHeader,
  useConfirm,
} from "../common";
import { AttachmentSources } from "./AttachmentSources";
import { describeFile, KIND_ICONS } from "./attachmentText";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { UploadStateChip } from "./UploadStateChip";

function FileRow({ attachment, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          icon={KIND_ICONS[attachment.kind]}
          title={attachment.file_name}
          subtitle={describeFile(attachment, format)}
          trailing={<></>}
          onPress={() => navigation.navigate("AttachmentViewer", { attachmentId: attachment.id })}
        />
      </Column>
      <Column>
        <UploadStateChip attachmentId={attachment.id} />
      </Column>
      {onRemove && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t("photos.remove", { label: attachment.file_name })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

function Gallery({ attachments, isEditable }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useAction(removeAttachment);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [photos, otherFiles] = partition(attachments, { kind: "photo" });
  const hasWaitingFiles = attachments.some((file) => file.upload_state !== "uploaded");

  async function confirmRemoval(attachment) {
    const isConfirmed = await confirm({
      title: t("attachments.removeTitle", { fileName: attachment.file_name }),
      message: t("attachments.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await remove.run(attachment.id);
  }

  if (attachments.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="attach"
        title={t("attachments.emptyTitle")}
        message={t(isEditable ? "attachments.limits" : "attachments.emptyReadOnly")}
      />
    );
  }
  return (
    <>
      {!isOnline && hasWaitingFiles && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t("attachments.offline")} />
      )}
      {photos.length > 0 && (
        <>
          <SectionHeader title={t("attachments.photos")} />
          <Row isWrapping gap="md">
            {photos.map((photo, index) => (
              <PhotoThumbnail
                key={photo.id}
                attachmentId={photo.id}
                label={t("attachments.photoNumber", { number: index + 1 })}
                onRemove={isEditable ? () => confirmRemoval(photo) : undefined}
              />
            ))}
          </Row>
        </>
      )}
      {otherFiles.length > 0 && (
        <>
          <SectionHeader title={t("attachments.otherFiles")} />
          <RowCard>
            {otherFiles.map((file) => (
              <FileRow
                key={file.id}
                attachment={file}
                onRemove={isEditable ? () => confirmRemoval(file) : undefined}
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

export function AttachmentsTab({ intervention, isEditable }) {
  const { t } = useTranslation();
  const query = useInterventionAttachments(intervention.id);
  return (
    <>
      {isEditable && <AttachmentSources interventionId={intervention.id} />}
      <QueryState query={query}>
        {(attachments) => <Gallery attachments={attachments} isEditable={isEditable} />}
      </QueryState>
      {query.hasNextPage && (
        <Button variant="tinted" label={t("attachments.showMore")} onPress={query.fetchNextPage} />
      )}
    </>
  );
}
