// Synced rows for tests of rounds, with readable ids.
import { TEST_USER } from "./testStore";

export const TODAY = "2027-01-11";

export const SITES = [
  { id: "hotel", name: "Harbour Hotel", address: "14 Quay Street", lat: 45.48, lng: 9.19 },
  { id: "depot", name: "Mill Lane Depot", address: null, lat: null, lng: null },
];

export function buildRound(fields) {
  const technician_ids = [TEST_USER.id];
  return { id: "round", date: TODAY, name: null, status: "planned", technician_ids, ...fields };
}

/** The stop's id is `<siteId>-stop`. */
export function buildStop(siteId, fields) {
  return {
    id: `${siteId}-stop`,
    round_id: "round",
    site_id: siteId,
    position: SITES.findIndex((site) => site.id === siteId),
    window_start: null,
    window_end: null,
    equipment_ids: null,
    intervention_id: null,
    skip_reason: null,
    cancellation_count: 0,
    ...fields,
  };
}

/** Returns one round with a stop at each site; `rows` adds or replaces tables. */
export function buildRoundRows(rows) {
  const round_stops = SITES.map((site) => buildStop(site.id));
  return { sites: SITES, rounds: [buildRound()], round_stops, ...rows };
}
