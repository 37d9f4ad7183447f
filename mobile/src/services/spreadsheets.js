import attempt from "lodash/attempt";

import { createInvalidResponseError, createNetworkError, createResponseError } from "./api";

export const SPREADSHEET_MIME_TYPES = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv",
};

/** Downloads the response of `url` to `path` in the document directory. */
export async function downloadSpreadsheet(api, files, { url, params, path }) {
  try {
    await files.download({ url: api.getUri({ url, params }), headers: api.getAuthHeaders(), path });
  } catch (error) {
    throw error.status ? createInvalidResponseError(error.status) : createNetworkError(error);
  }
}

/**
 * Previews or imports the file at `path`.
 * @param {{kind: "equipment" | "parts", path: string, isDryRun: boolean, fields: object}} request
 * @returns {Promise<import("./api-types").components["schemas"]["ImportResponse"]>}
 */
export async function uploadSpreadsheet(api, files, { kind, path, isDryRun, fields }) {
  const { status, body } = await files
    .upload({
      url: api.getUri({ url: `/imports/${kind}`, params: { dry_run: isDryRun } }),
      headers: api.getAuthHeaders(),
      path,
      fields,
      mimeType: "application/octet-stream",
      sessionType: "foreground",
    })
    .catch((error) => Promise.reject(createNetworkError(error)));
  const data = attempt(JSON.parse, body);
  if (status !== 200 || !data?.rows) {
    throw createResponseError(status, data);
  }
  return data;
}

export async function fetchImportedCount(api, progressId) {
  const { data } = await api.get("/imports/progress", { params: { progress_id: progressId } });
  return data.imported_count;
}
