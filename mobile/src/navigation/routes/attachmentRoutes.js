import { AttachmentViewerScreen } from "../../screens/common/AttachmentViewerScreen";
import { AudioRecorderScreen } from "../../screens/technician/AudioRecorderScreen";
import { VideoRecorderScreen } from "../../screens/technician/VideoRecorderScreen";

export const attachmentRoutes = {
  AttachmentViewer: AttachmentViewerScreen,
  AudioRecorder: AudioRecorderScreen,
  VideoRecorder: VideoRecorderScreen,
};
