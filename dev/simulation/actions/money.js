// Parts, orders, collections, credit notes and the office's Needs attention list.
import { billInFollowUp, settleAttentionGroup } from "../../../mobile/src/actions/attention";
import { recordCollection, reverseCollection } from "../../../mobile/src/actions/collections";
import { issueCreditNote } from "../../../mobile/src/actions/creditNotes";
import { orderPartLines, setOrderStatus } from "../../../mobile/src/actions/orders";
import { addPartLine, stepPartLine } from "../../../mobile/src/actions/partLines";
import { createPart, updatePart } from "../../../mobile/src/actions/parts";
import { getUncreditedWork } from "../../../mobile/src/domain/invoices";
import { canDoFieldWork, isOfficeRole } from "../../../mobile/src/domain/roles";
import { getInvoice, listCreditNotes } from "../../../mobile/src/queries/invoices";

const NEXT_ORDER_STATUSES = { submitted: ["approved", "cancelled"], approved: ["delivered"] };

export function addPart({ store, random }) {
  const code = random.createText("PG");
  return createPart(store, { code, name: "Pressure gauge", unit_price_minor: 1500, stock: 20 });
}

async function changePrice({ store, random, pickRow }) {
  const fields = { unit_price_minor: random.drawInteger(100, 9000) };
  await updatePart(store, await pickRow("parts"), fields);
}

async function fitPart({ store, pickRow, pickEditableIntervention }) {
  const { id: interventionId } = await pickEditableIntervention();
  await addPartLine(store, { interventionId, part: await pickRow("parts") });
}

async function changePartQuantity({ store, random, pickEditableDetail }) {
  const line = await pickEditableDetail("part_lines", "order_id IS NULL");
  await stepPartLine(store, line, line.qty + random.pickItem([-1, 1]));
}

async function orderParts({ store, pickEditableDetail }) {
  const line = await pickEditableDetail("part_lines", "order_id IS NULL");
  await orderPartLines(store, await store.getRow("interventions", line.intervention_id));
}

async function advanceOrder({ store, random, pickRow }) {
  const order = await pickRow("part_orders", "status IN ('submitted', 'approved')");
  await setOrderStatus(store, order, random.pickItem(NEXT_ORDER_STATUSES[order.status]));
}

/** Takes at least half of what is outstanding, so that two offline collections often exceed it. */
async function collectPayment({ store, random, pickRow, pickCandidate }) {
  const { id: invoiceId } = await pickRow("invoices", "status IN ('issued', 'partly_paid')");
  const { outstanding_minor: outstandingMinor } = await getInvoice(store, invoiceId);
  const amounts = [outstandingMinor, Math.ceil(outstandingMinor * 0.6)];
  const amountMinor = pickCandidate(amounts.filter((amount) => amount > 0));
  const method = random.pickItem(["cash", "cheque"]);
  await recordCollection(store, { invoiceId, amountMinor, method });
}

async function reversePayment({ store, pickRow }) {
  const isReversible = "reversed_at IS NULL AND invoice_id IN (SELECT id FROM invoices)";
  const collection = await pickRow("collections", isReversible);
  await reverseCollection(store, { collection, reason: "Entered twice" });
}

async function creditInvoice({ store, pickRow }) {
  const invoice = await pickRow("invoices", "number IS NOT NULL");
  const work = getUncreditedWork(invoice, await listCreditNotes(store, invoice.id));
  await issueCreditNote(store, { invoiceId: invoice.id, work, reason: "Goodwill" });
}

async function settleAttentionItem({ store, pickCandidate }) {
  // By seq, because the server chooses these ids.
  const sql = "SELECT data FROM attention_items WHERE settled_at IS NULL ORDER BY seq";
  const item = pickCandidate(await store.queryRows(sql));
  const settle = item.kind === "unbilled_work" ? billInFollowUp : settleAttentionGroup;
  await settle(store, { group: { ...item, items: [item] }, note: "Handled" });
}

export const MONEY_ACTIONS = [
  { run: fitPart, weight: 8, isAllowed: canDoFieldWork },
  { run: changePartQuantity, weight: 3, isAllowed: canDoFieldWork },
  { run: orderParts, weight: 3, isAllowed: canDoFieldWork },
  { run: collectPayment, weight: 20, isAllowed: canDoFieldWork },
  { run: addPart, weight: 1, isAllowed: isOfficeRole },
  { run: changePrice, weight: 2, isAllowed: isOfficeRole },
  { run: advanceOrder, weight: 6, isAllowed: isOfficeRole },
  { run: reversePayment, weight: 4, isAllowed: isOfficeRole },
  { run: creditInvoice, weight: 4, isAllowed: isOfficeRole },
  { run: settleAttentionItem, weight: 4, isAllowed: isOfficeRole },
];
