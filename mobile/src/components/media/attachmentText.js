import { formatClipTime } from "../../domain/mediaFiles";
import { joinDetails } from "../../utils/formatter";

export const KIND_ICONS = {
  photo: "image",
  video: "videocam",
  audio: "mic",
  document: "document-text",
};

/** Returns the duration and the size. `format` is the result of useFormat. */
export function describeFile(attachment, format) {
  return joinDetails(
    attachment.duration_ms > 0 && formatClipTime(attachment.duration_ms),
    format.formatFileSize(attachment.size_bytes),
  );
}
