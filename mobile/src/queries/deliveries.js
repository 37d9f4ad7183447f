import { useStoreQuery } from "./storeQuery";

/** Lists the mailings of a report, invoice, credit note or collection, newest first. */
export function listDeliveries(store, documentId) {
  return store.queryRows(
    "SELECT data FROM deliveries WHERE document_id = ? ORDER BY created_at DESC, id",
    [documentId],
  );
}

export function useDeliveries(documentId) {
  return useStoreQuery({
    key: ["deliveries", documentId],
    tables: ["deliveries"],
    read: (store) => listDeliveries(store, documentId),
  });
}
