import { writeFileSync } from "node:fs";

import {
  captureScreen,
  captureWithText,
  createUniqueEmail,
  expect,
  getButton,
  readOpenPdf,
  test,
} from "../support";
import {
  createCompletedVisit,
  createJpeg,
  drawSignature,
  openSignature,
  setLetterhead,
  signAndClose,
} from "../support/signing";

const OUTCOMES = Array(24).fill("passed").with(1, "failed").with(2, "not_accessible");
const LONG_SITE_NAME = "Harbour Hotel and International Conference Centre, East Wing";

test("signing and reports", async ({ admin, technician, openDevice, browser, t, hasLongText }) => {
  const site = {
    name: hasLongText ? LONG_SITE_NAME : "Harbour Hotel",
    contact_name: "Robin Example",
    contact_email: createUniqueEmail("bounce"),
  };
  const office = await openDevice(admin);
  await office.getByRole("tab", { name: t("navigation.reports") }).click();
  await captureWithText(office, t("reports.emptyTitle"), "signing-reports-empty");

  await setLetterhead(
    admin,
    await createJpeg(browser, { text: "NFS", hue: 8, width: 300, height: 120 }),
  );
  await createCompletedVisit({ admin, technician }, { outcomes: OUTCOMES, site });
  const page = await openDevice(technician);
  await openSignature(page, t);
  await captureScreen(page, "signing-form");
  await getButton(page, t("reportDocument.title")).click();
  await expect(page.frameLocator("iframe").locator("h1")).toBeVisible();
  await captureScreen(page, "signing-preview");
  await page.getByRole("button", { name: t("common.close"), exact: true }).click();

  const absenceSwitch = page.getByRole("switch");
  await absenceSwitch.click();
  await getButton(page, t("signature.confirm")).click();
  await captureWithText(page, t("signature.missing"), "signing-absent-errors");
  await absenceSwitch.click();
  await drawSignature(page, t);
  await captureScreen(page, "signing-drawn");
  await signAndClose(page, t);
  await captureWithText(page, site.contact_email, "signing-closed");

  await expect(getButton(office, site.name)).toContainText(t("documents.sendStates.failed"));
  await captureScreen(office, "signing-reports");
  await getButton(office, site.name).click();
  await captureWithText(office, t("documents.deliveryErrors.recipients_refused"), "signing-report");
  await getButton(office, t("documents.sendAgain")).click();
  await getButton(office, t("documents.addRecipient")).click();
  await captureScreen(office, "signing-send");
  await office.getByRole("button", { name: t("common.close"), exact: true }).click();
  await office.getByText(t("reports.hashHint")).scrollIntoViewIfNeeded();
  await captureScreen(office, "signing-report-record");
  await getButton(office, t("documents.openPdf")).click();
  writeFileSync(test.info().outputPath("report.pdf"), await readOpenPdf(office));
});
