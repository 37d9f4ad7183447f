import { addDaysToDate, getDateInTimeZone } from "../domain/dates";
import { getInvoice, INVOICE_TABLES } from "./invoices";
import { useServerHistory } from "./serverHistory";
import { useStoreQuery } from "./storeQuery";

/** `data` is `{ collection, invoice }`. */
export function useReceipt(collectionId) {
  return useStoreQuery({
    key: ["receipt", collectionId],
    tables: INVOICE_TABLES,
    async read(store) {
      const collection = await store.getRow("collections", collectionId);
      const invoice = await getInvoice(store, collection?.invoice_id);
      return invoice && { collection, invoice };
    },
  });
}

/** Lists the collections of one day in the organisation's time zone; of everyone without userId. */
export async function listDailyCollections(store, { date, userId = null }) {
  const { time_zone: timeZone } = await store.getOrganisation();
  // Every time zone's day lies within the three UTC days around it.
  const collections = await store.queryRows(
    `SELECT c.data, s.name AS site_name FROM collections AS c
     LEFT JOIN invoices AS i ON i.id = c.invoice_id LEFT JOIN sites AS s ON s.id = i.site_id
     WHERE c.collected_at >= ? AND c.collected_at < ? AND c.collected_by = coalesce(?, c.collected_by)
     ORDER BY c.collected_at, c.id`,
    [addDaysToDate(date, -1), addDaysToDate(date, 2), userId],
  );
  return collections.filter((row) => getDateInTimeZone(row.collected_at, timeZone) === date);
}

export function useDailyCollections(filters) {
  return useStoreQuery({
    key: ["dailyCollections", filters],
    tables: ["collections", "invoices", "sites", "organisations"],
    read: (store) => listDailyCollections(store, filters),
  });
}

export function useDailyCollectionHistory(date) {
  return useServerHistory({ path: "/collections", params: { date } });
}
