import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from "expo-audio";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/common";
import { buildRecordedFile, MAX_AUDIO_SECONDS } from "../../domain/mediaFiles";
import { RecorderFrame } from "./recorder/RecorderFrame";
import { useRecordingName } from "./recorder/useRecordingName";

const STATUS_INTERVAL_MS = 250;

/** The caller has obtained the microphone permission. */
export function AudioRecorderScreen({ route }) {
  const { t } = useTranslation();
  const buildName = useRecordingName("audio");
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const { isRecording, durationMillis } = useAudioRecorderState(recorder, STATUS_INTERVAL_MS);
  const requestStopRef = useRef(null);

  useEffect(() => {
    if (durationMillis >= MAX_AUDIO_SECONDS * 1000) requestStopRef.current?.();
  }, [durationMillis]);

  // While recording is allowed, iOS plays sound through the earpiece.
  useEffect(
    () => () => {
      setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    },
    [],
  );

  async function recordFile() {
    const stopRequest = new Promise((resolve) => {
      requestStopRef.current = resolve;
    });
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    await stopRequest;
    const durationMs = Math.round(recorder.getStatus().durationMillis);
    await recorder.stop();
    const name = buildName();
    return {
      ...buildRecordedFile({ uri: recorder.uri, name, defaultExtension: "m4a" }),
      durationMs,
    };
  }

  return (
    <RecorderFrame
      interventionId={route.params.interventionId}
      title={t("attachments.recordAudio")}
      elapsedMs={durationMillis}
      maxSeconds={MAX_AUDIO_SECONDS}
      recordFile={recordFile}
      onStop={() => requestStopRef.current()}
    >
      <EmptyState
        icon="mic"
        tone={isRecording ? "error" : "brand"}
        title={t(isRecording ? "attachments.recording" : "attachments.readyToRecord")}
        message={t("attachments.audioHint")}
      />
    </RecorderFrame>
  );
}
