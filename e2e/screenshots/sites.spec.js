import { captureWithText, expect, insertRow, pressButton, test } from "../support";
import { getPastTimestamp, PRESSURE_ITEM, recordPressureCheck } from "../support/sites";

const LONG_SUFFIX = " and International Conference Centre, East Wing";
const TEMPLATE = {
  name: "Portable extinguisher",
  default_interval_days: 180,
  default_deadlines: [{ label: "Overhaul", interval_months: 60 }],
  items: [
    { key: "seal", label: "Seal and safety pin intact", type: "bool" },
    PRESSURE_ITEM,
    { key: "corrosion", label: "Corrosion visible", type: "bool", expected_value: false },
    { key: "label", label: "Photo of the label", type: "photo" },
    { key: "remarks", label: "Remarks", type: "text" },
  ],
};

async function createHotel(admin, suffix) {
  const template = await insertRow(admin, "checklist_templates", TEMPLATE);
  const site = await insertRow(admin, "sites", {
    name: `Harbour Hotel${suffix}`,
    address: "14 Quay Street, Northport",
    contact_name: "Robin Example",
    contact_phone: "+44 20 7946 0018",
    contact_email: "facilities@example.com",
    access_notes: "Key at reception. Park behind the kitchen.",
    billing_name: "Harbour Hospitality Ltd",
    billing_tax_id: "GB 000 0000 00",
  });
  const system = await insertRow(admin, "systems", { site_id: site.id, name: "Extinguishers" });
  const addUnit = (type, number, location, daysAgo) =>
    insertRow(admin, "equipment", {
      system_id: system.id,
      type,
      qr_code: `EQ-00${number}`,
      serial: `22-881${number}`,
      location,
      sort_index: number,
      interval_days: 180,
      last_done: getPastTimestamp(daysAgo).slice(0, 10),
      checklist_template_id: template.id,
    });
  const powder = await addUnit(`Powder 6 kg${suffix}`, 42, "Corridor", 400);
  const carbonDioxide = await addUnit("CO₂ 5 kg", 43, "Plant room", 400);
  await addUnit("Foam 9 l", 44, "Archive", 192);
  await addUnit("Hose reel", 45, "Stair B", 20);
  for (const [equipment, pressure, daysAgo] of [
    [powder, 14.4, 350],
    [powder, 14.1, 171],
    [carbonDioxide, 11.2, 6],
  ]) {
    await recordPressureCheck(admin, { equipment, template, pressure, daysAgo });
  }
  await insertRow(admin, "sites", { name: "Mill Lane Depot", address: "7 Mill Lane" });
}

test("a new organisation", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);
  await captureWithText(page, t("sites.emptyTitle"), "sites-empty");

  await pressButton(page, t("sites.add"));
  await pressButton(page, t("common.save"));
  await captureWithText(page, t("forms.required"), "sites-site-form-error");
  await page.getByRole("textbox", { name: t("sites.fields.name") }).fill("Harbour Hotel");
  await pressButton(page, t("common.save"));
  await captureWithText(page, t("systems.emptyTitle"), "sites-site-empty");
  await pressButton(page, t("systems.add"));
  await captureWithText(page, t("systems.nameHint"), "sites-system-form");
});

test("a site and its equipment", async ({ admin, openDevice, t, hasLongText }) => {
  await createHotel(admin, hasLongText ? LONG_SUFFIX : "");
  const page = await openDevice(admin);
  await captureWithText(page, t("firstRun.title"), "sites-first-run");
  await pressButton(page, t("firstRun.hide"));
  await expect(page.getByText(t("firstRun.title"))).toBeHidden();
  await captureWithText(page, "Mill Lane Depot", "sites-list");

  await pressButton(page, "Harbour Hotel");
  await captureWithText(page, "Powder 6 kg", "sites-site");
  await page.getByRole("tab", { name: t("sites.tabs.details") }).click();
  await captureWithText(page, "facilities@example.com", "sites-site-details");
  await page.getByRole("tab", { name: t("sites.tabs.history") }).click();
  await captureWithText(page, t("history.passedCount", { count: 1 }), "sites-site-history");

  await page.getByRole("tab", { name: t("sites.tabs.equipment") }).click();
  await pressButton(page, "CO₂ 5 kg");
  await captureWithText(page, t("equipment.heroStates.defective"), "sites-equipment-defective");
  await pressButton(page, t("common.back"));
  await pressButton(page, "Powder 6 kg");
  await expect(page.getByText(t("outcomes.passed")).first()).toBeAttached();
  await captureWithText(page, TEMPLATE.name, "sites-equipment");
  await page.getByRole("button", { name: t("equipment.retire") }).scrollIntoViewIfNeeded();
  await captureWithText(page, t("outcomes.passed"), "sites-equipment-history");
  await pressButton(page, t("equipment.edit"));
  await captureWithText(page, TEMPLATE.name, "sites-equipment-form");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("equipment.replace"));
  await captureWithText(page, t("equipment.sections.schedule"), "sites-equipment-replace");
});

test("checklists", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await pressButton(page, t("navigation.checklists"));
  await captureWithText(page, t("checklistTemplates.emptyTitle"), "sites-checklists-empty");

  await insertRow(admin, "checklist_templates", TEMPLATE);
  await captureWithText(page, TEMPLATE.name, "sites-checklists");
  await pressButton(page, TEMPLATE.name);
  await captureWithText(page, "Corrosion visible", "sites-checklist-editor");
  await pressButton(page, "Pressure");
  await captureWithText(page, t("checklistTemplates.rangeHint"), "sites-checklist-item");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("checklistTemplates.preview"));
  await captureWithText(page, t("checklistTemplates.previewHint"), "sites-checklist-preview");
});
