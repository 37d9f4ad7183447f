import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import axios from "axios";

/**
 * The platform's file adapter on a directory of the local disk. Sources are `file:` URIs.
 * @param {string} documentDirectory
 * @param {import("axios").AxiosInstance} [httpClient] performs the uploads and downloads
 */
export function createNodeFiles(documentDirectory, httpClient = axios) {
  const resolvePath = (relativePath) => path.join(documentDirectory, relativePath);

  async function writeBytes(relativePath, bytes) {
    await mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    await writeFile(resolvePath(relativePath), bytes);
    return { sizeBytes: bytes.length, sha256: createHash("sha256").update(bytes).digest("hex") };
  }

  return {
    importFile: async (sourceUri, relativePath) =>
      writeBytes(relativePath, await readFile(fileURLToPath(sourceUri))),
    writeText: (relativePath, text) => writeBytes(relativePath, Buffer.from(text)),
    getSourceSize: async (sourceUri) => (await stat(fileURLToPath(sourceUri))).size,
    getUri: async (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    exists: async (relativePath) => existsSync(resolvePath(relativePath)),
    readBase64: (relativePath) => readFile(resolvePath(relativePath), "base64"),
    deleteFile: (relativePath) => rm(resolvePath(relativePath), { force: true }),
    deleteDirectory: (relativePath) =>
      rm(resolvePath(relativePath), { force: true, recursive: true }),

    async upload({ url, headers, path: relativePath, fields, mimeType, onProgress, signal }) {
      const bytes = await readFile(resolvePath(relativePath));
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append("file", new Blob([bytes], { type: mimeType }), path.basename(relativePath));
      const options = { headers, signal, responseType: "text", validateStatus: null };
      const response = await httpClient.post(url, form, options);
      onProgress?.({ bytesSent: bytes.length, totalBytes: bytes.length });
      return { status: response.status, body: response.data };
    },

    async download({ url, headers, path: relativePath }) {
      const response = await httpClient.get(url, { headers, responseType: "arraybuffer" });
      await writeBytes(relativePath, response.data);
    },
  };
}
