import { writeFileSync } from "node:fs";

import { captureScreen, expect, getButton, insertRow, readOpenPdf, test } from "../support";
import { createMonitoredSite, openRegister } from "../support/deadlines";
import { getDate } from "../support/rounds";
import { createCompletedVisit } from "../support/signing";
import { recordPressureCheck } from "../support/sites";

const LONG_SUFFIX = " and International Conference Centre, East Wing";
const PRESSURE_BY_DAYS_AGO = [
  [340, 14.8],
  [250, 14.4],
  [160, 13.1],
  [20, 11.2],
];

async function createEquipment({ admin, technician, hasLongText }) {
  const hotel = await createMonitoredSite(admin, `Harbour Hotel${hasLongText ? LONG_SUFFIX : ""}`);
  const depot = await createMonitoredSite(admin, "Mill Lane Depot");
  await depot.addUnit("Hose reel", -12, { qr_code: "HR-007" });
  await hotel.addUnit("Fire door", 10, { qr_code: "FD-012", location: "Stairs B" });
  for (const dueInDays of [22, 45, 48, 75, 80, 84, 120, 170]) {
    await depot.addUnit("Smoke detector", dueInDays, { qr_code: `SD-${300 + dueInDays}` });
  }
  const light = await hotel.addUnit("Emergency light", 60, { qr_code: "EL-118" });
  const equipment = await hotel.addUnit("Powder 6 kg", -170, {
    qr_code: "EQ-0042",
    serial: "22-88104",
    checklist_template_id: hotel.template.id,
  });
  const addDeadline = ({ id }, label, months, dueInDays) =>
    insertRow(admin, "equipment_deadlines", {
      equipment_id: id,
      label,
      interval_months: months,
      next_due: getDate(dueInDays),
    });
  await addDeadline(light, "Duration test", 12, -1);
  await addDeadline(equipment, "Overhaul", 60, 240);
  await addDeadline(equipment, "End of life", null, 4000);
  for (const [daysAgo, pressure] of PRESSURE_BY_DAYS_AGO) {
    await recordPressureCheck(technician, {
      equipment,
      template: hotel.template,
      pressure,
      daysAgo,
    });
  }
}

async function captureAt(page, locator, name) {
  await locator
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test("empty states", async ({ safetyManager, openDevice, t }) => {
  const page = await openDevice(safetyManager);
  await captureAt(page, page.getByText(t("deadlines.emptyTitle")), "deadlines-empty");
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await getButton(page, t("navigation.defects")).click();
  await captureAt(page, page.getByText(t("defects.open.emptyTitle")), "defects-empty");
});

test("safety manager", async ({
  admin,
  technician,
  safetyManager,
  openDevice,
  t,
  hasLongText,
}, testInfo) => {
  await createEquipment({ admin, technician, hasLongText });
  const page = await openDevice(safetyManager);
  await expect(page.getByText("HR-007")).toBeVisible();
  await captureScreen(page, "deadlines");
  await captureAt(page, page.getByText(t("deadlines.forecast.title")), "deadlines-forecast");
  await getButton(page, t("deadlines.showAll", { number: 7 })).click();
  await expect(getButton(page, t("deadlines.showAllGroups"))).toBeVisible();
  await captureScreen(page, "deadlines-group");

  await openRegister(page, t, "Harbour Hotel");
  await expect(getButton(page, t("documents.openPdf"))).toBeVisible();
  await captureScreen(page, "register");
  await getButton(page, t("documents.openPdf")).click();
  writeFileSync(testInfo.outputPath("register.pdf"), await readOpenPdf(page));
});

test("office", async ({ admin, technician, openDevice, t, hasLongText }) => {
  await createEquipment({ admin, technician, hasLongText });
  const page = await openDevice(admin);
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await getButton(page, t("navigation.defects")).click();
  await expect(getButton(page, "Lost pressure")).toBeVisible();
  await captureScreen(page, "defects");
  await getButton(page, "Lost pressure").click();
  await captureAt(page, page.getByText(t("defects.startRepair")), "defect-detail");
  await getButton(page, "EQ-0042").click();
  await expect(getButton(page, t("defects.raise"))).toBeVisible();
  await captureScreen(page, "equipment-defects");
  await expect(page.getByText(t("readingTrends.title"))).toBeVisible();
  await captureAt(page, page.getByText(t("furtherDeadlines.title")), "equipment-trends");
  await getButton(page, "Overhaul").click();
  await captureAt(page, page.getByText(t("furtherDeadlines.delete")), "deadline-form");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("defects.raise")).click();
  await captureAt(page, page.getByText(t("defects.submit")), "raise-defect");
});

test("starter checklists", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await getButton(page, t("navigation.checklists")).click();
  await getButton(page, t("starterChecklists.open")).click();
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "starter-checklists");
});

test("visit", async ({ admin, technician, openDevice, t }) => {
  const { equipment } = await createCompletedVisit({ admin, technician });
  const unit = { equipment_id: equipment[0].id };
  await insertRow(admin, "defects", { ...unit, severity: "minor", description: "Bracket loose" });
  await insertRow(admin, "equipment_deadlines", {
    ...unit,
    label: "Overhaul",
    next_due: getDate(4),
  });
  const page = await openDevice(technician);
  await getButton(page, t("rounds.stop.continue")).click();
  await expect(page.getByText(t("defects.openAtSite", { number: 1 }))).toBeVisible();
  await captureScreen(page, "intervention-site-defects");
  await getButton(page, "22-88100").click();
  await captureAt(page, page.getByText("Bracket loose"), "inspection-defects-deadlines");
});
