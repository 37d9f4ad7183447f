import { useVideoPlayer, VideoView } from "expo-video";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../../components/common";
import { describeFile } from "../../../components/media/attachmentText";
import { FullSizeImage } from "../../../components/zoom/FullSizeImage";
import { ZoomableView } from "../../../components/zoom/ZoomableView";
import { usePlatform } from "../../../context/PlatformContext";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { createUseStyles } from "../../../styles";
import { AudioPlayer } from "./AudioPlayer";

/** Returns the argument of the platform's `openFile` and `shareFile`. */
export function toPlatformFile(attachment, uri) {
  return { uri, mimeType: attachment.mime_type, fileName: attachment.file_name };
}

function PhotoViewer({ attachment, uri }) {
  const styles = useStyles();
  return (
    <ZoomableView
      aspectRatio={(attachment.width ?? 1) / (attachment.height ?? 1)}
      label={attachment.file_name}
      style={styles.stage}
    >
      {() => <FullSizeImage uri={uri} />}
    </ZoomableView>
  );
}

function VideoPlayer({ uri }) {
  const styles = useStyles();
  const player = useVideoPlayer({ uri });
  return (
    <View style={styles.stage}>
      <VideoView nativeControls player={player} contentFit="contain" style={styles.video} />
    </View>
  );
}

function DocumentViewer({ attachment, uri }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { documents } = usePlatform();
  const openDocument = useAction(() => documents.openFile(toPlatformFile(attachment, uri)));
  return (
    <EmptyState
      icon="document-text"
      title={attachment.file_name}
      message={describeFile(attachment, format)}
      action={{ label: t("common.open"), icon: "open-outline", onPress: () => openDocument.run() }}
    />
  );
}

export const VIEWERS_BY_KIND = {
  photo: PhotoViewer,
  video: VideoPlayer,
  audio: AudioPlayer,
  document: DocumentViewer,
};

const useStyles = createUseStyles(({ colors, radii }) => ({
  stage: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.cameraBackground,
  },
  video: { width: "100%", height: "100%" },
}));
