import { useEffect } from "react";

import { getCurrentAnswers } from "../domain/checklists";
import { summarizeInspection } from "../domain/inspections";
import { useServerHistory } from "./serverHistory";
import { usePagedStoreQuery } from "./storeQuery";

const HISTORY_PAGE_SIZE = 20;

const REPORT_COLUMN = `(
  SELECT data FROM reports WHERE intervention_id = i.id AND NOT coalesce(is_additional, 0)
) AS report_data`;

/** Lists a site's interventions, newest first, each with its `report` or null. */
export function listSiteHistory(store, { siteId, limit }) {
  return store.queryRows(
    `SELECT i.data, ${REPORT_COLUMN} FROM interventions AS i
     WHERE i.site_id = ? ORDER BY i.created_at DESC, i.id DESC LIMIT ?`,
    [siteId, limit],
  );
}

function findFirstReading(items, answers) {
  const currentAnswers = getCurrentAnswers(answers);
  return items
    .map((item) => ({ value: currentAnswers.get(item.key)?.value, unit: item.unit }))
    .find(({ value }) => typeof value === "number");
}

function summarizeVisit({ answers, version, ...intervention }, equipment) {
  const { inspection } = intervention;
  if (!inspection) return intervention;
  const items = version?.items ?? [];
  return {
    ...intervention,
    outcome: summarizeInspection({ inspection, equipment, items, answers }).outcome,
    reading: findFirstReading(items, answers),
    author_id: answers[0]?.author_id,
  };
}

/**
 * Lists the interventions that inspected or repaired a unit, newest first. Each has its `report`,
 * `inspection` and `repair_description` or null, and with an inspection `outcome` and `reading`.
 */
export async function listEquipmentHistory(store, { equipment, limit }) {
  const interventions = await store.queryRows(
    `SELECT i.data, ${REPORT_COLUMN}, n.data AS inspection_data, v.data AS version_data,
       (SELECT json_group_array(json(data)) FROM checklist_answers WHERE inspection_id = n.id)
         AS answers_data,
       (SELECT data ->> 'description' FROM defects
        WHERE equipment_id = ?1 AND resolved_intervention_id = i.id) AS repair_description
     FROM interventions AS i
     LEFT JOIN inspections AS n ON n.equipment_id = ?1 AND +n.intervention_id = i.id
     LEFT JOIN checklist_versions AS v ON v.id = n.checklist_version_id
     WHERE i.id IN (
       SELECT intervention_id FROM inspections WHERE equipment_id = ?1
       UNION SELECT resolved_intervention_id FROM defects WHERE equipment_id = ?1
     )
     ORDER BY i.created_at DESC, i.id DESC LIMIT ?2`,
    [equipment.id, limit],
  );
  return interventions.map((intervention) => summarizeVisit(intervention, equipment));
}

/** The paging state of a list that a store query shows and a server query fills. */
export function combinePaging(storeQuery, serverQuery) {
  return {
    isLoading: storeQuery.isPending || serverQuery.isFetching,
    // The server does not know a row whose insert is still in the outbox.
    isIncomplete: serverQuery.isError && serverQuery.error.code !== "not_found",
    hasMore: storeQuery.hasNextPage || serverQuery.hasNextPage,
    retry: () => serverQuery.refetch(),
    loadMore() {
      storeQuery.fetchNextPage();
      if (serverQuery.hasNextPage) serverQuery.fetchNextPage();
    },
  };
}

function combineHistory(storeQuery, serverQuery) {
  return { interventions: storeQuery.data ?? [], ...combinePaging(storeQuery, serverQuery) };
}

export function useSiteHistory(siteId) {
  const storeQuery = usePagedStoreQuery({
    key: ["siteHistory", siteId],
    tables: ["interventions", "reports"],
    read: (store, limit) => listSiteHistory(store, { siteId, limit }),
    pageSize: HISTORY_PAGE_SIZE,
  });
  const serverQuery = useServerHistory({ path: `/sites/${siteId}/history` });
  return combineHistory(storeQuery, serverQuery);
}

export function useEquipmentHistory(equipment) {
  const storeQuery = usePagedStoreQuery({
    key: ["equipmentHistory", equipment.id],
    tables: [
      "interventions",
      "reports",
      "inspections",
      "checklist_answers",
      "checklist_versions",
      "defects",
    ],
    read: (store, limit) => listEquipmentHistory(store, { equipment, limit }),
    pageSize: HISTORY_PAGE_SIZE,
  });
  const serverQuery = useServerHistory({ path: `/equipment/${equipment.id}/history` });

  // A colleague's signing reaches this device as a change of the equipment, without its inspection.
  const { refetch } = serverQuery;
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, equipment.last_outcome_at]);

  return combineHistory(storeQuery, serverQuery);
}
