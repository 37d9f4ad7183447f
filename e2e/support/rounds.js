import { randomUUID } from "node:crypto";

import { addDaysToDate, getDateInTimeZone } from "../../mobile/src/domain/dates";
import { insertRow, pushEntries } from "./index";

/** Returns the date dayOffset days from today, in the test organisation's time zone. */
export function getDate(dayOffset = 0) {
  return addDaysToDate(getDateInTimeZone(Date.now(), "UTC"), dayOffset);
}

/** Creates a site whose equipment is due in dueInDays days. */
export async function createDueSite(member, { equipmentCount = 1, dueInDays = 5, ...fields }) {
  const site = await insertRow(member, "sites", fields);
  const system = await insertRow(member, "systems", { site_id: site.id, name: "Extinguishers" });
  const entries = Array.from({ length: equipmentCount }, (_, index) => ({
    table: "equipment",
    payload: {
      system_id: system.id,
      type: "Powder 6 kg",
      serial: `22-${88100 + index}`,
      location: `Floor ${index + 1}`,
      interval_days: 180,
      last_done: getDate(dueInDays - 180),
    },
  }));
  await pushEntries(member, entries);
  return site;
}

/** Resolves with the round and its `stops`. `windows` holds a `[start, end]` per site. */
export async function createRound(member, { sites, technicians, windows = [], ...fields }) {
  const stops = sites.map((site, index) => ({
    id: randomUUID(),
    site_id: site.id,
    window_start: windows[index]?.[0],
    window_end: windows[index]?.[1],
  }));
  const technician_ids = technicians.map((technician) => technician.id);
  const payload = { date: getDate(), technician_ids, stops, ...fields };
  return { ...(await insertRow(member, "rounds", payload)), stops };
}

export function skipStops(member, stops, reason) {
  const payload = { skip_reason: reason };
  return pushEntries(
    member,
    stops.map((stop) => ({ table: "round_stops", op: "update", row_id: stop.id, payload })),
  );
}
