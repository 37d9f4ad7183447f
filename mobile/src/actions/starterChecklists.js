import { createChecklistTemplate } from "./checklistTemplates";

/** @param {object[]} templates results of `buildStarterTemplate` */
export async function addStarterChecklists(store, templates) {
  for (const template of templates) {
    await createChecklistTemplate(store, template);
  }
}
