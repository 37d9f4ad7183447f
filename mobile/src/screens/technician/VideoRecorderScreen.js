import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, IconButton } from "../../components/common";
import {
  buildRecordedFile,
  MAX_VIDEO_SECONDS,
  VIDEO_BITS_PER_SECOND,
} from "../../domain/mediaFiles";
import { createUseStyles } from "../../styles";
import { MAX_ATTACHMENT_BYTES } from "../../sync/attachmentFiles";
import { RecorderFrame } from "./recorder/RecorderFrame";
import { useRecordingName } from "./recorder/useRecordingName";

const TICK_INTERVAL_MS = 250;
const RECORDING_OPTIONS = {
  maxDuration: MAX_VIDEO_SECONDS,
  // An encoder may exceed its bitrate. The margin is for the index that ends the file.
  maxFileSize: Math.floor(MAX_ATTACHMENT_BYTES * 0.97),
  // iOS applies `videoBitrate` only with a codec. H.264 also plays on every Android phone.
  codec: "avc1",
};

/** Calls `onTick` with the elapsed milliseconds until the returned function is called. */
function startStopwatch(onTick) {
  const startTime = Date.now();
  const intervalId = setInterval(() => onTick(Date.now() - startTime), TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The caller has obtained the camera and microphone permissions. */
export function VideoRecorderScreen({ route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const buildName = useRecordingName("video");
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [elapsedMs, setElapsedMs] = useState(0);

  async function recordFile() {
    const stopStopwatch = startStopwatch(setElapsedMs);
    const video = await cameraRef.current.recordAsync(RECORDING_OPTIONS).finally(stopStopwatch);
    if (!video?.uri) throw new Error("recordAsync returned no uri");
    return buildRecordedFile({ uri: video.uri, name: buildName(), defaultExtension: "mp4" });
  }

  return (
    <RecorderFrame
      interventionId={route.params.interventionId}
      title={t("attachments.recordVideo")}
      isReady={cameraState === "ready"}
      elapsedMs={elapsedMs}
      maxSeconds={MAX_VIDEO_SECONDS}
      recordFile={recordFile}
      onStop={() => cameraRef.current.stopRecording()}
    >
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          mode="video"
          videoQuality="720p"
          videoBitrate={VIDEO_BITS_PER_SECOND}
          enableTorch={isTorchOn}
          onCameraReady={() => setCameraState("ready")}
          onMountError={() => setCameraState("failed")}
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          variant="camera"
          icon="flashlight-outline"
          label={t("attachments.torch")}
          isSelected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      {cameraState === "failed" && <Banner tone="error" message={t("attachments.cameraFailed")} />}
    </RecorderFrame>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  viewfinder: {
    flex: 1,
    alignItems: "flex-end",
    padding: spacing.md,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.cameraBackground,
  },
}));
