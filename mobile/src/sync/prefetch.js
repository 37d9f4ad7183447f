import { addDaysToDate, getDateInTimeZone } from "../domain/dates";
import { fetchRounds } from "../services/rounds";
import { IN_JSON_LIST } from "./outbox";

const PREFETCH_DAY_COUNT = 7;
const IS_ASSIGNED_ROUND = "? IN (SELECT value FROM json_each(rounds.technician_ids))";

/** Returns the dates, in the organisation's time zone, whose rounds must work offline. */
export async function getPrefetchRange(store) {
  const organisation = await store.getOrganisation();
  const from = getDateInTimeZone(store.clock.now(), organisation?.time_zone ?? "UTC");
  return { from, to: addDaysToDate(from, PREFETCH_DAY_COUNT) };
}

/** Whether changes, already stored, touch a round of the user or one of its stops. */
export async function affectsOwnRounds(store, changes) {
  const roundIds = changes
    .filter(({ table, payload }) => payload && (table === "rounds" || table === "round_stops"))
    .map(({ table, payload }) => (table === "rounds" ? payload.id : payload.round_id));
  if (roundIds.length === 0) {
    return false;
  }
  const roundId = await store.queryValue(
    `SELECT id FROM rounds WHERE id ${IN_JSON_LIST} AND ${IS_ASSIGNED_ROUND} LIMIT 1`,
    [JSON.stringify(roundIds), store.userId],
  );
  return roundId !== null;
}

/** Whether changes, already stored, hold a colleague's report on a site of the user's next rounds. */
export async function affectsSiteHistory(store, changes) {
  const reportIds = changes.filter(({ table }) => table === "reports").map(({ row_id }) => row_id);
  if (reportIds.length === 0) {
    return false;
  }
  const { from, to } = await getPrefetchRange(store);
  const reportId = await store.queryValue(
    `SELECT id FROM reports
     WHERE id ${IN_JSON_LIST} AND id NOT IN (SELECT id FROM report_contents)
       AND +site_id IN (SELECT site_id FROM rounds CROSS JOIN round_stops ON round_id = rounds.id
         WHERE date BETWEEN ? AND ? AND ${IS_ASSIGNED_ROUND})
     LIMIT 1`,
    [JSON.stringify(reportIds), from, to, store.userId],
  );
  return reportId !== null;
}

export async function prefetchRounds(store, range, signal) {
  const { changes } = await fetchRounds(store.api, { ...range, signal });
  await store.applyChanges(changes);
}

/** Returns the files that the user's rounds need offline: their plan images and the logo. */
export function listOfflineAttachmentIds(store, { from, to }) {
  return store.queryValues(
    `SELECT logo_attachment_id FROM organisations WHERE logo_attachment_id IS NOT NULL
     UNION
     SELECT floor_plans.image_attachment_id FROM rounds
     CROSS JOIN round_stops ON round_stops.round_id = rounds.id
     CROSS JOIN floor_plans ON floor_plans.site_id = round_stops.site_id
     WHERE rounds.date BETWEEN ? AND ? AND ${IS_ASSIGNED_ROUND}`,
    [from, to, store.userId],
  );
}

/** Downloads the missing offline files. One that fails is tried again after the next pull. */
export async function downloadOfflineFiles(store, signal) {
  for (const attachmentId of await listOfflineAttachmentIds(store, await getPrefetchRange(store))) {
    const attachment = await store.getRow("attachments", attachmentId);
    if (attachment?.upload_state === "uploaded" && !signal.aborted) {
      await Promise.allSettled([store.fetchAttachmentPath(attachmentId)]);
    }
  }
}
