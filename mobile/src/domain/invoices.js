import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

import { calculateEstimate } from "./money";

export const INVOICE_STATUSES = ["issued", "partly_paid", "paid", "credited"];

function getInvoiceStatus(dueMinor, collectedMinor) {
  if (dueMinor <= 0) return "credited";
  if (collectedMinor >= dueMinor) return "paid";
  return collectedMinor > 0 ? "partly_paid" : "issued";
}

/** `refundable_minor` is what was collected beyond the amount that remains after credit notes. */
export function calculateInvoiceBalance({ total_minor, collected_minor, credited_minor }) {
  const dueMinor = total_minor - credited_minor;
  return {
    outstanding_minor: Math.max(0, dueMinor - collected_minor),
    refundable_minor: Math.max(0, collected_minor - dueMinor),
    status: getInvoiceStatus(dueMinor, collected_minor),
  };
}

/**
 * Rounds on the running sum of all credits, so that together they cancel the invoice exactly.
 * A credit is `{ lines, labour_minutes }` with negative quantities and minutes.
 */
export function calculateCreditTotals(credit, earlierCredits, { labour_rate_minor, tax_rate_pct }) {
  const [before, after] = [earlierCredits, [...earlierCredits, credit]].map((credits) =>
    calculateEstimate({
      lines: credits.flatMap(({ lines }) => lines),
      labour_minutes: sumBy(credits, "labour_minutes"),
      labour_rate_minor,
      tax_rate_pct,
    }),
  );
  return {
    net_minor: after.net_minor - before.net_minor,
    tax_minor: after.tax_minor - before.tax_minor,
    total_minor: after.total_minor - before.total_minor,
  };
}

/** Returns the `{ lines, labour_minutes }` of `invoice` that no credit note has cancelled. */
export function getUncreditedWork(invoice, creditNotes) {
  const creditedLinesById = groupBy(
    creditNotes.flatMap(({ lines }) => lines),
    "id",
  );
  return {
    lines: invoice.lines
      .map((line) => ({ ...line, qty: line.qty + sumBy(creditedLinesById[line.id], "qty") }))
      .filter((line) => line.qty > 0),
    labour_minutes: invoice.labour_minutes + sumBy(creditNotes, "labour_minutes"),
  };
}

/** Returns the priced fields of the credit note that cancels `work`, a part of the invoice's. */
export function buildCredit(invoice, earlierNotes, work) {
  const credit = {
    lines: work.lines.map((line) => ({ ...line, qty: -line.qty })),
    labour_minutes: 0 - work.labour_minutes,
  };
  return { ...credit, ...calculateCreditTotals(credit, earlierNotes, invoice) };
}

export function calculateLineMinor(line) {
  return line.qty * line.unit_price_minor;
}

/** The labour in the net amount of an estimate, invoice or credit note. */
export function getLabourMinor({ net_minor, lines }) {
  return net_minor - sumBy(lines, calculateLineMinor);
}
