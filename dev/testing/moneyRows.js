// Rows for tests of parts, orders and payments.
import { TEST_TIME, TEST_USER } from "./testStore";

export const SITE = { id: "site", name: "Harbour Hotel", address: "14 Quay Street" };

export const INTERVENTION = {
  id: "intervention",
  site_id: SITE.id,
  status: "in_progress",
  is_billable: true,
  creator_ids: [TEST_USER.id],
};

export const PART = {
  id: "part",
  code: "PG-23",
  name: "Pressure gauge",
  unit_price_minor: 1500,
  stock: 38,
  retired_on: null,
};

export const PART_LINE = {
  id: "line",
  intervention_id: INTERVENTION.id,
  part_id: PART.id,
  code: PART.code,
  name: PART.name,
  qty: 2,
  unit_price_minor: PART.unit_price_minor,
  is_billable: true,
  order_id: null,
  created_by: TEST_USER.id,
  created_at: TEST_TIME,
};

export const INVOICE = {
  id: "invoice",
  intervention_id: INTERVENTION.id,
  site_id: SITE.id,
  number: "2027-0014",
  issue_date: "2027-01-11",
  seller: { name: "Nord Fire Safety" },
  customer: { name: "Harbour Hotels Ltd" },
  currency: "EUR",
  lines: [PART_LINE],
  labour_minutes: 60,
  labour_rate_minor: 4000,
  tax_rate_pct: "22",
  net_minor: 7000,
  tax_minor: 1540,
  total_minor: 8540,
  collected_minor: 0,
  credited_minor: 0,
  status: "issued",
  created_at: TEST_TIME,
};

export const PARTLY_PAID_INVOICE = { ...INVOICE, collected_minor: 5000, status: "partly_paid" };

export const COLLECTION = {
  id: "collection",
  invoice_id: INVOICE.id,
  intervention_id: INTERVENTION.id,
  amount_minor: 5000,
  method: "cash",
  reference: null,
  collected_at: TEST_TIME,
  collected_by: TEST_USER.id,
  reversed_at: null,
};

/** The attention item of a technician's entry that the server refused with `code`. */
export function buildRefusal(id, { table, rowId = id, payload = {}, code }) {
  return {
    id,
    kind: "refused_entry",
    user_id: "colleague",
    intervention_id: INTERVENTION.id,
    content: { table, row_id: rowId, op: "insert", payload, error: { code, details: {} } },
    created_at: TEST_TIME,
    settled_at: null,
  };
}
