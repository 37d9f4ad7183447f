import { COLLECTION, INVOICE, PARTLY_PAID_INVOICE, SITE } from "../../../dev/testing/moneyRows";
import { createTestStore, listOutboxEntries, seedRows } from "../../../dev/testing/testStore";
import { summarizeCollections } from "../domain/collections";
import { getUncreditedWork } from "../domain/invoices";
import { listDailyCollections } from "../queries/collections";
import { getInvoice, listCreditNotes, listInvoices } from "../queries/invoices";
import { recordCollection, reverseCollection } from "./collections";
import { issueCreditNote } from "./creditNotes";

function createInvoiceStore(invoice = INVOICE, collections = []) {
  return createTestStore({ rows: { sites: [SITE], invoices: [invoice], collections } });
}

function collectCash(store, amountMinor) {
  return recordCollection(store, { invoiceId: INVOICE.id, amountMinor, method: "cash" });
}

function creditWork(store, work) {
  return issueCreditNote(store, { invoiceId: INVOICE.id, work, reason: "Under warranty" });
}

async function getOutstandingMinor(store) {
  return (await getInvoice(store, INVOICE.id)).outstanding_minor;
}

test("an unsent collection counts towards the balance", async () => {
  const store = await createInvoiceStore();

  await collectCash(store, 5000);

  expect(await getOutstandingMinor(store)).toBe(3540);
});

test("a collection above the outstanding amount is refused and not queued", async () => {
  const store = await createInvoiceStore(PARTLY_PAID_INVOICE);

  await expect(collectCash(store, 4000)).rejects.toMatchObject({
    code: "collection_exceeds_outstanding",
  });
  expect(await listOutboxEntries(store)).toEqual([]);
});

test("a collection that arrives before its own push is answered counts once", async () => {
  const store = await createInvoiceStore();
  const id = await collectCash(store, 5000);

  await seedRows(store, { invoices: [PARTLY_PAID_INVOICE], collections: [{ ...COLLECTION, id }] });

  expect(await getOutstandingMinor(store)).toBe(3540);
});

test("an unsent reversal puts the amount back on the invoice", async () => {
  const store = await createInvoiceStore(PARTLY_PAID_INVOICE, [COLLECTION]);

  await reverseCollection(store, { collection: COLLECTION, reason: "Cheque bounced" });

  expect(await getOutstandingMinor(store)).toBe(8540);
});

test("a reversal that arrives before its own push is answered counts once", async () => {
  const store = await createInvoiceStore(PARTLY_PAID_INVOICE, [COLLECTION]);
  await reverseCollection(store, { collection: COLLECTION, reason: "Cheque bounced" });

  const reversedCollection = await store.getRow("collections", COLLECTION.id);
  await seedRows(store, { invoices: [INVOICE], collections: [reversedCollection] });

  expect(await getOutstandingMinor(store)).toBe(8540);
});

test("reversing an unsent collection cancels it out", async () => {
  const store = await createInvoiceStore();
  const collection = await store.getRow("collections", await collectCash(store, 5000));

  await reverseCollection(store, { collection, reason: "Wrong invoice" });

  expect(await getOutstandingMinor(store)).toBe(8540);
});

test("the status filter follows an unsent collection", async () => {
  const store = await createInvoiceStore();

  await collectCash(store, 8540);

  expect(await listInvoices(store, { status: "paid", limit: 10 })).toHaveLength(1);
});

test.each(["0014", "hotels ltd", "quay"])("a search for %s finds the invoice", async (text) => {
  const store = await createInvoiceStore();

  expect(await listInvoices(store, { searchText: text, limit: 10 })).toHaveLength(1);
});

test("crediting one line and then the rest cancels the invoice exactly", async () => {
  const store = await createInvoiceStore();
  await creditWork(store, { lines: [{ ...INVOICE.lines[0], qty: 1 }], labour_minutes: 7 });

  await creditWork(store, getUncreditedWork(INVOICE, await listCreditNotes(store, INVOICE.id)));

  const invoice = await getInvoice(store, INVOICE.id);
  expect(invoice).toMatchObject({ credited_minor: 8540, status: "credited" });
});

test("a credit note of nothing is refused", async () => {
  const store = await createInvoiceStore();

  await expect(creditWork(store, { lines: [], labour_minutes: 0 })).rejects.toMatchObject({
    code: "credit_note_empty",
  });
});

test("a day's collections follow the organisation's time zone", async () => {
  const collections = ["10T22:59", "10T23:00", "11T23:00"].map((id) => ({
    ...COLLECTION,
    id,
    collected_at: `2027-01-${id}:00.000Z`,
  }));
  const store = await createInvoiceStore(INVOICE, collections);

  const rows = await listDailyCollections(store, { date: "2027-01-11" });

  expect(rows.map(({ id }) => id)).toEqual(["10T23:00"]);
});

test("totals by method leave out reversed collections", () => {
  const reversedCheque = { ...COLLECTION, method: "cheque", reversed_at: COLLECTION.collected_at };

  expect(summarizeCollections([COLLECTION, COLLECTION, reversedCheque])).toEqual({
    totalMinor: 10000,
    methodTotals: [{ method: "cash", amountMinor: 10000 }],
  });
});
