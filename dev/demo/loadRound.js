import { createRound } from "../../mobile/src/actions/rounds";
import { addDaysToDate } from "../../mobile/src/domain/dates";
import { getToday } from "../../mobile/src/queries/today";
import { DEMO_SITES } from "./sites";

/** Returns null if a user has since renamed, retired or deleted the site. */
async function buildStop(store, { site, window = [null, null], codes }) {
  const siteId = await store.queryValue(
    "SELECT id FROM sites WHERE name = ? AND retired_on IS NULL",
    [DEMO_SITES[site].name],
  );
  if (!siteId) return null;

  const equipment = await store.queryRows("SELECT data FROM equipment WHERE site_id = ?", [siteId]);
  const pickedEquipment = codes && equipment.filter((unit) => codes.includes(unit.qr_code));
  return {
    id: store.createId(),
    site_id: siteId,
    window_start: window[0],
    window_end: window[1],
    equipment_ids: pickedEquipment?.map((unit) => unit.id) ?? null,
  };
}

/**
 * Creates a round of schedule.js in an office `store`, and resolves with its draft.
 * @param {Record<string, { id: string }>} members by the keys of DEMO_LOGINS
 */
export async function loadRound(store, members, { day, name = null, technicians, stops }) {
  const draft = {
    date: addDaysToDate(await getToday(store), day),
    name,
    technician_ids: technicians.map((key) => members[key].id),
    stops: (await Promise.all(stops.map((stop) => buildStop(store, stop)))).filter(Boolean),
  };
  await createRound(store, draft);
  return draft;
}
