import { captureScreen, chooseFile, expect, test } from "../support";
import { buildCsvFile } from "../support/imports";

const FILE = buildCsvFile([
  "Site;System;Type;Serial;QR code;Interval days;Last done",
  "Harbour Hotel;Extinguishers;Powder 6 kg;000417;EQ-0042;180;03/04/2026",
  "Harbour Hotel;Extinguishers;CO2 5 kg;8.93901E+18;EQ-0043;180;03/04/2026",
  "Mill Lane Depot;Hose reels;Hose reel 30 m;HR-7;EQ-0044;365;",
]);

test("the steps of an import", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);
  const getButton = (name) => page.getByRole("button", { name }).last();
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await getButton(t("navigation.import")).click();
  await expect(page.getByText(t("imports.equipment.headline"))).toBeVisible();
  await captureScreen(page, "import-start");

  await chooseFile(getButton(t("imports.chooseFile")), FILE);
  await page.getByRole("radio", { name: t("imports.mapping.day_first") }).click();
  await captureScreen(page, "import-columns");

  await getButton(t("imports.mapping.submit")).click();
  await expect(page.getByText(t("imports.preview.rows"))).toBeVisible();
  await captureScreen(page, "import-preview");

  await getButton(t("imports.preview.submit", { count: 2 })).click();
  await getButton(t("imports.preview.skipConfirm")).click();
  await expect(page.getByText(t("imports.result.title", { count: 2 }))).toBeVisible();
  await captureScreen(page, "import-result");
});
