import attempt from "lodash/attempt";

import { ApiError, createNetworkError, createResponseError } from "../services/api";
import { buildUploadRequest } from "../services/attachments";
import { getRetryDelayMs } from "./backoff";

export const MAX_UPLOAD_ATTEMPTS = 5;

function listReadyUploads(store) {
  return store.queryRows(
    `SELECT u.attachment_id AS attachmentId, u.mime_type AS mimeType, u.sha256,
       u.attempt_count AS attemptCount
     FROM uploads AS u CROSS JOIN outbox AS o ON o.position = u.entry_position
     WHERE u.status = 'queued' AND o.is_applied ORDER BY u.entry_position`,
  );
}

/** The server has no use for the bytes of an attachment that was deleted before its upload. */
function cancelDeletedUploads(store) {
  return store.runTransaction((transaction) =>
    transaction.write(
      "uploads",
      `DELETE FROM uploads WHERE status IN ('queued', 'failed') AND EXISTS (
         SELECT 1 FROM confirmed_rows
         WHERE table_name = 'attachments' AND row_id = attachment_id AND data IS NULL AND seq > 0
       )`,
    ),
  );
}

function updateUpload(store, attachmentId, { status, attemptCount, error = null }) {
  const errorJson = error && JSON.stringify({ ...error, message: error.message });
  return store.runTransaction((transaction) =>
    transaction.write(
      "uploads",
      "UPDATE uploads SET status = ?, attempt_count = ?, error = ? WHERE attachment_id = ?",
      [status, attemptCount, errorJson, attachmentId],
    ),
  );
}

/** Gives a failed upload a new set of attempts. */
export async function retryUpload(store, attachmentId) {
  await updateUpload(store, attachmentId, { status: "queued", attemptCount: 0 });
  store.events.emit("enqueue");
}

/** Stops tracking a failed upload. The server keeps the attachment's row without its bytes. */
export function discardUpload(store, attachmentId) {
  return store.runTransaction((transaction) =>
    transaction.write("uploads", "DELETE FROM uploads WHERE attachment_id = ? AND status = ?", [
      attachmentId,
      "failed",
    ]),
  );
}

/**
 * Uploads the files of entries that the server has stored, one at a time.
 * @param {import("./store").Store} store
 * @param {object} options
 * @param {() => Promise<boolean>} options.checkConnection whether an authorised request succeeds
 * @param {(progress: {attachmentId: string, fraction: number} | null) => void} options.onProgress
 */
export function createUploader(store, { checkConnection, onProgress }) {
  const retryTimeByAttachmentId = new Map();

  /** Returns null on success, else the error. */
  async function sendFile({ attachmentId, mimeType, sha256 }, signal) {
    const path = await store.getAttachmentPath(attachmentId);
    if (path === null) {
      const message = `File of attachment ${attachmentId} is not in the document directory`;
      return new ApiError({ code: "attachment_file_missing", message }, 410);
    }
    onProgress({ attachmentId, fraction: 0 });
    try {
      const { status, body } = await store.files.upload({
        ...buildUploadRequest(store.api, { attachmentId, sha256 }),
        path,
        mimeType,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress({ attachmentId, fraction: totalBytes > 0 ? bytesSent / totalBytes : 0 }),
      });
      // A captive portal also answers 200, so only the attachment's id proves receipt.
      const isReceived = status < 300 && attempt(JSON.parse, body)?.id === attachmentId;
      return isReceived ? null : createResponseError(status, attempt(JSON.parse, body));
    } catch (error) {
      return createNetworkError(error);
    } finally {
      onProgress(null);
    }
  }

  function recordFailure(upload, error) {
    const attemptCount = upload.attemptCount + 1;
    const isFinal = attemptCount >= MAX_UPLOAD_ATTEMPTS || [410, 413].includes(error.status);
    if (!isFinal) {
      retryTimeByAttachmentId.set(upload.attachmentId, Date.now() + getRetryDelayMs(attemptCount));
    }
    const status = isFinal ? "failed" : "queued";
    return updateUpload(store, upload.attachmentId, { status, attemptCount, error });
  }

  /** Tries each upload that is due. Returns the delay until the next retry, or null. */
  async function uploadDueFiles(signal) {
    await cancelDeletedUploads(store);
    const uploads = await listReadyUploads(store);
    for (const upload of uploads) {
      if (retryTimeByAttachmentId.get(upload.attachmentId) > Date.now()) {
        continue;
      }
      retryTimeByAttachmentId.delete(upload.attachmentId);
      const error = await sendFile(upload, signal);
      if (error === null) {
        await updateUpload(store, upload.attachmentId, { ...upload, status: "uploaded" });
      } else if (!signal.aborted && (await checkConnection())) {
        await recordFailure(upload, error);
      } else {
        // Offline time uses no attempt; the next successful sync resumes the queue.
        return null;
      }
    }
    const retryTimes = uploads.flatMap(
      ({ attachmentId }) => retryTimeByAttachmentId.get(attachmentId) ?? [],
    );
    return retryTimes.length > 0 ? Math.min(...retryTimes) - Date.now() : null;
  }

  return { uploadDueFiles, resetBackoff: () => retryTimeByAttachmentId.clear() };
}
