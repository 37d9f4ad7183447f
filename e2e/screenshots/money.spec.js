import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/stack/paths";
import { buildPricedPart } from "../../mobile/src/domain/orders";
import {
  captureScreen,
  expect,
  getButton,
  goOffline,
  insertRow,
  pullRows,
  pushEntries,
  readOpenPdf,
  test,
} from "../support";
import {
  addPart,
  addPartLines,
  buildCollectionEntry,
  buildSigningEntry,
  GAUGE,
  openFromMore,
  openPartsTab,
  pushUnacceptedEntry,
  signRepair,
  startRepair,
  submitPayment,
} from "../support/money";
import { createJpeg, setLetterhead } from "../support/signing";

const LONG_SUFFIX = " with stainless steel bracket and fixing kit";
const OTHER_PARTS = [
  { code: "HS-20", name: "Hose, 20 m", unit_price_minor: 8900, stock: 0 },
  { code: "SP-06", name: "Safety pin and seal", unit_price_minor: 120 },
];

function createParts(admin, hasLongText, parts = [GAUGE, ...OTHER_PARTS]) {
  const suffix = hasLongText ? LONG_SUFFIX : "";
  return pushEntries(
    admin,
    parts.map((part) => ({ table: "parts", payload: { ...part, name: part.name + suffix } })),
  );
}

async function captureScrolledToText(page, text, name) {
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.scrollIntoViewIfNeeded();
  await captureScreen(page, `money-${name}`);
}

function goBack(page, t) {
  return getButton(page, t("common.back")).click();
}

async function openInvoices(page, t) {
  await page.getByRole("tab", { name: t("navigation.reports") }).click();
  await page.getByRole("tab", { name: t("reports.invoices") }).click();
}

test("estimating and collecting", async ({ admin, technician, openDevice, t, hasLongText }) => {
  const [gauge] = await createParts(admin, hasLongText);
  const repair = await startRepair(admin, [technician]);
  const page = await openDevice(technician);
  await openPartsTab(page, t);
  await captureScrolledToText(page, t("parts.noLinesTitle"), "parts-tab-empty");
  await page.getByRole("searchbox").fill("s");
  await captureScrolledToText(page, "Hose", "parts-tab-search");
  await getButton(page, t("parts.hideList")).click();

  repair.partLines = await addPartLines(technician, repair.interventionId, [gauge]);
  await captureScrolledToText(page, "PG-23", "parts-tab");
  await getButton(page, "PG-23").click();
  await captureScrolledToText(page, t("parts.chargeLine"), "part-line");
  await getButton(page, t("common.close")).click();
  await getButton(page, t("orders.submit")).click();
  await captureScrolledToText(page, `2 × ${gauge.name}`, "parts-tab-ordered");

  const invoiceId = await signRepair(technician, repair);
  await pushEntries(technician, [buildCollectionEntry(repair, invoiceId, { amount_minor: 5000 })]);
  await captureScrolledToText(page, t("invoices.statuses.partly_paid"), "parts-tab-closed");
  await goOffline(page);
  await getButton(page, t("collections.collect")).click();
  await submitPayment(page, t, "40.00");
  await captureScrolledToText(page, t("invoices.outstanding"), "collect-refused");
  await submitPayment(page, t, "35.40");
  await captureScrolledToText(page, t("collections.sendReceipt"), "collect-success");
});

test("the catalogue and orders", async ({ admin, openDevice, t, hasLongText }) => {
  const page = await openDevice(admin);
  await openFromMore(page, t, "navigation.parts");
  await captureScrolledToText(page, t("parts.emptyTitle"), "parts-empty");
  const [gauge, hose] = await createParts(admin, hasLongText);
  await captureScrolledToText(page, "SP-06", "parts");
  await getButton(page, "PG-23").click();
  await page.getByRole("textbox", { name: t("parts.code") }).fill("hs-20");
  await getButton(page, t("common.save")).click();
  await captureScrolledToText(
    page,
    t("errors.duplicate_part_code", { owner_name: hose.name }),
    "part",
  );
  await goBack(page, t);
  await getButton(page, t("forms.discard")).click();
  await goBack(page, t);

  await openFromMore(page, t, "navigation.orders");
  await captureScrolledToText(page, t("orders.emptyTitle"), "orders-empty");
  await getButton(page, t("orders.add")).click();
  await addPart(page, t, gauge.name);
  await addPart(page, t, hose.name);
  await captureScrolledToText(page, t("orders.totalBeforeTax"), "order-form");
  await getButton(page, t("orders.submit")).click();
  await captureScrolledToText(page, t("orders.actions.approved"), "order");
  await goBack(page, t);
  const draft = { lines: [buildPricedPart(hose, 3)], status: "draft", created_at: new Date() };
  await insertRow(admin, "part_orders", draft);
  await captureScrolledToText(page, "267", "orders");
});

test("invoices and the day's takings", async ({
  admin,
  technician,
  openDevice,
  t,
  hasLongText,
}) => {
  const [gauge, hose] = await createParts(admin, hasLongText);
  const page = await openDevice(admin);
  await openInvoices(page, t);
  await captureScrolledToText(page, t("invoices.emptyTitle"), "invoices-empty");
  for (const [name, part, collector, payment] of [
    ["Riverside Clinic", hose, null],
    ["Mill Lane Depot", gauge, admin, { amount_minor: 8540, method: "card_terminal" }],
    ["Harbour Hotel", gauge, technician, { amount_minor: 5000, reference: "Till 2" }],
  ]) {
    const repair = await startRepair(admin, [technician], { site: { name }, parts: [part] });
    const invoiceId = await signRepair(technician, repair);
    if (collector) await pushEntries(collector, [buildCollectionEntry(repair, invoiceId, payment)]);
  }
  await captureScrolledToText(page, "35.40", "invoices");
  await getButton(page, "Harbour Hotel").click();
  await captureScrolledToText(page, t("invoices.outstanding"), "invoice");
  await captureScrolledToText(page, t("creditNotes.issue"), "invoice-end");
  await getButton(page, "Till 2").click();
  await captureScrolledToText(page, t("collections.collectedBy"), "receipt");
  await getButton(page, t("collections.reverse")).click();
  await captureScrolledToText(page, t("collections.reverseMessage"), "reversal");
  await getButton(page, t("common.close")).click();
  await goBack(page, t);
  await getButton(page, t("creditNotes.issue")).click();
  await page.getByRole("radio", { name: t("creditNotes.scopes.part") }).click();
  await getButton(page, t("common.increase", { label: gauge.name })).click();
  await page.getByRole("textbox", { name: t("creditNotes.reason") }).fill("Under warranty");
  await captureScrolledToText(page, t("creditNotes.scope"), "credit-note-form");
  await getButton(page, t("creditNotes.issue")).click();
  await captureScrolledToText(page, "CN-", "credit-note");

  await page.reload();
  await openFromMore(page, t, "navigation.dailyCollections");
  await captureScrolledToText(page, "135.40", "daily-collections");
  await getButton(page, t("dailyCollections.previousDay")).click();
  await captureScrolledToText(page, t("dailyCollections.emptyTitle"), "daily-collections-empty");
  await goBack(page, t);
  await openFromMore(page, t, "navigation.accountingExport");
  await page.getByRole("radio", { name: "CSV" }).click();
  await captureScrolledToText(page, t("accounting.table"), "export");
});

test("needs attention", async ({ admin, technician, openDevice, t, hasLongText }) => {
  const page = await openDevice(admin);
  await openFromMore(page, t, "navigation.needsAttention");
  await captureScrolledToText(page, t("attention.empty.open.title"), "attention-empty");

  const [gauge, hose] = await createParts(admin, hasLongText);
  const repair = await startRepair(admin, [technician], { parts: [gauge] });
  const [hoseLine] = await addPartLines(technician, repair.interventionId, [hose], 1);
  const invoiceId = await signRepair(technician, repair);
  const payment = buildCollectionEntry(repair, invoiceId, { amount_minor: 5000 });
  await pushEntries(admin, [payment]);
  await pushUnacceptedEntry(technician, payment);
  await pushUnacceptedEntry(technician, buildSigningEntry(admin.session.organisation, repair));
  await pushUnacceptedEntry(technician, { table: "part_lines", payload: hoseLine });

  await captureScrolledToText(
    page,
    t("attention.refusals.collection_exceeds_outstanding"),
    "attention",
  );
  await getButton(page, t("attention.bill")).click();
  await captureScrolledToText(page, t("attention.billMessage"), "attention-settle");
  await getButton(page, t("common.confirm")).click();
  await expect(page.getByText(t("attention.billMessage"))).toBeHidden();
  await captureScrolledToText(page, t("attention.openSecondReport"), "attention-signature");
  await captureScrolledToText(page, t("attention.startFollowUp"), "attention-refused");
  await page.getByRole("tab", { name: t("attention.tabs.settled") }).click();
  await captureScrolledToText(page, t("attention.billNote"), "attention-settled");
  await goBack(page, t);
  await captureScrolledToText(page, t("navigation.needsAttention"), "attention-count");
});

for (const lineCount of [1, 100]) {
  test(`documents of ${lineCount} lines`, async ({ admin, technician, browser, openDevice, t }) => {
    const variantName = test.info().project.name;
    test.skip(!["light", "arabic"].includes(variantName), "Only the language changes a PDF");
    test.slow();
    const directory = path.join(ROOT_DIRECTORY, "artifacts/screenshots", variantName);
    mkdirSync(directory, { recursive: true });
    async function savePdf(page, name) {
      await getButton(page, t("documents.openPdf")).click();
      writeFileSync(path.join(directory, `${name}-${lineCount}.pdf`), await readOpenPdf(page));
    }

    await setLetterhead(
      admin,
      await createJpeg(browser, { text: "NF", hue: 10, width: 240, height: 120 }),
    );
    const [organisation] = await pullRows(admin, "organisations");
    const names = [GAUGE.name, "مقياس ضغط", `Valve A&B <25 mm>${LONG_SUFFIX}`];
    const catalogue = Array.from({ length: lineCount }, (_, index) => ({
      code: `PG-${23 + index}`,
      name: names[index % names.length],
      unit_price_minor: 1500 + index * 137,
    }));
    const parts = await createParts(admin, false, catalogue);
    const repair = await startRepair(admin, [technician], { parts });
    const technicianPage = await openDevice(technician);
    await openPartsTab(technicianPage, t);
    await savePdf(technicianPage, "estimate");

    const invoiceId = await signRepair(technician, repair, organisation);
    const payment = { amount_minor: 5000, method: "cheque", reference: "No. 004512" };
    await pushEntries(technician, [buildCollectionEntry(repair, invoiceId, payment)]);
    const page = await openDevice(admin);
    await openInvoices(page, t);
    await expect(page.getByText(t("invoices.statuses.partly_paid"))).toHaveCount(2);
    await getButton(page, "Harbour Hotel").click();
    await savePdf(page, "invoice");
    await getButton(page, payment.reference).click();
    await expect(page.getByText(t("collections.collectedBy"))).toBeVisible();
    await savePdf(page, "receipt");
    await goBack(page, t);
    await getButton(page, t("creditNotes.issue")).click();
    await page.getByRole("textbox", { name: t("creditNotes.reason") }).fill("Under warranty");
    await getButton(page, t("creditNotes.issue")).click();
    await expect(page.getByText("CN-").last()).toBeVisible();
    await savePdf(page, "credit-note");
  });
}
