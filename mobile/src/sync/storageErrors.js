import { CodedError } from "../domain/errors";
import { ApiError } from "../services/api";

// Neither expo-sqlite nor expo-file-system gives a code for a full disk, only the system's text.
const FULL_DISK_MESSAGE = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;

/** Runs a local write, and rejects with `storage_full` or `save_failed` if it fails. */
export async function translateStorageErrors(write) {
  try {
    return await write();
  } catch (error) {
    if (error instanceof CodedError) {
      throw error;
    }
    const code = FULL_DISK_MESSAGE.test(error.message) ? "storage_full" : "save_failed";
    throw new CodedError(code, `Local write failed: ${error.message}`, {}, { cause: error });
  }
}

/** Gives a sync that failed on a full disk a code, so that the sync log can name the cause. */
export function translateSyncError(error) {
  return FULL_DISK_MESSAGE.test(error.message) && !(error instanceof ApiError)
    ? new CodedError("sync_storage_full", `Sync failed: ${error.message}`, {}, { cause: error })
    : error;
}
