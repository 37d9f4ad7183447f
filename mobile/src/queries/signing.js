import groupBy from "lodash/groupBy";

import { compareUnits, summarizeInspection } from "../domain/inspections";
import { BILLING_TABLES, listPartLines } from "./billing";
import { getClosingReport, getInterventionContext } from "./interventions";
import { useStoreQuery } from "./storeQuery";
import { listTimeEntries } from "./timeEntries";

const VISIT_TABLES = [
  ...BILLING_TABLES,
  "round_stops",
  "rounds",
  "reports",
  "users",
  "inspections",
  "equipment",
  "systems",
  "equipment_deadlines",
  "checklist_versions",
  "checklist_answers",
  "defects",
  "attachments",
];

/** Lists the units of the report in walk order, each with the answers behind its outcome. */
async function listReportUnits(store, interventionId) {
  const rows = await store.queryRows(
    `SELECT i.data AS inspection_data, e.data AS equipment_data,
       coalesce(v.data -> 'items', '[]') AS items_data, coalesce(s.name, '') AS systemName
     FROM inspections AS i JOIN equipment AS e ON e.id = i.equipment_id
     LEFT JOIN checklist_versions AS v ON v.id = i.checklist_version_id
     LEFT JOIN systems AS s ON s.id = e.system_id WHERE i.intervention_id = ?`,
    [interventionId],
  );
  const answersByInspectionId = groupBy(
    await store.queryRows(
      "SELECT data FROM checklist_answers WHERE intervention_id = ? ORDER BY answered_at, id",
      [interventionId],
    ),
    "inspection_id",
  );
  return rows
    .map((row) => ({ ...row, answers: answersByInspectionId[row.inspection.id] ?? [] }))
    .map((unit) => ({ ...unit, ...summarizeInspection(unit) }))
    .filter((unit) => !unit.isWithdrawn)
    .sort(compareUnits);
}

/** Lists the site's unresolved defects that the visit raised or repaired, or found on its units. */
function listReportDefects(store, { id, site_id: siteId }) {
  return store.queryRows(
    `SELECT d.data, e.data AS equipment_data,
       (SELECT json_group_array(id) FROM attachments WHERE owner_id = d.id AND kind = 'photo')
         AS photo_ids_data
     FROM defects AS d JOIN equipment AS e ON e.id = d.equipment_id
     WHERE d.site_id = ? AND d.resolved_at IS NULL AND (
       ? IN (d.raised_intervention_id, d.resolved_intervention_id)
       OR d.equipment_id IN (SELECT equipment_id FROM inspections WHERE intervention_id = ?))
     ORDER BY d.raised_at, d.id`,
    [siteId, id, id],
  );
}

/** Returns every row that the report of an intervention is built from, or null. */
export async function getVisitForSigning(store, interventionId) {
  const { intervention, site, round } = (await getInterventionContext(store, interventionId)) ?? {};
  if (!site) return null;

  const units = await listReportUnits(store, interventionId);
  const deadlineIds = units.flatMap((unit) => unit.inspection.fulfilled_deadline_ids);
  const users = await store.queryRows("SELECT id, name FROM users");
  return {
    intervention,
    site,
    round,
    closingReport: await getClosingReport(store, interventionId),
    organisation: await store.getOrganisation(),
    userNameById: Object.fromEntries(users.map((user) => [user.id, user.name])),
    units,
    deadlines: await store.getRows("equipment_deadlines", deadlineIds),
    defects: await listReportDefects(store, intervention),
    partLines: await listPartLines(store, interventionId),
    timeEntries: await listTimeEntries(store, interventionId),
    attachments: await store.queryRows(
      "SELECT data FROM attachments WHERE owner_id = ? ORDER BY created_at, id",
      [interventionId],
    ),
  };
}

export function useVisitForSigning(interventionId) {
  return useStoreQuery({
    key: ["visitForSigning", interventionId],
    tables: VISIT_TABLES,
    read: (store) => getVisitForSigning(store, interventionId),
    // The first result becomes the report, so it must not come from an earlier opening.
    gcTime: 0,
  });
}
