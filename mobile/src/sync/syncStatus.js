import { createStore } from "zustand/vanilla";

import { PREFERENCE_KEY_PREFIX } from "../domain/drafts";
import { ATTENTION_STATUSES_SQL } from "./outbox";

/** The tables whose changes can alter the result of readSyncCounts. */
export const SYNC_COUNT_TABLES = ["outbox", "uploads", "sync_state"];

export function createSyncStatus() {
  return createStore(() => ({
    pendingCount: 0,
    attentionCount: 0,
    // Null until the first pull has finished.
    lastPulledAt: null,
    // False after a request to our server has failed, until one succeeds.
    isOnline: true,
    // True once a pull has finished since launch and since the last failure.
    isPullComplete: false,
    isSyncing: false,
    // Changes received by the pull in progress.
    pulledChangeCount: 0,
    lastError: null,
    // `{attachmentId, fraction}` of the upload in progress.
    activeUpload: null,
  }));
}

/** An entry is one pending item until both its row and its files have arrived. */
export function readSyncCounts(reader) {
  const countEntriesWithUpload = (status) => `
    SELECT count(DISTINCT u.entry_position)
    FROM uploads AS u CROSS JOIN outbox AS o ON o.position = u.entry_position
    WHERE u.status = '${status}' AND o.is_applied`;
  return reader.queryRow(
    `SELECT
       (SELECT count(*) FROM outbox WHERE status = 'pending')
         + (${countEntriesWithUpload("queued")}) AS pendingCount,
       (SELECT count(*) FROM outbox WHERE status IN ${ATTENTION_STATUSES_SQL})
         + (${countEntriesWithUpload("failed")}) AS attentionCount,
       (SELECT value ->> '$' FROM sync_state WHERE key = 'last_pulled_at') AS lastPulledAt`,
  );
}

/** Whether wiping the store would lose anything that the server does not have. */
export async function hasUnsentWork(reader) {
  const { pendingCount, attentionCount } = await readSyncCounts(reader);
  const draftCount = await reader.queryValue(
    "SELECT count(*) FROM drafts WHERE key NOT LIKE ? || '%'",
    [PREFERENCE_KEY_PREFIX],
  );
  return pendingCount + attentionCount + draftCount > 0;
}

/**
 * Returns the one state that the badge shows.
 * @returns {"pending" | "signIn" | "attention" | "offline" | "upToDate" | "syncing" | "problem"}
 */
export function getBadgeState(status, isTokenExpired) {
  if (status.pendingCount > 0) {
    return "pending";
  }
  if (isTokenExpired) {
    return "signIn";
  }
  if (status.attentionCount > 0) {
    return "attention";
  }
  if (!status.isOnline) {
    return "offline";
  }
  if (status.isPullComplete) {
    return "upToDate";
  }
  return status.lastError === null ? "syncing" : "problem";
}
