import { useTranslation } from "react-i18next";

import { discardUpload, retryUpload } from "../../../actions/outboxEntries";
import {
  Button,
  Column,
  ListRow,
  ProgressBar,
  Row,
  Text,
  useConfirm,
} from "../../../components/common";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { useUploadState } from "../../../queries/attachmentFiles";
import { createUseStyles } from "../../../styles";
import { getErrorMessage } from "../../../utils/errorMessages";
import { joinDetails } from "../../../utils/formatter";

export function UploadRow({ upload: { attachmentId, fileName, sizeBytes } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const confirm = useConfirm();
  const retry = useAction(retryUpload);
  const discard = useAction(discardUpload);
  const { state, progress, error } = useUploadState(attachmentId);
  const hasFailed = state === "failed";

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t("sync.discardUploadTitle"),
      message: t("sync.discardUploadMessage"),
      confirmLabel: t("sync.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discard.run(attachmentId);
    }
  }

  return (
    <>
      <ListRow
        icon="cloud-upload"
        tone={hasFailed ? "error" : "warning"}
        title={fileName}
        subtitle={joinDetails(
          t(`sync.uploadStates.${state ?? "local"}`),
          formatFileSize(sizeBytes),
        )}
      >
        {state === "uploading" && <ProgressBar value={progress} label={fileName} />}
      </ListRow>
      {hasFailed && (
        <Column style={styles.failure}>
          <Text variant="captionStrong" tone="error">
            {getErrorMessage(error)}
          </Text>
          <Row>
            <Button
              isFlexible
              size="compact"
              variant="tinted"
              label={t("common.retry")}
              onPress={() => retry.run(attachmentId)}
            />
            <Button
              isFlexible
              size="compact"
              variant="dangerTinted"
              label={t("sync.discard")}
              onPress={confirmDiscard}
            />
          </Row>
        </Column>
      )}
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  failure: { paddingBottom: spacing.md },
}));
