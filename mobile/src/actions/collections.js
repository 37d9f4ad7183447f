import { CodedError } from "../domain/errors";
import { calculateInvoiceBalance } from "../domain/invoices";
import { getInvoice } from "../queries/invoices";
import { buildUpdatePatch } from "../sync/patches";

export const UNREVERSED_VALUES = { reversed_at: null, reversed_by: null, reversal_reason: null };

/** Amounts are computed on read; `status` is also patched, because lists filter by its index. */
export function buildInvoiceStatusPatch(invoice, { collectedMinor = 0, creditedMinor = 0 }) {
  const { status } = calculateInvoiceBalance({
    total_minor: invoice.total_minor,
    collected_minor: invoice.collected_minor + collectedMinor,
    credited_minor: invoice.credited_minor + creditedMinor,
  });
  return buildUpdatePatch("invoices", invoice.id, { status });
}

/** Resolves with the id of the collection. */
export async function recordCollection(store, { invoiceId, amountMinor, method, reference = "" }) {
  const invoice = await getInvoice(store, invoiceId);
  if (amountMinor > invoice.outstanding_minor) {
    throw new CodedError(
      "collection_exceeds_outstanding",
      `amountMinor ${amountMinor} exceeds outstanding_minor ${invoice.outstanding_minor}`,
    );
  }
  const collection = {
    id: store.createId(),
    invoice_id: invoiceId,
    intervention_id: invoice.intervention_id,
    amount_minor: amountMinor,
    method,
    reference: reference.trim() || null,
    collected_at: store.clock.getTimestamp(),
  };
  await store.enqueueInsert("collections", collection, {
    localValues: { collected_by: store.userId, ...UNREVERSED_VALUES },
    patches: [buildInvoiceStatusPatch(invoice, { collectedMinor: amountMinor })],
  });
  return collection.id;
}

export async function reverseCollection(store, { collection, reason }) {
  const invoice = await getInvoice(store, collection.invoice_id);
  await store.enqueueUpdate(
    "collections",
    collection.id,
    { reversal_reason: reason.trim() },
    {
      localValues: { reversed_at: store.clock.getTimestamp(), reversed_by: store.userId },
      patches: [buildInvoiceStatusPatch(invoice, { collectedMinor: -collection.amount_minor })],
    },
  );
}
