import groupBy from "lodash/groupBy";

import { groupRefusedEntries } from "../domain/entryGroups";
import { ATTENTION_STATUSES_SQL, queryEntries } from "../sync/outbox";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

const SENT_ENTRY_COUNT = 20;

/** Returns the failed entries and conflicts, in the groups of groupRefusedEntries. */
export async function listRefusedGroups(store) {
  const entries = await queryEntries(
    store,
    `WHERE status IN ${ATTENTION_STATUSES_SQL} ORDER BY position`,
  );
  const insertPatches = await store.queryRows(
    `SELECT position, patches.row_id FROM outbox CROSS JOIN patches ON entry_position = position
     WHERE status IN ${ATTENTION_STATUSES_SQL} AND patches.op = 'insert'`,
  );
  const patchesByPosition = groupBy(insertPatches, "position");
  return groupRefusedEntries(
    entries.map((entry) => ({
      ...entry,
      insertedRowIds: (patchesByPosition[entry.position] ?? []).map(({ row_id }) => row_id),
    })),
  );
}

function listUnfinishedUploads(store) {
  return store.queryRows(
    `SELECT u.attachment_id AS attachmentId, u.file_name AS fileName, f.size_bytes AS sizeBytes
     FROM uploads AS u CROSS JOIN outbox AS o ON o.position = u.entry_position
     LEFT JOIN files AS f ON f.attachment_id = u.attachment_id
     WHERE u.status IN ('queued', 'failed') AND o.is_applied ORDER BY u.entry_position`,
  );
}

/** `data` is `{refusedGroups, uploads, sentEntries}`. */
export function useSyncLog() {
  return useStoreQuery({
    key: ["syncLog"],
    tables: ["outbox", "uploads"],
    read: async (store) => ({
      refusedGroups: await listRefusedGroups(store),
      uploads: await listUnfinishedUploads(store),
      sentEntries: await queryEntries(
        store,
        `WHERE status = 'settled'
           AND position NOT IN (SELECT entry_position FROM uploads WHERE status IN ('queued', 'failed'))
         ORDER BY position DESC LIMIT ${SENT_ENTRY_COUNT}`,
      ),
    }),
  });
}

export function usePendingEntries() {
  return usePagedStoreQuery({
    key: ["pendingEntries"],
    tables: ["outbox"],
    read: (store, limit) =>
      queryEntries(store, "WHERE status = 'pending' ORDER BY position LIMIT ?", [limit]),
  });
}
