import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ProgressBar,
  Row,
  Text,
} from "../../../components/common";
import { formatClipTime } from "../../../domain/mediaFiles";

const SKIP_SECONDS = 10;
const END_TOLERANCE_SECONDS = 0.25;

export function AudioPlayer({ attachment, uri }) {
  const { t } = useTranslation();
  const player = useAudioPlayer({ uri });
  const status = useAudioPlayerStatus(player);
  const durationMs = attachment.duration_ms ?? (status.duration || 0) * 1000;
  const positionMs = status.currentTime * 1000;

  async function startPlayback() {
    await setAudioModeAsync({ playsInSilentMode: true });
    if (status.currentTime > durationMs / 1000 - END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  }

  function skipBy(seconds) {
    player.seekTo(Math.min(durationMs / 1000, Math.max(0, status.currentTime + seconds)));
  }

  return (
    <>
      <EmptyState icon="mic" title={attachment.file_name} />
      <Card>
        <ProgressBar value={positionMs} total={durationMs} label={t("attachments.position")} />
        <Row isSpread>
          <Text variant="caption">{formatClipTime(positionMs)}</Text>
          <Text variant="caption">{formatClipTime(durationMs)}</Text>
        </Row>
        <Row>
          <IconButton
            icon="play-back"
            label={t("attachments.skipBack", { seconds: SKIP_SECONDS })}
            onPress={() => skipBy(-SKIP_SECONDS)}
          />
          <Button
            isFlexible
            icon={status.playing ? "pause" : "play"}
            label={t(status.playing ? "attachments.pause" : "attachments.play")}
            onPress={status.playing ? () => player.pause() : startPlayback}
          />
          <IconButton
            icon="play-forward"
            label={t("attachments.skipForward", { seconds: SKIP_SECONDS })}
            onPress={() => skipBy(SKIP_SECONDS)}
          />
        </Row>
      </Card>
    </>
  );
}
