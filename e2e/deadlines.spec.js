import { addMonthsToDate } from "../mobile/src/domain/dates";
import {
  chooseFile,
  expect,
  extractPdfText,
  getButton,
  goOffline,
  goOnline,
  insertRow,
  pullRows,
  pushEntries,
  readOpenPdf,
  test,
  waitForUpToDate,
} from "./support";
import { createMonitoredSite, openRegister, readDeadlineList } from "./support/deadlines";
import { createRotatedPhoto } from "./support/interventions";
import { getDate } from "./support/rounds";
import { createCompletedVisit, openSignature, signAndClose } from "./support/signing";

const TALL_VIEWPORT = { width: 390, height: 1400 };
const LIST_PATTERN = /^(Overdue|Defective or not reached|Due in 30 days|Later)$|Harbour Hotel/;

test("acceptance check 9: equipment due yesterday, in 10 and in 90 days is in Overdue, Due in 30 days and Later", async ({
  admin,
  safetyManager,
  openDevice,
}) => {
  const { addUnit } = await createMonitoredSite(admin);
  await addUnit("Smoke detector", 90);
  await addUnit("Hose reel", -1);
  await addUnit("Fire door", 10);

  const page = await openDevice(safetyManager, { viewport: TALL_VIEWPORT });

  await expect
    .poll(() => readDeadlineList(page, LIST_PATTERN))
    .toEqual([
      "Overdue",
      expect.stringMatching(/^Hose reel .* 1 day$/),
      "Due in 30 days",
      expect.stringMatching(/^Fire door/),
      "Later",
      expect.stringMatching(/^Smoke detector/),
    ]);
});

test("Deadlines and the register agree on a passed, a failed and an unreached unit", async ({
  admin,
  technician,
  safetyManager,
  openDevice,
  t,
}) => {
  const outcomes = ["passed", "failed", "not_accessible"];
  const { equipment } = await createCompletedVisit({ admin, technician }, { outcomes });
  await pushEntries(
    admin,
    equipment.map(({ id }) => ({
      table: "equipment",
      op: "update",
      row_id: id,
      payload: { last_done: getDate(-185) },
    })),
  );
  const technicianPage = await openDevice(technician);
  await openSignature(technicianPage, t);
  await signAndClose(technicianPage, t);
  await waitForUpToDate(technicianPage);

  const page = await openDevice(safetyManager, { viewport: TALL_VIEWPORT });
  await expect
    .poll(() => readDeadlineList(page, LIST_PATTERN))
    .toEqual([
      "Overdue",
      expect.stringMatching(/22-88102\s+Harbour Hotel Not reached 5 days/),
      "Defective or not reached",
      expect.stringMatching(/22-88101\s+Harbour Hotel Defective/),
      "Later",
      expect.stringMatching(/22-88100/),
    ]);

  await openRegister(page, t, "Harbour Hotel");
  await getButton(page, t("documents.openPdf")).click();
  const text = await extractPdfText(await readOpenPdf(page));
  const [, passedText, failedText, unreachedText] = text.replace(/\s+/g, " ").split("Powder 6 kg");
  const [report] = await pullRows(admin, "reports");
  expect(passedText).toMatch(/Later.*Passed/);
  expect(failedText).toMatch(/Defective.*Open defect/);
  expect(unreachedText).toMatch(/Overdue.*Not reached.*No access/);
  expect(text).toContain(report.pdf_sha256);
});

test("a defect that a safety manager raises offline is closed by a signed repair", async ({
  admin,
  technician,
  safetyManager,
  openDevice,
  t,
}) => {
  const { addUnit } = await createMonitoredSite(admin);
  await addUnit("Hose reel", 90);
  const page = await openDevice(safetyManager);
  await goOffline(page);
  await getButton(page, "Hose reel").click();
  await getButton(page, t("defects.raise")).click();
  await page.getByRole("textbox", { name: t("defects.description") }).fill("Hose cracked");
  await chooseFile(getButton(page, t("photos.choose")), await createRotatedPhoto(page));
  await expect(page.getByRole("button", { name: /Remove Photo 1/i })).toBeVisible();
  await getButton(page, t("defects.submit")).click();
  await getButton(page, "Hose cracked").click();
  await goOnline(page);
  await waitForUpToDate(page);

  const technicianPage = await openDevice(technician);
  await technicianPage.getByRole("tab", { name: "More" }).click();
  for (const name of ["Deadlines", "Open defects 1", "Hose cracked"]) {
    await getButton(technicianPage, name).click();
  }
  await expect(getButton(technicianPage, "Photo 1")).toBeVisible();
  for (const key of [
    "defects.startRepair",
    "newIntervention.start",
    "interventions.signAndClose",
  ]) {
    await getButton(technicianPage, t(key)).click();
  }
  await signAndClose(technicianPage, t);

  await expect(page.getByText("Repaired", { exact: true })).toBeVisible();
});

test("signing moves a further deadline that the technician ticked", async ({
  admin,
  technician,
  openDevice,
  t,
}) => {
  const { equipment } = await createCompletedVisit({ admin, technician });
  const deadline = { label: "Overhaul", interval_months: 60, next_due: getDate(-3) };
  await insertRow(admin, "equipment_deadlines", { ...deadline, equipment_id: equipment[0].id });
  const page = await openDevice(technician);

  await getButton(page, t("rounds.stop.continue")).click();
  await getButton(page, "Due: Overhaul").click();
  await page.getByRole("checkbox", { name: "Overhaul" }).click();
  await getButton(page, t("common.back")).click();
  await getButton(page, t("interventions.signAndClose")).click();
  await signAndClose(page, t);

  await expect
    .poll(() => pullRows(admin, "equipment_deadlines"))
    .toMatchObject([{ last_done: getDate(), next_due: addMonthsToDate(getDate(), 60) }]);
});

test("a safety manager shares the register as a spreadsheet", async ({
  admin,
  safetyManager,
  openDevice,
  t,
}) => {
  await createMonitoredSite(admin);
  const page = await openDevice(safetyManager);
  await openRegister(page, t, "Harbour Hotel");

  const download = page.waitForEvent("download");
  await getButton(page, t("register.shareSpreadsheet")).click();

  expect((await download).suggestedFilename()).toBe(`Register ${getDate()} Harbour Hotel.xlsx`);
});

test("the server accepts every starter checklist", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);
  await page.getByRole("tab", { name: "More" }).click();
  await getButton(page, t("navigation.checklists")).click();
  await getButton(page, t("starterChecklists.open")).click();

  await expect(page.getByRole("checkbox")).toHaveCount(7);
  for (const checkbox of await page.getByRole("checkbox").all()) await checkbox.click();
  await getButton(page, "Add selected (7)").click();

  await expect.poll(() => pullRows(admin, "checklist_templates")).toHaveLength(7);
});
