import { createInvalidResponseError } from "./api";

// A page of changes on a weak mobile link takes longer than an ordinary request.
const CHANGES_TIMEOUT_MS = 30_000;

/** Sends an axios request whose response holds `changes`, and returns the response body. */
export async function requestChanges(api, request) {
  const { data, status } = await api.request({ timeout: CHANGES_TIMEOUT_MS, ...request });
  if (!Array.isArray(data?.changes)) {
    throw createInvalidResponseError(status);
  }
  return data;
}
