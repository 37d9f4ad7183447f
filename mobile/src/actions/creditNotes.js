import { CodedError } from "../domain/errors";
import { buildCredit } from "../domain/invoices";
import { getInvoice, listCreditNotes } from "../queries/invoices";
import { getToday } from "../queries/today";
import { buildInvoiceStatusPatch } from "./collections";

/** Cancels `work`, all or part of `getUncreditedWork`. Resolves with the credit note's id. */
export async function issueCreditNote(store, { invoiceId, work, reason }) {
  const invoice = await getInvoice(store, invoiceId);
  const credit = buildCredit(invoice, await listCreditNotes(store, invoiceId), work);
  if (credit.total_minor === 0) {
    throw new CodedError("credit_note_empty", "The lines and labour_minutes of work total 0");
  }
  const request = {
    id: store.createId(),
    invoice_id: invoiceId,
    reason: reason.trim(),
    lines: work.lines.map(({ id, qty }) => ({ id, qty })),
    labour_minutes: work.labour_minutes,
  };
  await store.enqueueInsert("credit_notes", request, {
    localValues: {
      ...credit,
      intervention_id: invoice.intervention_id,
      number: null,
      issue_date: await getToday(store),
      created_by: store.userId,
      created_at: store.clock.getTimestamp(),
    },
    patches: [buildInvoiceStatusPatch(invoice, { creditedMinor: -credit.total_minor })],
  });
  return request.id;
}
