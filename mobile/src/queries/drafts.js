import { useStoreQuery } from "./storeQuery";

/** `data` is the value that `store.setDraft(key, value)` saved, or null. */
export function useDraft(key) {
  return useStoreQuery({
    key: ["draft", key],
    tables: ["drafts"],
    read: (store) => store.getDraft(key),
  });
}
