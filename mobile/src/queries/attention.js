import groupBy from "lodash/groupBy";

import { useStoreQuery } from "./storeQuery";

const ATTENTION_TABLES = ["attention_items", "deliveries", "interventions", "sites"];
const MAX_SETTLED_ITEM_COUNT = 500;

const CATEGORY = `CASE
  WHEN a.kind = 'refused_entry' AND a.data ->> '$.content.table' = 'collections'
  THEN 'refused_collection' ELSE a.kind END`;
// Items with the same key are one matter: the tries of one collection, or what one member's device
// could not add to one visit.
const GROUP_KEY = `CASE ${CATEGORY}
  WHEN 'refused_collection' THEN a.data ->> '$.content.row_id'
  WHEN 'refused_entry' THEN a.user_id || coalesce(a.intervention_id, '')
  ELSE a.id END || coalesce(a.settled_at, '')`;
const IS_OPEN_FAILURE = "d.send_state = 'failed' AND d.dismissed_at IS NULL";

/** Lists groups, newest first. A group is its newest item, with `items` (oldest first). */
export async function listAttentionGroups(store, { isSettled }) {
  const selection = isSettled
    ? `a.settled_at IS NOT NULL ORDER BY a.settled_at DESC LIMIT ${MAX_SETTLED_ITEM_COUNT}`
    : "a.settled_at IS NULL ORDER BY a.created_at DESC, a.seq DESC";
  const items = await store.queryRows(
    `SELECT a.data, ${CATEGORY} AS category, ${GROUP_KEY} AS group_key,
       s.id AS site_id, s.name AS site_name
     FROM attention_items AS a LEFT JOIN interventions AS i ON i.id = a.intervention_id
     LEFT JOIN sites AS s ON s.id = coalesce(i.site_id, a.data ->> '$.content.site_id')
     WHERE ${selection}`,
  );
  return Object.values(groupBy(items, "group_key")).map((groupItems) => ({
    ...groupItems[0],
    items: [...groupItems].reverse(),
  }));
}

function listFailedDeliveries(store) {
  return store.queryRows(
    `SELECT d.data, 'failed_delivery' AS category, s.name AS site_name FROM deliveries AS d
     LEFT JOIN interventions AS i ON i.id = d.intervention_id
     LEFT JOIN sites AS s ON s.id = i.site_id
     WHERE ${IS_OPEN_FAILURE} ORDER BY d.created_at DESC`,
  );
}

/** `data` lists attention groups and, among the open ones, failed deliveries, with a `category`. */
export function useAttentionList({ isSettled }) {
  return useStoreQuery({
    key: ["attentionList", isSettled],
    tables: ATTENTION_TABLES,
    read: async (store) => [
      ...(await listAttentionGroups(store, { isSettled })),
      ...(isSettled ? [] : await listFailedDeliveries(store)),
    ],
  });
}

export function countOpenAttention(store) {
  return store.queryValue(
    `SELECT (SELECT count(DISTINCT ${GROUP_KEY}) FROM attention_items AS a WHERE settled_at IS NULL)
       + (SELECT count(*) FROM deliveries AS d WHERE ${IS_OPEN_FAILURE})`,
  );
}

export function useAttentionCount() {
  const query = useStoreQuery({
    key: ["attentionCount"],
    tables: ATTENTION_TABLES,
    read: countOpenAttention,
  });
  return query.data ?? 0;
}

export function useHasRefusedCollections() {
  const query = useStoreQuery({
    key: ["hasRefusedCollections"],
    tables: ["attention_items"],
    read: (store) =>
      store.queryValue(
        `SELECT 1 FROM attention_items AS a
         WHERE settled_at IS NULL AND ${CATEGORY} = 'refused_collection' LIMIT 1`,
      ),
  });
  return Boolean(query.data);
}
