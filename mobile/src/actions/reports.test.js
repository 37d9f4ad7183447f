import {
  buildSealAnswer,
  buildSignableVisit,
  INTERVENTION_ID,
  SIGNATURE_STROKE,
} from "../../../dev/testing/signableVisit";
import {
  createTestStore,
  listOutboxEntries,
  seedRows,
  TEST_TIME,
} from "../../../dev/testing/testStore";
import { buildReportDraft } from "../documents/report/reportDraft";
import { deriveInvoiceId } from "../domain/derivedIds";
import { listDeliveries } from "../queries/deliveries";
import { getVisitForSigning } from "../queries/signing";
import { sendDocument } from "./deliveries";
import { signReport } from "./reports";

const REPORT_ID = "report-1";
const OPEN_DEFECT = {
  id: "defect-1",
  equipment_id: "failed",
  site_id: "site-1",
  severity: "minor",
  description: "Bracket loose",
  resolved_at: null,
};

/** Writes the HTML itself as the PDF. */
function createPrintAdapter({ files }) {
  async function createPdf(html) {
    await files.writeText("printed.pdf", html);
    return { uri: await files.getUri("printed.pdf") };
  }
  return { createPdf: jest.fn(createPdf) };
}

async function prepareSigning(rows = buildSignableVisit()) {
  const store = await createTestStore({ rows });
  const print = createPrintAdapter(store);
  const visit = await getVisitForSigning(store, INTERVENTION_ID);
  const draft = buildReportDraft(visit, { reportId: REPORT_ID, now: TEST_TIME, language: "en" });
  const input = { draft, print, imageUriById: new Map(), strokes: [SIGNATURE_STROKE] };
  const sign = (overrides) => signReport(store, { ...input, signerName: "Robin", ...overrides });
  return { store, print, sign };
}

async function signVisit(rows, overrides) {
  const { store, print, sign } = await prepareSigning(rows);
  await sign(overrides);
  return { store, print, printedHtml: print.createPdf.mock.calls[0][0] };
}

function listDefects(store) {
  return store.queryRows("SELECT data FROM defects");
}

describe("signReport", () => {
  test("is one outbox entry", async () => {
    const { store } = await signVisit(undefined, { recipients: ["a@example.com"] });

    expect(await listOutboxEntries(store)).toMatchObject([{ table: "reports", op: "insert" }]);
  });

  test("closes the intervention and stops its clock", async () => {
    const { store } = await signVisit();

    expect(await store.getRow("interventions", INTERVENTION_ID)).toMatchObject({
      status: "closed",
    });
    expect(await store.getRow("time_entries", "time-1")).toMatchObject({ stopped_at: TEST_TIME });
  });

  test("moves the deadlines of reached units only", async () => {
    const outcomes = ["passed", "failed", "not_accessible"];

    const { store } = await signVisit(buildSignableVisit(outcomes));

    const dueDates = (await store.getRows("equipment", outcomes)).map((row) => row.next_due);
    expect(dueDates).toEqual(["2027-07-10", "2027-07-10", "2027-01-05"]);
  });

  test("fulfils a ticked further deadline", async () => {
    const rows = buildSignableVisit();
    rows.equipment_deadlines = [{ id: "overhaul", label: "Overhaul", interval_months: 60 }];
    rows.inspections[0].fulfilled_deadline_ids = ["overhaul"];

    const { store } = await signVisit(rows);

    expect((await store.getRow("equipment_deadlines", "overhaul")).next_due).toBe("2032-01-11");
  });

  test("raises a defect that names the failed item", async () => {
    const { store } = await signVisit(buildSignableVisit(["failed"]));

    expect(await listDefects(store)).toMatchObject([{ description: "Seal intact: No" }]);
  });

  test("raises no second defect for a unit that got one in this visit", async () => {
    const defects = [{ ...OPEN_DEFECT, raised_intervention_id: INTERVENTION_ID }];

    const { store } = await signVisit({ ...buildSignableVisit(["failed"]), defects });

    expect(await listDefects(store)).toEqual(defects);
  });

  test("raises no defect for a failed unit that was retired", async () => {
    const rows = buildSignableVisit(["failed"]);
    rows.equipment[0].retired_on = "2027-01-11";

    const { store } = await signVisit(rows);

    expect(await listDefects(store)).toEqual([]);
  });

  test("resolves a repaired defect", async () => {
    const repair = { equipment_id: "passed", resolved_intervention_id: INTERVENTION_ID };
    const defects = [{ ...OPEN_DEFECT, ...repair }];

    const { store } = await signVisit({ ...buildSignableVisit(), defects });

    expect(await listDefects(store)).toMatchObject([{ resolved_at: TEST_TIME }]);
  });

  test("shows the invoice without a number", async () => {
    const { store } = await signVisit();

    const invoice = await store.getRow("invoices", deriveInvoiceId(REPORT_ID));
    expect(invoice).toMatchObject({ number: null, total_minor: 8540, status: "issued" });
  });

  test("issues no invoice for a visit that is not billable", async () => {
    const rows = buildSignableVisit();
    rows.interventions[0].is_billable = false;

    const { store } = await signVisit(rows);

    expect(await store.getRow("invoices", deriveInvoiceId(REPORT_ID))).toBeNull();
  });

  test("signs the draft and not a colleague's later answer", async () => {
    const { store, sign } = await prepareSigning();
    const laterFields = { id: "later-answer", answered_at: TEST_TIME };
    await seedRows(store, { checklist_answers: [buildSealAnswer("passed", false, laterFields)] });

    await sign();

    const [{ payload }] = await listOutboxEntries(store);
    expect(payload.content.inspections).toMatchObject([{ answers: [{ value: true }] }]);
  });

  test("saves nothing if printing fails", async () => {
    const { store, print, sign } = await prepareSigning();
    print.createPdf.mockRejectedValue(new Error("Out of memory"));

    await expect(sign()).rejects.toMatchObject({ code: "pdf_failed" });

    expect(await listOutboxEntries(store)).toEqual([]);
  });

  test("refuses an intervention that is already signed", async () => {
    const { sign } = await prepareSigning();
    await sign();

    await expect(sign()).rejects.toMatchObject({ code: "intervention_closed" });
  });
});

describe("the printed report", () => {
  test("lists parts without prices", async () => {
    const { printedHtml } = await signVisit();

    expect(printedHtml).toContain("Pressure gauge");
    expect(printedHtml).not.toMatch(/€|15\.00|85\.40/);
  });

  test("gives each unit's next due date", async () => {
    const { printedHtml } = await signVisit(buildSignableVisit(["passed", "not_accessible"]));

    expect(printedHtml).toMatch(/Next due 10 Jul 2027[^]*Next due 5 Jan 2027/);
  });

  test("says that the customer was not available, and why", async () => {
    const { printedHtml } = await signVisit(undefined, { absenceReason: "Reception closed" });

    expect(printedHtml).toMatch(/Customer not available[^]*Reception closed/);
  });

  test("counts a photo that is not on the device", async () => {
    const attachments = [{ id: "photo-1", owner_id: INTERVENTION_ID, kind: "photo" }];

    const { printedHtml } = await signVisit({ ...buildSignableVisit(), attachments });

    expect(printedHtml).toContain("Photos on record but not shown here: 1");
  });
});

describe("sendDocument", () => {
  const mail = { recipients: ["a@example.com"], language: "en" };

  test("settles the earlier failure of the document", async () => {
    const failure = { id: "failure", document_id: REPORT_ID, send_state: "failed" };
    const store = await createTestStore({ rows: { deliveries: [failure] } });

    await sendDocument(store, {
      ...mail,
      documentType: "report",
      document: { id: REPORT_ID, intervention_id: INTERVENTION_ID },
      pdfSource: { attachmentId: "pdf-1" },
    });

    expect(await listDeliveries(store, REPORT_ID)).toMatchObject([
      { send_state: "queued", attachment_id: "pdf-1" },
      { send_state: "failed", dismissed_at: TEST_TIME },
    ]);
  });

  test("stores a newly printed PDF as a priced file of its document", async () => {
    const store = await createTestStore();

    await sendDocument(store, {
      ...mail,
      documentType: "invoice",
      document: { id: "invoice-1", intervention_id: INTERVENTION_ID },
      pdfSource: { fileName: "Invoice.pdf", renderHtml: () => "<p>Invoice</p>" },
      print: createPrintAdapter(store),
    });

    const [{ payload }] = await listOutboxEntries(store);
    const attachment = await store.getRow("attachments", payload.pdf.id);
    expect(attachment).toMatchObject({ owner_id: "invoice-1", is_priced: true });
  });
});
