import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useStore } from "../context/StoreContext";
import { retryUpload } from "../sync/uploads";
import { useRow, useStoreQuery } from "./storeQuery";
import { useSyncStatus } from "./syncState";

/**
 * `data` is the local URI of the file, downloaded first if necessary. After an error the download
 * runs again when the connection returns or the author's upload arrives.
 */
export function useAttachmentUri(attachmentId, { enabled = true } = {}) {
  const store = useStore();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const uploadState = useRow("attachments", attachmentId).data?.upload_state;
  const query = useQuery({
    queryKey: ["attachmentUri", store.userId, attachmentId],
    queryFn: () => store.fetchAttachmentUri(attachmentId),
    enabled: enabled && Boolean(attachmentId),
    staleTime: Infinity,
  });
  const retryDownload = useEffectEvent(() => query.isError && query.refetch());
  useEffect(() => {
    if (isOnline) {
      retryDownload();
    }
  }, [isOnline, uploadState]);
  return query;
}

/**
 * @returns {{state: "local" | "uploading" | "uploaded" | "failed" | null, progress: number,
 *   error: object | null, retry: () => Promise<void>}} state is null while loading
 */
export function useUploadState(attachmentId) {
  const store = useStore();
  const progress = useSyncStatus(({ activeUpload }) =>
    activeUpload?.attachmentId === attachmentId ? activeUpload.fraction : null,
  );
  const { data: upload } = useStoreQuery({
    key: ["uploadState", attachmentId],
    tables: ["uploads", "attachments"],
    read: () =>
      store.queryRow(
        `SELECT replace(status, 'queued', 'local') AS state, error AS error_data, 0 AS priority
         FROM uploads WHERE attachment_id = ?
         UNION ALL SELECT upload_state, NULL, 1 FROM attachments WHERE id = ?
         ORDER BY priority LIMIT 1`,
        [attachmentId, attachmentId],
      ),
  });
  return {
    state: progress === null ? (upload?.state ?? null) : "uploading",
    progress: progress ?? 0,
    error: upload?.error ?? null,
    retry: () => retryUpload(store, attachmentId),
  };
}
