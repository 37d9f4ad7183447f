import { readFile } from "node:fs/promises";

import {
  createOrganisation,
  createUniqueEmail,
  expect,
  extractPdfText,
  getButton,
  getSyncBadge,
  goOffline,
  goOnline,
  insertRow,
  pullRows,
  pushEntries,
  readOpenPdf,
  test,
  waitForUpToDate,
} from "./support";
import {
  addPart,
  expectKeyValue,
  GAUGE,
  getVisibleText,
  openFromMore,
  openPartsTab,
  signRepair,
  startRepair,
  submitPayment,
} from "./support/money";
import { signAndClose } from "./support/signing";

async function addTwoGauges(page, t) {
  await addPart(page, t);
  await getButton(page, "More: Pressure gauge").click();
}

async function readPdfText(page) {
  await getButton(page, "Open PDF").click();
  return extractPdfText(await readOpenPdf(page));
}

for (const connectivity of ["online", "offline"]) {
  const isOffline = connectivity === "offline";

  test(`acceptance check 7: the estimate shows 70.00, 15.40 and 85.40 (${connectivity})`, async ({
    admin,
    technician,
    openDevice,
    t,
  }) => {
    await insertRow(admin, "parts", GAUGE);
    await startRepair(admin, [technician], { minutes: 0 });
    const page = await openDevice(technician);
    if (isOffline) await goOffline(page);

    await openPartsTab(page, t);
    await addTwoGauges(page, t);
    await getButton(page, "Labour").click();
    await getButton(page, "Add time").click();
    await page.getByRole("textbox", { name: "Minutes worked" }).fill("60");
    await getButton(page, "Save").click();
    await page.getByRole("tab", { name: "Parts" }).click();

    await expectKeyValue(page, "Net", "€70.00");
    await expectKeyValue(page, "Tax 22 %", "€15.40");
    await expectKeyValue(page, "Total", "€85.40");
    expect(await readPdfText(page)).toMatch(/Total\s+€85\.40/);
    if (isOffline) await goOnline(page);
    await waitForUpToDate(page);
    const lines = await pullRows(technician, "part_lines");
    expect(lines).toMatchObject([{ qty: 2, unit_price_minor: 1500 }]);
  });

  test(`acceptance check 8: 50.00 is partial, 40.00 refused, 35.40 pays (${connectivity})`, async ({
    admin,
    technician,
    openDevice,
    t,
  }) => {
    await startRepair(admin, [technician], { parts: [await insertRow(admin, "parts", GAUGE)] });
    const page = await openDevice(technician);
    if (isOffline) await goOffline(page);
    await openPartsTab(page, t);
    await getButton(page, "Collect payment").click();
    await signAndClose(page, t);
    await getButton(page, "Collect payment").click();
    await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("85.40");

    await submitPayment(page, t, "50.00");
    await expect(getVisibleText(page, "€50.00 received")).toBeVisible();
    await expect(getVisibleText(page, "Partly paid")).toBeVisible();
    const receiptText = await readPdfText(page);
    expect(receiptText).toMatch(/Outstanding\s+€35\.40/);
    if (isOffline) expect(receiptText).toContain("Number pending");

    await getButton(page, "Done").click();
    await getButton(page, "Collect payment").click();
    await submitPayment(page, t, "40.00");
    await expect(page.getByText("That is more than the €35.40 still to pay.")).toBeVisible();

    await submitPayment(page, t, "35.40");
    await expect(getVisibleText(page, "€35.40 received")).toBeVisible();
    await expect(getVisibleText(page, "Paid")).toBeVisible();

    if (isOffline) await goOnline(page);
    await waitForUpToDate(page);
    const invoices = await pullRows(admin, "invoices");
    expect(invoices).toMatchObject([{ status: "paid", total_minor: 8540, collected_minor: 8540 }]);
    await expect(getVisibleText(page, `Invoice ${invoices[0].number}`)).toBeVisible();
  });
}

test("a price that changes while the technician is offline does not change the invoice", async ({
  admin,
  technician,
  openDevice,
  t,
}) => {
  const part = await insertRow(admin, "parts", GAUGE);
  await startRepair(admin, [technician]);
  const page = await openDevice(technician);
  await goOffline(page);
  const payload = { unit_price_minor: 9900 };
  await pushEntries(admin, [{ table: "parts", op: "update", row_id: part.id, payload }]);

  await openPartsTab(page, t);
  await addTwoGauges(page, t);
  await getButton(page, "Sign & close").click();
  await signAndClose(page, t);
  await goOnline(page);
  await waitForUpToDate(page);

  expect(await pullRows(admin, "invoices")).toMatchObject([{ total_minor: 8540 }]);
});

for (const { currency, total, typedAmount, outstanding } of [
  { currency: "JPY", total: "JP¥8,540", typedAmount: "5,000", outstanding: "JP¥3,540" },
  { currency: "JOD", total: "JOD 8.540", typedAmount: "5", outstanding: "JOD 3.540" },
]) {
  test(`an organisation in ${currency} estimates and collects`, async ({
    server,
    openDevice,
    t,
  }) => {
    const { admin, addMember } = await createOrganisation(server, { currency });
    const technician = await addMember("technician");
    const parts = [await insertRow(admin, "parts", GAUGE)];
    const repair = await startRepair(admin, [technician], { parts });
    const page = await openDevice(technician);

    await openPartsTab(page, t);
    await expectKeyValue(page, "Total", total);
    await signRepair(admin, repair);
    await expect(getVisibleText(page, "Unpaid")).toBeVisible();
    await getButton(page, "Collect payment").click();
    await submitPayment(page, t, typedAmount);

    await expect(getVisibleText(page, `${outstanding} still to pay`)).toBeVisible();
    await waitForUpToDate(page);
    expect(await pullRows(admin, "collections")).toMatchObject([{ amount_minor: 5000 }]);
  });
}

test("of two offline payments of 50.00, the office settles the refused one", async ({
  admin,
  technician,
  secondTechnician,
  openDevice,
  t,
}) => {
  const technicians = [technician, secondTechnician];
  const parts = [await insertRow(admin, "parts", GAUGE)];
  await signRepair(technician, await startRepair(admin, technicians, { parts }));
  const pages = await Promise.all(technicians.map((member) => openDevice(member)));
  for (const page of pages) {
    await goOffline(page);
    await openFromMore(page, t, "navigation.reportsAndInvoices");
    await page.getByRole("tab", { name: "Invoices" }).click();
    await getButton(page, "Harbour Hotel").click();
    await getButton(page, "Collect payment").click();
    await submitPayment(page, t, "50");
    await expect(getVisibleText(page, "€50.00 received")).toBeVisible();
  }

  await goOnline(pages[0]);
  await waitForUpToDate(pages[0]);
  await goOnline(pages[1]);
  await expect(getSyncBadge(pages[1])).toHaveAccessibleName(/1 needs attention/);
  expect(await pullRows(admin, "collections")).toMatchObject([{ collected_by: technician.id }]);

  const officePage = await openDevice(admin);
  await openFromMore(officePage, t, "navigation.needsAttention");
  await expect(getVisibleText(officePage, "€50.00 · Cash")).toBeVisible();
  await getButton(officePage, "Record €35.40").click();
  await getButton(officePage, "Confirm").click();
  await expect(getVisibleText(officePage, "Nothing needs attention")).toBeVisible();
  await waitForUpToDate(officePage);
  expect(await pullRows(admin, "invoices")).toMatchObject([{ status: "paid" }]);
});

test("parts of two technicians are ordered, approved and delivered out of stock", async ({
  admin,
  technician,
  secondTechnician,
  openDevice,
  t,
}) => {
  const technicians = [technician, secondTechnician];
  await insertRow(admin, "parts", GAUGE);
  await startRepair(admin, technicians);
  const pages = await Promise.all(technicians.map((member) => openDevice(member)));
  await Promise.all(pages.map((page) => openPartsTab(page, t)));

  await Promise.all(pages.map((page) => addPart(page, t)));
  await expectKeyValue(pages[0], "Total", "€85.40");
  await getButton(pages[0], "Submit order").click();
  const officePage = await openDevice(admin);
  await openFromMore(officePage, t, "navigation.orders");
  await getButton(officePage, "Pressure gauge").click();
  await getButton(officePage, "Approve order").click();
  await getButton(officePage, "Mark as delivered").click();
  await officePage.getByRole("dialog").getByRole("button", { name: "Mark as delivered" }).click();

  await expect(getVisibleText(pages[1], "PG-23 · €15.00 · 36 in stock")).toBeVisible();
});

test("an invoice whose e-mail fails is sent again from Needs attention", async ({
  admin,
  technician,
  mailSink,
  openDevice,
  t,
}) => {
  const site = { contact_email: createUniqueEmail("bounce") };
  const correctedAddress = createUniqueEmail("accounts");
  await signRepair(technician, await startRepair(admin, [technician], { site }));
  const page = await openDevice(admin);
  await page.getByRole("tab", { name: "Reports" }).click();
  await page.getByRole("tab", { name: "Invoices" }).click();
  await getButton(page, "€48.80").click();
  await getButton(page, "Send by e-mail").click();
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(getVisibleText(page, t("documents.sendStates.failed"))).toBeVisible({
    timeout: 45_000,
  });
  await getButton(page, "Back").click();

  await openFromMore(page, t, "navigation.needsAttention");
  await getButton(page, "Send again").click();
  await getButton(page, `Remove ${site.contact_email}`).click();
  await getButton(page, "Add a recipient").click();
  await page.getByRole("textbox", { name: "Recipient's e-mail address" }).fill(correctedAddress);
  await page.getByRole("button", { name: "Send", exact: true }).click();

  await expect(getVisibleText(page, "Nothing needs attention")).toBeVisible();
  expect((await mailSink.waitForMessage({ to: correctedAddress })).subject).toContain("-0001");
});

test("the office exports the month's invoices", async ({ admin, technician, openDevice, t }) => {
  await signRepair(technician, await startRepair(admin, [technician]));
  const page = await openDevice(admin);
  await openFromMore(page, t, "navigation.accountingExport");
  await page.getByRole("radio", { name: "CSV" }).click();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Export", exact: true }).click(),
  ]);

  expect(await readFile(await download.path(), "utf8")).toContain("EUR,40.00,22,8.80,48.80");
});
