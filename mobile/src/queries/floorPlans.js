import { UNIT_STATE_COLUMNS, UNIT_STATE_TABLES } from "./equipment";
import { combinePaging } from "./history";
import { useServerHistory } from "./serverHistory";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

const REVISION_PAGE_SIZE = 10;

export function getPlanDraftKey(planId) {
  return `floorPlan:${planId}`;
}

export function listPlacedEquipment(store, planId) {
  return store.queryRows("SELECT data FROM equipment WHERE plan_id = ?", [planId]);
}

/** A site's plans by name, each with `marker_count` and `has_draft`. */
export function useSitePlans(siteId) {
  return useStoreQuery({
    key: ["sitePlans", siteId],
    tables: ["floor_plans", "equipment", "drafts"],
    read: (store) =>
      store.queryRows(
        `SELECT data,
           (SELECT count(*) FROM equipment WHERE plan_id = floor_plans.id) AS marker_count,
           EXISTS (SELECT 1 FROM drafts WHERE key = ? || floor_plans.id) AS has_draft
         FROM floor_plans WHERE site_id = ? ORDER BY name, id`,
        [getPlanDraftKey(""), siteId],
      ),
  });
}

/** `data` is `{ plan, site, units }` with all of the site's equipment, or null. */
export function usePlanDetail(planId) {
  return useStoreQuery({
    key: ["planDetail", planId ?? null],
    tables: [...UNIT_STATE_TABLES, "floor_plans", "sites"],
    async read(store) {
      const plan = await store.getRow("floor_plans", planId);
      if (!plan) return null;
      return {
        plan,
        site: await store.getRow("sites", plan.site_id),
        units: await store.queryRows(
          `SELECT e.data, ${UNIT_STATE_COLUMNS} FROM equipment AS e WHERE e.site_id = ?`,
          [plan.site_id],
        ),
      };
    },
  });
}

/** The unsaved edits from before the app was closed. It is read once for each editor. */
export function useStoredPlanDraft(planId) {
  return useStoreQuery({
    key: ["planDraft", planId],
    tables: [],
    gcTime: 0,
    read: (store) => store.getDraft(getPlanDraftKey(planId)),
  });
}

/** Revisions without their drawings, newest first. Older ones are fetched page by page. */
export function usePlanRevisions(planId) {
  const storeQuery = usePagedStoreQuery({
    key: ["planRevisions", planId],
    tables: ["floor_plan_revisions"],
    pageSize: REVISION_PAGE_SIZE,
    read: (store, limit) =>
      store.queryRows(
        `SELECT id, revision, created_at, data ->> 'created_by' AS created_by
         FROM floor_plan_revisions WHERE plan_id = ? ORDER BY revision DESC, id LIMIT ?`,
        [planId, limit],
      ),
  });
  const serverQuery = useServerHistory({ path: `/floor-plans/${planId}/revisions` });
  return { revisions: storeQuery.data ?? [], ...combinePaging(storeQuery, serverQuery) };
}
