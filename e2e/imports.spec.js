import { chooseFile, expect, pickDate, pullRows, test } from "./support";
import { buildCsvFile } from "./support/imports";
import { getDate } from "./support/rounds";

const HEADER = "Site;Type;Serial;Interval days;Last done";

async function openFile(page, lines) {
  await page.getByRole("button", { name: "Import a spreadsheet" }).click();
  await chooseFile(page.getByRole("button", { name: "Choose a file" }), buildCsvFile(lines));
}

test("an imported register reaches a technician's Today through Plan from deadlines", async ({
  admin,
  technician,
  openDevice,
}) => {
  const phone = await openDevice(technician);
  const office = await openDevice(admin);
  await openFile(office, [HEADER, "Harbour Hotel;Powder 6 kg;000417;180;03/04/2025"]);
  await office.getByRole("radio", { name: "Day first" }).click();
  await office.getByRole("button", { name: "Preview" }).click();
  await office.getByRole("button", { name: "Import 1 row" }).click();

  await office.getByRole("button", { name: "Plan rounds" }).click();
  await office.getByRole("button", { name: "First day" }).click();
  await pickDate(office, getDate());
  await office.getByRole("checkbox", { name: "Sat" }).click();
  await office.getByRole("checkbox", { name: "Sun" }).click();
  await office.getByRole("button", { name: "Propose rounds" }).click();
  await office.getByRole("button", { name: "Save 1 round" }).click();

  await expect(phone.getByText("0 of 1 done")).toBeVisible();
  expect(await pullRows(technician, "equipment")).toMatchObject([{ last_done: "2025-04-03" }]);
});

test("rows with errors are named, and skipped only after a confirmation", async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin);
  await openFile(page, [HEADER, "Depot;Hose reel;8.93901E+18;365;", "Depot;Hose reel;HR-9;365;"]);
  await page.getByRole("button", { name: "Preview" }).click();
  await expect(page.getByText("Row 2 · Serial")).toBeVisible();

  await page.getByRole("button", { name: "Import 1 row" }).click();
  await page.getByRole("button", { name: "Skip and import" }).click();

  await expect(page.getByText("1 added, 0 matched, 1 skipped.")).toBeVisible();
  expect(await pullRows(admin, "equipment")).toMatchObject([{ serial: "HR-9" }]);
});
