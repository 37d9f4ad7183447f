import { buildSearchCondition } from "../database/search";
import { calculateInvoiceBalance } from "../domain/invoices";
import { UNCONFIRMED_SEQ } from "../sync/visibleRows";
import { useServerHistory } from "./serverHistory";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

export const INVOICE_TABLES = ["invoices", "collections", "credit_notes", "sites"];

// The server's sums plus this device's unsent changes. Summing the rows instead would be wrong for
// an old invoice, whose collections may not be on the device.
const SELECT_INVOICES = `
  SELECT i.data, s.data AS site_data,
    (SELECT total(amount_minor) FROM collections
     WHERE invoice_id = i.id AND seq = ${UNCONFIRMED_SEQ} AND reversed_at IS NULL
    ) - (SELECT total(amount_minor) FROM collections AS c
     JOIN confirmed_rows AS confirmed ON table_name = 'collections' AND row_id = c.id
     WHERE invoice_id = i.id AND reversed_at IS NOT NULL
       AND confirmed.data IS NOT NULL AND confirmed.data ->> 'reversed_at' IS NULL
    ) AS unsent_collected_minor,
    (SELECT -total(data ->> 'total_minor') FROM credit_notes
     WHERE invoice_id = i.id AND seq = ${UNCONFIRMED_SEQ}
    ) AS unsent_credited_minor
  FROM invoices AS i LEFT JOIN sites AS s ON s.id = i.site_id`;

function addBalance({ unsent_collected_minor, unsent_credited_minor, ...row }) {
  const invoice = {
    ...row,
    collected_minor: row.collected_minor + unsent_collected_minor,
    credited_minor: row.credited_minor + unsent_credited_minor,
  };
  return { ...invoice, ...calculateInvoiceBalance(invoice) };
}

async function findInvoice(store, column, value) {
  const row = await store.queryRow(`${SELECT_INVOICES} WHERE i.${column} = ?`, [value ?? null]);
  return row && addBalance(row);
}

/** Returns the invoice with its `site` and its balance (see `calculateInvoiceBalance`), or null. */
export function getInvoice(store, invoiceId) {
  return findInvoice(store, "id", invoiceId);
}

function getInterventionInvoice(store, interventionId) {
  return findInvoice(store, "intervention_id", interventionId);
}

export function useInterventionInvoice(interventionId) {
  return useStoreQuery({
    key: ["interventionInvoice", interventionId],
    tables: INVOICE_TABLES,
    read: (store) => getInterventionInvoice(store, interventionId),
  });
}

export function listCreditNotes(store, invoiceId) {
  return store.queryRows(
    "SELECT data FROM credit_notes WHERE invoice_id = ? ORDER BY created_at, number",
    [invoiceId],
  );
}

async function getInvoiceDetails(store, invoiceId) {
  const invoice = await getInvoice(store, invoiceId);
  if (!invoice) return null;
  const collections = await store.queryRows(
    "SELECT data FROM collections WHERE invoice_id = ? ORDER BY collected_at, id",
    [invoiceId],
  );
  return { invoice, collections, creditNotes: await listCreditNotes(store, invoiceId) };
}

/** `data` is `{ invoice, collections, creditNotes }`. */
export function useInvoiceDetails(invoiceId) {
  return useStoreQuery({
    key: ["invoiceDetails", invoiceId],
    tables: INVOICE_TABLES,
    read: (store) => getInvoiceDetails(store, invoiceId),
  });
}

/** Fetches the collections, credit notes and mailings that the device may lack for an old invoice. */
export function useInvoiceRefetch(invoice) {
  const path = `/interventions/${invoice?.intervention_id}`;
  useServerHistory({ path, enabled: Boolean(invoice?.number) });
}

/** `data` is `{ creditNote, invoice }`. */
export function useCreditNote(creditNoteId) {
  return useStoreQuery({
    key: ["creditNote", creditNoteId],
    tables: INVOICE_TABLES,
    async read(store) {
      const creditNote = await store.getRow("credit_notes", creditNoteId);
      const invoice = await getInvoice(store, creditNote?.invoice_id);
      return invoice && { creditNote, invoice };
    },
  });
}

export async function listInvoices(store, { siteId, status, searchText, limit }) {
  const search = buildSearchCondition(
    "i.search_text || ' ' || coalesce(s.search_text, '')",
    searchText,
  );
  const filters = Object.entries({ site_id: siteId, status }).filter(([, value]) => value);
  const conditions = [search.sql, ...filters.map(([column]) => `i.${column} = ?`)];
  const rows = await store.queryRows(
    `${SELECT_INVOICES} WHERE ${conditions.join(" AND ")}
     ORDER BY i.created_at DESC, i.id DESC LIMIT ?`,
    [...search.params, ...filters.map(([, value]) => value), limit],
  );
  return rows.map(addBalance);
}

export function useInvoices(filters) {
  return usePagedStoreQuery({
    key: ["invoices", filters],
    tables: INVOICE_TABLES,
    read: (store, limit) => listInvoices(store, { ...filters, limit }),
  });
}

export function useInvoiceHistory({ siteId, status, searchText }) {
  return useServerHistory({
    path: "/invoices",
    params: { site_id: siteId, status, search: searchText },
  });
}
