import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";

// expo-file-system reports a download's HTTP status only in the error message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

async function describeFile(file) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await file.bytes()));
  const sha256 = Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
  return { sizeBytes: file.size, sha256 };
}

/** Each path is relative to the document directory, which iOS moves on an update. */
export const files = {
  async importFile(sourceUri, path) {
    const file = prepareDestination(path);
    await new File(sourceUri).copy(file, { overwrite: true });
    return describeFile(file);
  },

  async writeText(path, text) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    file.write(text);
    return describeFile(file);
  },

  getSourceSize: async (sourceUri) => new File(sourceUri).size,
  getUri: async (path) => getFile(path).uri,
  exists: async (path) => getFile(path).exists,
  readBase64: async (path) => getFile(path).base64(),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),

  /**
   * Resolves with any HTTP status, and rejects only on a network error or an abort.
   * onProgress receives { bytesSent, totalBytes }. On iOS, the default sessionType, "background",
   * waits for a lost connection to return, whereas "foreground" rejects.
   */
  async upload({ url, headers, path, fields, mimeType, sessionType, onProgress, signal }) {
    const { status, body } = await getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      headers,
      mimeType,
      sessionType: sessionType ?? "background",
      onProgress,
      signal,
    });
    return { status, body };
  },

  /** Rejects with error.status on an HTTP error. */
  async download({ url, headers, path }) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const temporaryFile = new File(Paths.cache, `download-${randomUUID()}`);
    try {
      await File.downloadFileAsync(url, temporaryFile, { headers });
    } catch (error) {
      deleteIfExists(temporaryFile);
      const statusMatch = error.message.match(DOWNLOAD_STATUS_PATTERN);
      if (statusMatch) error.status = Number(statusMatch[1]);
      throw error;
    }
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  },
};
