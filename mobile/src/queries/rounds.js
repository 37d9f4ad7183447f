import groupBy from "lodash/groupBy";

import { addDaysToDate } from "../domain/dates";
import { getRoundStatus, getStopState, isStopFinished } from "../domain/stops";
import { useServerHistory } from "./serverHistory";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

export const ROUND_TABLES = ["rounds", "round_stops", "interventions", "sites"];
/** A first sync brings this many days of finished rounds. */
const SYNCED_HISTORY_DAY_COUNT = 30;
const NO_LIMIT = -1;
const IS_ASSIGNED = "instr(technician_ids, json_quote(?))";

function attachStopState({ intervention_status, ...stop }) {
  // Only a finished intervention can be missing from the device, and a cancelled one is unlinked.
  const status = intervention_status ?? (stop.intervention_id ? "closed" : null);
  return { ...stop, state: getStopState(stop, status) };
}

/**
 * Reads rounds with their ordered `stops`, each with its `site` and `state`. `status` is derived
 * here, so it includes work that has not reached the server.
 */
async function queryRounds(store, condition, params, limit = NO_LIMIT) {
  const rounds = await store.queryRows(
    `SELECT data FROM rounds WHERE ${condition} ORDER BY date, name, id LIMIT ?`,
    [...params, limit],
  );
  const stops = await store.queryRows(
    `SELECT stop.data, site.data AS site_data, intervention.status AS intervention_status
     FROM json_each(?) AS round_ids
     CROSS JOIN round_stops AS stop ON stop.round_id = round_ids.value
     CROSS JOIN sites AS site ON site.id = stop.site_id
     LEFT JOIN interventions AS intervention ON intervention.id = stop.intervention_id
     ORDER BY stop.position, stop.id`,
    [JSON.stringify(rounds.map((round) => round.id))],
  );
  const stopsByRoundId = groupBy(stops.map(attachStopState), "round_id");
  return rounds.map((round) => {
    const roundStops = stopsByRoundId[round.id] ?? [];
    const states = roundStops.map((stop) => stop.state);
    return {
      ...round,
      stops: roundStops,
      status: getRoundStatus(states),
      finishedCount: states.filter(isStopFinished).length,
    };
  });
}

function hasRemainingStops(round) {
  return round.finishedCount < round.stops.length;
}

export async function getRound(store, roundId) {
  const [round] = await queryRounds(store, "id = ?", [roundId]);
  return round ?? null;
}

export function listRoundsBetween(store, fromDate, toDate) {
  return queryRounds(store, "date BETWEEN ? AND ?", [fromDate, toDate]);
}

export async function listUnfinishedRounds(store, lastDate) {
  const rounds = await queryRounds(store, "date <= ? AND status != 'done'", [lastDate]);
  return rounds.filter(hasRemainingStops);
}

function listUpcomingRounds(store, today, limit) {
  return queryRounds(store, `date > ? AND ${IS_ASSIGNED}`, [today, store.userId], limit);
}

/** Returns the user's work: today's rounds, what is left of earlier ones, and other open work. */
export async function getAgenda(store, today) {
  const rounds = await queryRounds(
    store,
    `date <= ? AND (date = ? OR status != 'done') AND ${IS_ASSIGNED}`,
    [today, today, store.userId],
  );
  const startedInterventions = await store.queryRows(
    `SELECT intervention.data, site.data AS site_data FROM interventions AS intervention
     CROSS JOIN sites AS site ON site.id = intervention.site_id
     WHERE intervention.status IN ('open', 'in_progress', 'awaiting_signature')
       AND instr(intervention.creator_ids, json_quote(?))
     ORDER BY intervention.created_at`,
    [store.userId],
  );
  const listedIds = rounds.flatMap((round) => round.stops.map((stop) => stop.intervention_id));
  const [nextRound] = await listUpcomingRounds(store, today, 1);
  return {
    todayRounds: rounds.filter((round) => round.date === today && round.stops.length > 0),
    earlierRounds: rounds.filter((round) => round.date < today && hasRemainingStops(round)),
    otherInterventions: startedInterventions.filter(({ id }) => !listedIds.includes(id)),
    nextRoundDate: nextRound?.date ?? null,
  };
}

export function useAgenda(today) {
  return useStoreQuery({
    key: ["agenda", today],
    tables: ROUND_TABLES,
    read: (store) => getAgenda(store, today),
  });
}

export function useRound(roundId) {
  return useStoreQuery({
    key: ["round", roundId],
    tables: ROUND_TABLES,
    read: (store) => getRound(store, roundId),
  });
}

export function useUpcomingRounds(today) {
  return usePagedStoreQuery({
    key: ["upcomingRounds", today],
    tables: ROUND_TABLES,
    read: (store, limit) => listUpcomingRounds(store, today, limit),
  });
}

export function useRoundsBetween(fromDate, toDate) {
  return useStoreQuery({
    key: ["roundsBetween", fromDate, toDate],
    tables: ROUND_TABLES,
    read: (store) => listRoundsBetween(store, fromDate, toDate),
  });
}

export function useUnfinishedRounds(lastDate) {
  return useStoreQuery({
    key: ["unfinishedRounds", lastDate],
    tables: ROUND_TABLES,
    read: (store) => listUnfinishedRounds(store, lastDate),
  });
}

/** Fetches the range into the store when it reaches back beyond what sync has brought. */
export function useRoundHistory({ fromDate, toDate, today }) {
  return useServerHistory({
    path: "/rounds",
    params: { from: fromDate, to: toDate },
    enabled: fromDate <= addDaysToDate(today, -SYNCED_HISTORY_DAY_COUNT),
  });
}
