import { CodedError } from "../domain/errors";
import { buildDownloadRequest } from "../services/attachments";
import { translateStorageErrors } from "./storageErrors";

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 25 * BYTES_PER_MEGABYTE;
const FILE_EXTENSION = /\.[a-z0-9]{1,8}$/i;

/**
 * @typedef {object} AttachmentMetadata
 * @property {string} id
 * @property {"photo" | "video" | "audio" | "document"} kind
 * @property {string} file_name
 * @property {string} mime_type
 * @property {number} size_bytes
 * @property {string} sha256
 * @property {number | null} width
 * @property {number | null} height
 * @property {number | null} duration_ms
 */

export function getUserDirectory(userId) {
  return `users/${userId}`;
}

export function assertSizeWithinLimit(sizeBytes) {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new CodedError(
      "attachment_too_large",
      `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_ATTACHMENT_BYTES}`,
      { limit_mb: MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE },
    );
  }
}

/** Builds the store's methods for attachment files in the user's directory. */
export function createAttachmentFiles({ database, files, api, clock, createId, userId }) {
  const downloadsByAttachmentId = new Map();

  // Media players and document viewers choose a decoder by extension.
  function buildPath(attachmentId, fileName) {
    const extension = FILE_EXTENSION.exec(fileName)?.[0].toLowerCase() ?? "";
    return `${getUserDirectory(userId)}/${attachmentId}${extension}`;
  }

  function recordFile(attachmentId, path, sizeBytes) {
    return database.runTransaction((transaction) =>
      transaction.write(
        "files",
        "INSERT OR REPLACE INTO files (attachment_id, path, size_bytes, stored_at) VALUES (?, ?, ?, ?)",
        [attachmentId, path, sizeBytes, clock.getTimestamp()],
      ),
    );
  }

  async function storeSource(path, { sourceUri, text }) {
    if (sourceUri === undefined) {
      return files.writeText(path, text);
    }
    assertSizeWithinLimit(await files.getSourceSize(sourceUri));
    return files.importFile(sourceUri, path);
  }

  /**
   * Copies source.sourceUri, or writes source.text, into the document directory.
   * @returns {Promise<AttachmentMetadata>}
   */
  function prepareAttachment(source) {
    return translateStorageErrors(async () => {
      const id = createId();
      const path = buildPath(id, source.fileName);
      const { sizeBytes, sha256 } = await storeSource(path, source);
      await recordFile(id, path, sizeBytes);
      assertSizeWithinLimit(sizeBytes);
      return {
        id,
        kind: source.kind,
        file_name: source.fileName,
        mime_type: source.mimeType,
        size_bytes: sizeBytes,
        sha256,
        width: source.width ?? null,
        height: source.height ?? null,
        duration_ms: source.durationMs ?? null,
      };
    });
  }

  /** Returns the relative path of the file if it is on this device, else null. */
  async function getAttachmentPath(attachmentId) {
    const path = await database.reader.queryValue(
      "SELECT path FROM files WHERE attachment_id = ?",
      [attachmentId],
    );
    return path !== null && (await files.exists(path)) ? path : null;
  }

  async function downloadAttachment(attachmentId) {
    const attachment = await database.reader.getRow("attachments", attachmentId);
    const path = buildPath(attachmentId, attachment?.file_name ?? "");
    try {
      await files.download({ ...buildDownloadRequest(api, attachmentId), path });
    } catch (error) {
      const code = error.status ? "attachment_unavailable" : "network_error";
      const message = `Download of attachment ${attachmentId} failed: ${error.message}`;
      throw new CodedError(code, message, {}, { cause: error });
    }
    await recordFile(attachmentId, path, attachment?.size_bytes ?? 0);
    return path;
  }

  /** Returns the relative path of the file, after downloading it if necessary. */
  async function fetchAttachmentPath(attachmentId) {
    const storedPath = await getAttachmentPath(attachmentId);
    if (storedPath !== null) {
      return storedPath;
    }
    if (!downloadsByAttachmentId.has(attachmentId)) {
      downloadsByAttachmentId.set(
        attachmentId,
        downloadAttachment(attachmentId).finally(() =>
          downloadsByAttachmentId.delete(attachmentId),
        ),
      );
    }
    return downloadsByAttachmentId.get(attachmentId);
  }

  return {
    prepareAttachment,
    getAttachmentPath,
    fetchAttachmentPath,
    fetchAttachmentUri: async (attachmentId) =>
      files.getUri(await fetchAttachmentPath(attachmentId)),
    readAttachmentBase64: async (attachmentId) =>
      files.readBase64(await fetchAttachmentPath(attachmentId)),
  };
}
