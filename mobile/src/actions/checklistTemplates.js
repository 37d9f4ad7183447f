import isEmpty from "lodash/isEmpty";

import { pickChangedValues, trimValues } from "../domain/rowChanges";
import { getToday } from "../queries/today";
import { buildInsertPatch } from "../sync/patches";

/** The device chooses the version's id, so that an inspection can use it before it has synced. */
async function buildVersion(store, { templateId, items }) {
  const lastVersion = await store.queryValue(
    "SELECT max(version) FROM checklist_versions WHERE template_id = ?",
    [templateId],
  );
  return { id: store.createId(), template_id: templateId, version: (lastVersion ?? 0) + 1, items };
}

/**
 * Returns the new template's id.
 * @param {{ name: string, items: object[], default_interval_days?: number,
 *   default_deadlines?: { label: string, interval_months: number }[] }} values
 */
export async function createChecklistTemplate(store, values) {
  const id = store.createId();
  const version = await buildVersion(store, { templateId: id, items: values.items });
  await store.enqueueInsert(
    "checklist_templates",
    { id, default_deadlines: [], ...trimValues(values), current_version_id: version.id },
    { patches: [buildInsertPatch("checklist_versions", version)] },
  );
  return id;
}

/** Changed items become a new version; inspections keep the version that they started with. */
export async function updateChecklistTemplate(store, { template, values }) {
  const changes = pickChangedValues(template, trimValues(values));
  if (isEmpty(changes)) return;

  const patches = [];
  if (changes.items) {
    const version = await buildVersion(store, { templateId: template.id, items: changes.items });
    changes.current_version_id = version.id;
    patches.push(buildInsertPatch("checklist_versions", version));
  }
  await store.enqueueUpdate("checklist_templates", template.id, changes, { patches });
}

export async function setChecklistTemplateRetired(store, { template, isRetired }) {
  const retiredOn = isRetired ? await getToday(store) : null;
  return store.enqueueUpdate("checklist_templates", template.id, { retired_on: retiredOn });
}
