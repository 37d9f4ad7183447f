import { CodedError } from "./errors";

export const MAX_VIDEO_SECONDS = 120;
// With up to 256 kbit/s of sound, MAX_VIDEO_SECONDS take 24.8 million bytes.
export const VIDEO_BITS_PER_SECOND = 1_400_000;
// 19.2 million bytes at the recorder's 128 kbit/s.
export const MAX_AUDIO_SECONDS = 20 * 60;

// Other images, such as SVG or TIFF drawings, stay documents so that they lose no detail.
const PHOTO_MIME_TYPE = /^image\/(jpeg|png|webp|heic|heif)$/;
const MIME_TYPE = /^[a-z0-9.+_-]{1,127}\/[a-z0-9.+_-]{1,127}$/;
const RECORDING_MIME_TYPES = {
  m4a: "audio/mp4",
  mov: "video/quicktime",
  mp4: "video/mp4",
};

/** Drops parameters such as `;codecs=`, and replaces a missing or malformed `mimeType`. */
export function normalizeMimeType(mimeType) {
  const essence = (mimeType ?? "").split(";")[0].trim().toLowerCase();
  return MIME_TYPE.test(essence) ? essence : "application/octet-stream";
}

/** Decides by content type, so a video from the document picker has a video's limits. */
export function getAttachmentKind(mimeType) {
  if (PHOTO_MIME_TYPE.test(mimeType)) return "photo";
  const [type] = mimeType.split("/");
  return type === "video" || type === "audio" ? type : "document";
}

/** Describes a recorder's output as a picker would. `name` has no extension. */
export function buildRecordedFile({ uri, name, defaultExtension }) {
  const uriExtension = uri.split(".").at(-1).toLowerCase();
  const extension = uriExtension in RECORDING_MIME_TYPES ? uriExtension : defaultExtension;
  return { uri, fileName: `${name}.${extension}`, mimeType: RECORDING_MIME_TYPES[extension] };
}

/** `durationMs` is null if no player could read the file. */
export function assertVideoDuration(durationMs) {
  if (durationMs === null) {
    throw new CodedError("video_unreadable", "The video's duration could not be read");
  }
  // A recorder stops a few frames after its limit.
  if (Math.floor(durationMs / 1000) > MAX_VIDEO_SECONDS) {
    throw new CodedError(
      "video_too_long",
      `durationMs ${durationMs} exceeds the limit of ${MAX_VIDEO_SECONDS} s`,
      { limit_minutes: MAX_VIDEO_SECONDS / 60 },
    );
  }
}

/** Formats a duration as `M:SS`. */
export function formatClipTime(durationMs) {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
