// Bounds the store. Evicted rows and files come back from the server when a screen asks for them.

import { subDays } from "date-fns/subDays";

import { ATTENTION_STATUSES_SQL, deleteEntries, IN_JSON_LIST } from "./outbox";
import { getPrefetchRange, listOfflineAttachmentIds } from "./prefetch";

/** A server that is restored from a backup gets this many days of work back from the devices. */
const SETTLED_ENTRY_RETENTION_DAYS = 7;
const HISTORY_RETENTION_DAYS = 45;
const RETAINED_VISITS_PER_SITE = 3;
const MAX_EVICTED_INTERVENTIONS_PER_RUN = 500;
const MAX_CACHED_FILE_BYTES = 500 * 1024 * 1024;
/** Protects a file that is prepared, or shown, but not part of an entry. */
const MIN_FILE_AGE_DAYS = 1;

const INTERVENTION_CHILD_TABLES = [
  "inspections",
  "checklist_answers",
  "time_entries",
  "part_lines",
  "attachments",
  "reports",
  "report_contents",
  "deliveries",
  "invoices",
  "credit_notes",
  "collections",
];

async function deleteSettledEntries(transaction, cutoff) {
  const positions = await transaction.queryValues(
    `SELECT position FROM outbox WHERE status = 'settled' AND settled_at < ?
     AND position NOT IN (SELECT entry_position FROM uploads WHERE status != 'uploaded')`,
    [cutoff],
  );
  await deleteEntries(transaction, positions);
}

/** Returns the interventions that an unsettled entry patches or names in its payload. */
function listInterventionIdsInUse(transaction) {
  const childSelects = INTERVENTION_CHILD_TABLES.map(
    (table) => `SELECT intervention_id FROM ${table} WHERE id IN used_ids`,
  );
  return transaction.queryValues(
    `WITH used_ids (id) AS MATERIALIZED (
       SELECT row_id FROM patches
       UNION SELECT attachment_id FROM uploads WHERE status != 'uploaded'
       UNION SELECT field.atom FROM outbox, json_each(outbox.payload) AS field
       WHERE (outbox.status = 'pending' OR outbox.status IN ${ATTENTION_STATUSES_SQL})
         AND field.key LIKE '%id'
     )
     SELECT id FROM interventions WHERE id IN used_ids UNION ${childSelects.join(" UNION ")}`,
  );
}

async function deleteOldInterventions(transaction, { cutoff, upcomingDate }) {
  const usedIds = (await listInterventionIdsInUse(transaction)).filter(Boolean);
  const interventionIds = await transaction.queryValues(
    `SELECT id FROM interventions AS i
     WHERE status IN ('closed', 'cancelled') AND created_at < ? AND closed_at < ?
       AND id NOT ${IN_JSON_LIST}
       AND NOT EXISTS (SELECT 1 FROM invoices
         WHERE intervention_id = i.id AND +status IN ('issued', 'partly_paid'))
       AND NOT EXISTS (SELECT 1 FROM collections WHERE intervention_id = i.id AND collected_at >= ?)
       AND NOT EXISTS (SELECT 1 FROM deliveries
         WHERE intervention_id = i.id AND send_state != 'sent' AND dismissed_at IS NULL)
       AND NOT EXISTS (SELECT 1 FROM attention_items
         WHERE intervention_id = i.id AND +settled_at IS NULL)
       AND NOT EXISTS (SELECT 1 FROM round_stops WHERE intervention_id = i.id)
       AND NOT (
         site_id IN (SELECT site_id FROM rounds CROSS JOIN round_stops ON round_id = rounds.id
           WHERE date >= ?)
         AND id IN (SELECT id FROM interventions WHERE site_id = i.site_id AND +status = 'closed'
           ORDER BY created_at DESC LIMIT ${RETAINED_VISITS_PER_SITE})
       )
     LIMIT ${MAX_EVICTED_INTERVENTIONS_PER_RUN}`,
    [cutoff, cutoff, JSON.stringify(usedIds), cutoff, upcomingDate],
  );
  const params = [JSON.stringify(interventionIds)];
  for (const table of INTERVENTION_CHILD_TABLES) {
    const sql = `DELETE FROM ${table} WHERE intervention_id ${IN_JSON_LIST}`;
    await transaction.write(table, sql, params);
  }
  const sql = `DELETE FROM interventions WHERE id ${IN_JSON_LIST}`;
  await transaction.write("interventions", sql, params);
}

async function deleteOldRounds(transaction, cutoffDate) {
  const roundIds = await transaction.queryValues(
    `SELECT id FROM rounds WHERE date < ? AND status = 'done'
       AND id NOT IN (SELECT row_id FROM patches)
       AND id NOT IN (SELECT round_id FROM round_stops WHERE id IN (SELECT row_id FROM patches))`,
    [cutoffDate],
  );
  const params = [JSON.stringify(roundIds)];
  const stopsSql = `DELETE FROM round_stops WHERE round_id ${IN_JSON_LIST}`;
  await transaction.write("round_stops", stopsSql, params);
  await transaction.write("rounds", `DELETE FROM rounds WHERE id ${IN_JSON_LIST}`, params);
}

/**
 * Deletes files that no entry, draft or upcoming round needs: those without an attachment row,
 * and the oldest beyond the cache limit.
 */
async function deleteUnusedFiles(store, { cutoff, range }) {
  const offlineIds = await listOfflineAttachmentIds(store, range);
  const unusedFiles = await store.queryRows(
    `SELECT attachment_id, path FROM (
       SELECT *, sum(size_bytes) OVER (ORDER BY stored_at DESC, attachment_id) AS newer_bytes
       FROM files
       WHERE attachment_id NOT IN (SELECT attachment_id FROM uploads)
         AND attachment_id NOT ${IN_JSON_LIST}
         AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(value, attachment_id))
     )
     WHERE stored_at < ?
       AND (newer_bytes > ? OR NOT EXISTS (SELECT 1 FROM attachments WHERE id = attachment_id))`,
    [JSON.stringify(offlineIds), cutoff, MAX_CACHED_FILE_BYTES],
  );
  for (const { attachment_id, path } of unusedFiles) {
    await store.files.deleteFile(path);
    await store.runTransaction((transaction) =>
      transaction.write("files", "DELETE FROM files WHERE attachment_id = ?", [attachment_id]),
    );
  }
}

/** @param {import("./store").Store} store */
export async function evictExpiredData(store) {
  const getCutoff = (dayCount) => subDays(store.clock.now(), dayCount).toISOString();
  const range = await getPrefetchRange(store);
  const historyCutoff = getCutoff(HISTORY_RETENTION_DAYS);
  await store.runTransaction(async (transaction) => {
    await deleteSettledEntries(transaction, getCutoff(SETTLED_ENTRY_RETENTION_DAYS));
    await deleteOldRounds(transaction, historyCutoff.slice(0, "YYYY-MM-DD".length));
    await deleteOldInterventions(transaction, { cutoff: historyCutoff, upcomingDate: range.from });
  });
  await deleteUnusedFiles(store, { cutoff: getCutoff(MIN_FILE_AGE_DAYS), range });
}
