import { usePagedStoreQuery } from "./storeQuery";

// The gallery is not virtualised, and each thumbnail downloads its photo.
const GALLERY_PAGE_SIZE = 30;

/** The files attached to the intervention itself, newest first. */
export function useInterventionAttachments(interventionId) {
  return usePagedStoreQuery({
    key: ["interventionAttachments", interventionId],
    tables: ["attachments"],
    pageSize: GALLERY_PAGE_SIZE,
    read: (store, limit) =>
      store.queryRows(
        "SELECT data FROM attachments WHERE owner_id = ? ORDER BY created_at DESC, id LIMIT ?",
        [interventionId, limit],
      ),
  });
}
