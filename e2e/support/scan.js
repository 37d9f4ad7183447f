import { insertRow, pushEntries } from "./index";
import { pressButton } from "./locators";

/** Creates a site with one system. Each of `units` holds fields of one equipment. */
export async function createSiteWithUnits(member, units, siteFields) {
  const site = await insertRow(member, "sites", { name: "Harbour Hotel", ...siteFields });
  const system = await insertRow(member, "systems", { site_id: site.id, name: "Extinguishers" });
  const entries = units.map((fields, index) => ({
    table: "equipment",
    payload: {
      system_id: system.id,
      type: "Powder 6 kg",
      location: "Corridor",
      sort_index: index,
      interval_days: 180,
      ...fields,
    },
  }));
  await pushEntries(member, entries);
  return site;
}

/** Submits `code` in the scanner's manual entry, which must be showing. */
export async function submitCode(page, t, code) {
  await page.getByRole("textbox", { name: t("scan.manual.code"), exact: true }).fill(code);
  await pressButton(page, t("scan.manual.submit"));
}
