import axios from "axios";
import * as idb from "idb-keyval";

const objectUrlByPath = new Map();

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

async function calculateSha256(blob) {
  const digest = await crypto.subtle.digest("SHA-256", await blob.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

async function readBlob(path) {
  const blob = await idb.get(path);
  if (!blob) throw new Error(`File does not exist: ${path}`);
  return blob;
}

async function writeBlob(path, blob) {
  await idb.set(path, blob);
  objectUrlByPath.delete(path);
  return { sizeBytes: blob.size, sha256: await calculateSha256(blob) };
}

async function deleteFile(path) {
  await idb.del(path);
  objectUrlByPath.delete(path);
}

/** Keeps the document directory in IndexedDB, keyed by relative path. */
export const files = {
  importFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),

  writeText(path, text) {
    // A browser renders an SVG blob only if it has this type; a phone goes by the extension.
    const type = path.endsWith(".svg") ? "image/svg+xml" : "text/plain";
    return writeBlob(path, new Blob([text], { type }));
  },

  getSourceSize: async (sourceUri) => (await fetchBlob(sourceUri)).size,

  async getUri(path) {
    if (!objectUrlByPath.has(path)) {
      objectUrlByPath.set(path, URL.createObjectURL(await readBlob(path)));
    }
    return objectUrlByPath.get(path);
  },

  exists: async (path) => (await idb.get(path)) !== undefined,

  async readBase64(path) {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  },

  deleteFile,

  async deleteDirectory(directoryPath) {
    const paths = (await idb.keys()).filter((path) => path.startsWith(`${directoryPath}/`));
    await Promise.all(paths.map(deleteFile));
  },

  async upload({ url, headers, path, fields = {}, mimeType, onProgress, signal }) {
    const file = new File([await readBlob(path)], path.split("/").pop(), { type: mimeType });
    const response = await axios.postForm(
      url,
      { ...fields, file },
      {
        headers,
        signal,
        responseType: "text",
        validateStatus: null,
        onUploadProgress: ({ loaded, total }) =>
          onProgress?.({ bytesSent: loaded, totalBytes: total }),
      },
    );
    return { status: response.status, body: response.data };
  },

  async download({ url, headers, path }) {
    const response = await axios.get(url, { headers, responseType: "blob" });
    await writeBlob(path, response.data);
  },
};
