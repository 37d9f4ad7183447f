import { buildSearchCondition } from "../database/search";
import { deriveInvoiceId } from "../domain/derivedIds";
import { useServerHistory } from "./serverHistory";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

// A report's send state is that of its latest delivery.
const SEND_STATE_SQL = `coalesce((SELECT send_state FROM deliveries WHERE document_id = r.id
  ORDER BY created_at DESC, id LIMIT 1), 'unsent')`;

const STATUS_CONDITIONS = {
  defects: "r.data ->> 'failed_count' > 0",
  sent: `${SEND_STATE_SQL} = 'sent'`,
  queued: `${SEND_STATE_SQL} = 'queued'`,
  failed: `${SEND_STATE_SQL} = 'failed'`,
  unsent: `${SEND_STATE_SQL} = 'unsent'`,
};

export const REPORT_STATUS_FILTERS = Object.keys(STATUS_CONDITIONS);

/** Lists reports newest first, each with its `site_name` and `send_state`. */
export function listReports(store, { siteId, status, searchText, limit }) {
  const search = buildSearchCondition(
    "r.search_text || ' ' || coalesce(s.search_text, '')",
    searchText,
  );
  const conditions = [siteId && "r.site_id = ?", STATUS_CONDITIONS[status], search.sql];
  return store.queryRows(
    `SELECT r.data, s.name AS site_name, ${SEND_STATE_SQL} AS send_state
     FROM reports AS r LEFT JOIN sites AS s ON s.id = r.site_id
     WHERE ${conditions.filter(Boolean).join(" AND ")}
     ORDER BY r.signed_at DESC, r.id DESC LIMIT ?`,
    [...(siteId ? [siteId] : []), ...search.params, limit],
  );
}

export function useReports({ siteId, status, searchText }) {
  return usePagedStoreQuery({
    key: ["reports", siteId, status, searchText],
    tables: ["reports", "sites", "deliveries"],
    read: (store, limit) => listReports(store, { siteId, status, searchText, limit }),
  });
}

/** Loads the reports that are older than what the device keeps. */
export function useReportHistory({ siteId, searchText }) {
  return useServerHistory({ path: "/reports", params: { site_id: siteId, search: searchText } });
}

/** `data` is the report with its `site` and `invoice`, each of which can be null. */
export function useReport(reportId) {
  return useStoreQuery({
    key: ["report", reportId],
    tables: ["reports", "sites", "invoices"],
    read: (store) =>
      store.queryRow(
        `SELECT r.data, s.data AS site_data, i.data AS invoice_data FROM reports AS r
         LEFT JOIN sites AS s ON s.id = r.site_id LEFT JOIN invoices AS i ON i.id = ?
         WHERE r.id = ?`,
        [deriveInvoiceId(reportId), reportId],
      ),
  });
}
