import { createAudioPlayer } from "expo-audio";

import { CodedError } from "../domain/errors";
import { assertVideoDuration, getAttachmentKind, normalizeMimeType } from "../domain/mediaFiles";
import { assertSizeWithinLimit } from "../sync/attachmentFiles";
import { convertToPhotoSource } from "./photos";

const LOAD_TIMEOUT_MS = 8000;
const POLL_INTERVAL_MS = 50;

/**
 * Resolves with null if the file does not load. The camera and the document picker report no
 * duration, and an audio player reads it from a video's container too.
 */
async function measureDurationMs(uri) {
  const player = createAudioPlayer({ uri });
  try {
    for (let elapsedMs = 0; elapsedMs < LOAD_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      if (player.isLoaded && player.duration > 0 && Number.isFinite(player.duration)) {
        return Math.round(player.duration * 1000);
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  } finally {
    player.remove();
    player.release();
  }
}

/**
 * Checks a picked or recorded file against the limits, and converts a photo.
 * @param {object} files the platform's file adapter
 * @param {{ uri: string, fileName: string, mimeType?: string, durationMs?: number }} file
 * @returns the argument of `store.prepareAttachment`
 */
export async function convertToAttachmentSource(files, file) {
  const mimeType = normalizeMimeType(file.mimeType);
  const kind = getAttachmentKind(mimeType);
  if (kind === "photo") return convertToPhotoSource(file);

  const sizeBytes = await files.getSourceSize(file.uri);
  if (sizeBytes === 0) throw new CodedError("attachment_empty", `${file.uri} has no content`);
  assertSizeWithinLimit(sizeBytes);

  const source = { sourceUri: file.uri, kind, fileName: file.fileName, mimeType };
  if (kind === "document") return source;
  const durationMs = file.durationMs ?? (await measureDurationMs(file.uri));
  if (kind === "video") assertVideoDuration(durationMs);
  return { ...source, durationMs };
}
