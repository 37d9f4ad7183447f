import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Column,
  ErrorBanner,
  ProgressBar,
  Row,
  Screen,
  Text,
} from "../../../components/common";
import { useDiscardGuard } from "../../../components/forms";
import { useAttachFile } from "../../../components/media/useAttachFile";
import { CodedError } from "../../../domain/errors";
import { formatClipTime } from "../../../domain/mediaFiles";
import { playHaptic } from "../../../utils/haptics";

const MAIN_ACTIONS = {
  start: { labelKey: "attachments.startRecording", icon: "ellipse" },
  stop: { labelKey: "attachments.stopRecording", icon: "stop", variant: "danger" },
  retry: { labelKey: "common.retry", icon: "refresh" },
};

/**
 * The screen around a recorder: start, stop, attach and go back. `recordFile` starts recording and
 * resolves with the file when that ends. A file that could not be saved is kept for another try.
 */
export function RecorderFrame({
  interventionId,
  title,
  isReady = true,
  elapsedMs,
  maxSeconds,
  recordFile,
  onStop,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attach = useAttachFile(interventionId);
  const [isRecording, setIsRecording] = useState(false);
  const [recordedFile, setRecordedFile] = useState(null);
  const [recordingError, setRecordingError] = useState(null);
  const isLeavingRef = useRef(false);
  // The screen lock would interrupt a recording.
  useKeepAwake("recorder", { suppressDeactivateWarnings: true });
  useDiscardGuard(isRecording || recordedFile !== null, isLeavingRef, () => {
    isLeavingRef.current = true;
  });

  async function saveFile(file) {
    setRecordedFile(file);
    const { isSaved } = await attach.run(file);
    if (!isSaved || isLeavingRef.current) return;
    playHaptic("success");
    isLeavingRef.current = true;
    navigation.goBack();
  }

  async function startRecording() {
    setRecordingError(null);
    setIsRecording(true);
    try {
      const file = await recordFile();
      // Leaving the screen also ends a recording, which the user has then discarded.
      if (!isLeavingRef.current) await saveFile(file);
    } catch (cause) {
      setRecordingError(new CodedError("recording_failed", cause.message, {}, { cause }));
    } finally {
      setIsRecording(false);
    }
  }

  function runMainAction() {
    if (recordedFile) return saveFile(recordedFile);
    return isRecording ? onStop() : startRecording();
  }

  const { labelKey, ...appearance } =
    MAIN_ACTIONS[recordedFile ? "retry" : isRecording ? "stop" : "start"];
  const error = recordingError ?? attach.error;
  return (
    <Screen
      title={title}
      layout="fixed"
      footer={
        <Button
          isFlexible
          disabled={!isReady}
          isLoading={attach.isPending}
          label={t(labelKey)}
          onPress={runMainAction}
          {...appearance}
        />
      }
    >
      {children}
      <ErrorBanner error={error} />
      <Column gap="sm">
        <Row isSpread>
          <Text role="timer" variant="title" tone={isRecording ? "error" : undefined}>
            {formatClipTime(elapsedMs)}
          </Text>
          <Text variant="caption">
            {t("attachments.maxLength", { time: formatClipTime(maxSeconds * 1000) })}
          </Text>
        </Row>
        <ProgressBar value={elapsedMs} total={maxSeconds * 1000} label={title} />
      </Column>
    </Screen>
  );
}
