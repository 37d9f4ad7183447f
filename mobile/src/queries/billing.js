import { buildBilling } from "../domain/billing";
import { listTimeEntries } from "./timeEntries";

export const BILLING_TABLES = [
  "interventions",
  "organisations",
  "sites",
  "part_lines",
  "time_entries",
];

export function listPartLines(store, interventionId) {
  return store.queryRows(
    "SELECT data FROM part_lines WHERE intervention_id = ? ORDER BY created_at, id",
    [interventionId],
  );
}

/**
 * Returns the estimate that signing would invoice at `now` (see `buildBilling`), or null if the
 * intervention is not billable.
 */
export async function getBilling(store, interventionId, now = store.clock.getTimestamp()) {
  const intervention = await store.getRow("interventions", interventionId);
  if (!intervention?.is_billable) return null;
  return buildBilling({
    organisation: await store.getOrganisation(),
    site: await store.getRow("sites", intervention.site_id),
    partLines: await listPartLines(store, interventionId),
    timeEntries: await listTimeEntries(store, interventionId),
    now,
  });
}
