import { subDays } from "date-fns";
import omit from "lodash/omit";

import { createChecklistTemplate } from "../../mobile/src/actions/checklistTemplates";
import { createEquipment } from "../../mobile/src/actions/equipment";
import { updateOrganisation } from "../../mobile/src/actions/organisation";
import { createPart } from "../../mobile/src/actions/parts";
import { createSite, createSystem } from "../../mobile/src/actions/sites";
import { addDaysToDate } from "../../mobile/src/domain/dates";
import { getToday } from "../../mobile/src/queries/today";
import { CHECKLIST_KEY_BY_TYPE, DEMO_CHECKLISTS } from "./checklists";
import { backdateStore } from "./devices";
import { DEMO_PARTS } from "./parts";
import { DEMO_SITES } from "./sites";

const CATALOGUE_AGE_DAYS = 400;

async function loadChecklists(store) {
  const templateIdByKey = {};
  for (const [key, checklist] of Object.entries(DEMO_CHECKLISTS)) {
    const items = checklist.items.map((item) => omit(item, "sample"));
    const values = { ...omit(checklist, "system"), items };
    templateIdByKey[key] = await createChecklistTemplate(store, values);
  }
  return templateIdByKey;
}

async function loadSite(store, { units, lastDoneDay, ...fields }, { templateIdByKey, today }) {
  const siteId = await createSite(store, fields);
  const systemIdByName = {};
  for (const [code, type, location] of units) {
    const checklistKey = CHECKLIST_KEY_BY_TYPE[type];
    const { system, default_interval_days } = DEMO_CHECKLISTS[checklistKey];
    systemIdByName[system.name] ??= await createSystem(store, { site_id: siteId, ...system });
    const values = {
      system_id: systemIdByName[system.name],
      type,
      location,
      qr_code: code,
      serial: `22-8${code.slice(-4)}`,
      interval_days: default_interval_days,
      last_done: lastDoneDay ? addDaysToDate(today, lastDoneDay) : null,
      checklist_template_id: templateIdByKey[checklistKey],
    };
    await createEquipment(store, { values });
  }
}

/** Creates the letterhead, checklists, sites, equipment and parts as an admin, over a year ago. */
export async function loadCatalogue(adminStore, { images }) {
  const today = await getToday(adminStore);
  const store = backdateStore(adminStore, subDays(new Date(), CATALOGUE_AGE_DAYS));
  await updateOrganisation(store, {
    organisation: await store.getOrganisation(),
    fields: { address: "5 Foundry Lane\nNorthgate", tax_id: "IE 0000000A" },
    logoSource: images.logo.source,
  });
  const templateIdByKey = await loadChecklists(store);
  for (const site of Object.values(DEMO_SITES)) {
    await loadSite(store, site, { templateIdByKey, today });
  }
  for (const part of DEMO_PARTS) await createPart(store, part);
}
