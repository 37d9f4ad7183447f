import { useStoreQuery } from "./storeQuery";

/** `data` lists the templates by name, retired ones last. */
export function useChecklistTemplates() {
  return useStoreQuery({
    key: ["checklistTemplates"],
    tables: ["checklist_templates"],
    read: (store) =>
      store.queryRows(
        "SELECT data FROM checklist_templates ORDER BY retired_on IS NOT NULL, name, id",
      ),
  });
}
