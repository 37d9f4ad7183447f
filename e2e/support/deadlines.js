import { insertRow } from "./index";
import { getDate } from "./rounds";
import { PRESSURE_ITEM } from "./sites";

const INTERVAL_DAYS = 180;

/** Creates a site, and returns it with `addUnit(type, dueInDays, fields)` and a checklist. */
export async function createMonitoredSite(admin, name = "Harbour Hotel") {
  const site = await insertRow(admin, "sites", { name, address: "14 Quay Street" });
  const system = await insertRow(admin, "systems", { site_id: site.id, name: "Fire protection" });
  const template = await insertRow(admin, "checklist_templates", { name, items: [PRESSURE_ITEM] });
  const addUnit = (type, dueInDays, fields) =>
    insertRow(admin, "equipment", {
      system_id: system.id,
      type,
      interval_days: INTERVAL_DAYS,
      last_done: getDate(dueInDays - INTERVAL_DAYS),
      ...fields,
    });
  return { site, template, addUnit };
}

/** Returns the texts of the group titles and rows of Deadlines, from top to bottom. */
export function readDeadlineList(page, pattern) {
  const elements = page.getByRole("heading").or(page.getByRole("button"));
  // FlashList recycles its cells, so their order in the document is not the visible one.
  return elements
    .filter({ hasText: pattern, visible: true })
    .evaluateAll((nodes) =>
      nodes
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((node) => node.innerText.replace(/[^\x20-\x7e]+/g, " ").trim()),
    );
}

export async function openRegister(page, t, siteName) {
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await page.getByRole("button", { name: t("navigation.register") }).click();
  await page
    .getByRole("button", { name: t("sites.site") })
    .filter({ visible: true })
    .click();
  await page.getByRole("radio", { name: siteName }).click();
}
