import { addDaysToDate, getDateInTimeZone } from "../mobile/src/domain/dates";
import { getFormatter } from "../mobile/src/utils/formatter";
import { expect, goOffline, goOnline, insertRow, pullRows, test, waitForUpToDate } from "./support";

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();
const fillField = (page, name, text) => page.getByRole("textbox", { name, exact: true }).fill(text);

async function insertEquipment(admin, fields) {
  const site = await insertRow(admin, "sites", { name: "Harbour Hotel" });
  const system = await insertRow(admin, "systems", { site_id: site.id, name: "Extinguishers" });
  return insertRow(admin, "equipment", {
    system_id: system.id,
    type: "Powder 6 kg",
    interval_days: 180,
    ...fields,
  });
}

async function openEquipment(page) {
  await page.getByRole("tab", { name: "Sites" }).click();
  await page.getByRole("button", { name: /Harbour Hotel/ }).click();
  await page.getByRole("button", { name: /Powder 6 kg/ }).click();
}

test("acceptance check 1: new equipment is due 180 days from today", async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin);
  await expect(page.getByText("No sites yet — add your first site")).toBeVisible();

  await pressButton(page, "Add site");
  await fillField(page, "Site name", "Harbour Hotel");
  await pressButton(page, "Save");
  await pressButton(page, "Add system");
  await fillField(page, "System name", "Extinguishers");
  await pressButton(page, "Save");
  await pressButton(page, "Add equipment to Extinguishers");
  await fillField(page, "Type", "Powder 6 kg");
  await fillField(page, "Interval", "180");
  await pressButton(page, "Save");

  const expectedDate = addDaysToDate(getDateInTimeZone(new Date(), "UTC"), 180);
  await expect(page.getByRole("button", { name: /Powder 6 kg/ })).toContainText(
    getFormatter("en").formatDate(expectedDate, "medium"),
  );
  await expect.poll(() => pullRows(admin, "equipment")).toMatchObject([{ next_due: expectedDate }]);
});

test("editing a checklist adds a version and keeps the earlier one", async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin);
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: /Checklists/ }).click();
  await pressButton(page, "Add checklist");
  await fillField(page, "Checklist name", "Extinguisher");
  await pressButton(page, "Add item");
  await fillField(page, "What to check", "Seal intact");
  await pressButton(page, "Done");
  await pressButton(page, "Save");

  await page.getByRole("button", { name: /Extinguisher/ }).click();
  await pressButton(page, "Add item");
  await fillField(page, "What to check", "Pressure");
  await page.getByRole("radio", { name: "Number" }).click();
  await fillField(page, "Minimum", "12");
  await fillField(page, "Maximum", "16,5");
  await fillField(page, "Unit", "bar");
  await pressButton(page, "Done");
  await pressButton(page, "Reorder");
  await pressButton(page, "Move up: Pressure");
  await pressButton(page, "Save");

  await expect
    .poll(() => pullRows(admin, "checklist_versions"))
    .toMatchObject([
      { version: 1, items: [{ label: "Seal intact" }] },
      {
        version: 2,
        items: [{ label: "Pressure", min: 12, max: 16.5, unit: "bar" }, { label: "Seal intact" }],
      },
    ]);
});

test("a unit replaced offline hands its label to the new unit", async ({
  admin,
  technician,
  openDevice,
}) => {
  await insertEquipment(admin, { serial: "OLD-1", qr_code: "EQ-0042" });
  const page = await openDevice(technician);
  await goOffline(page);
  await openEquipment(page);

  await pressButton(page, "Replace unit");
  await fillField(page, "Serial number", "NEW-2");
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: /Previous unit.*OLD-1/ })).toBeVisible();
  await goOnline(page);
  await waitForUpToDate(page);

  expect(await pullRows(admin, "equipment")).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ serial: "OLD-1", qr_code: null, retired_on: expect.any(String) }),
      expect.objectContaining({ serial: "NEW-2", qr_code: "EQ-0042", retired_on: null }),
    ]),
  );
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test(`a date that is opened and saved three times in ${timezoneId} stays the same`, async ({
    admin,
    openDevice,
  }) => {
    await insertEquipment(admin, { last_done: "2026-03-01" });
    const page = await openDevice(admin, { timezoneId });
    await openEquipment(page);

    for (const serial of ["1", "2", "3"]) {
      await pressButton(page, "Edit equipment");
      await fillField(page, "Serial number", serial);
      await expect(page.getByRole("button", { name: "Last done", exact: true })).toContainText(
        "1 March 2026",
      );
      await pressButton(page, "Save");
    }

    await expect
      .poll(() => pullRows(admin, "equipment"))
      .toMatchObject([{ serial: "3", last_done: "2026-03-01", next_due: "2026-08-28" }]);
  });
}
