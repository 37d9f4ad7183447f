import isEmpty from "lodash/isEmpty";
import pick from "lodash/pick";

import { buildStopDraft, diffRoundDrafts, ROUND_FIELDS } from "../domain/roundDrafts";
import { buildDeletePatch, buildInsertPatch, buildUpdatePatch } from "../sync/patches";

function buildStopInsertPatch(roundId, stop, position) {
  return buildInsertPatch("round_stops", {
    ...stop,
    round_id: roundId,
    position,
    intervention_id: null,
    skip_reason: null,
    cancellation_count: 0,
  });
}

function listStops(store, roundId) {
  return store.queryRows("SELECT id, position FROM round_stops WHERE round_id = ?", [roundId]);
}

/** Saves a draft from `buildRoundDraft` as a new round, and resolves with its id. */
export async function createRound(store, draft) {
  const roundId = store.createId();
  const round = { id: roundId, ...pick(draft, ROUND_FIELDS), status: "planned" };
  await store.enqueue({
    table: "rounds",
    rowId: roundId,
    op: "insert",
    payload: draft,
    patches: [
      buildInsertPatch("rounds", round),
      ...draft.stops.map((stop, index) => buildStopInsertPatch(roundId, stop, index)),
    ],
  });
  return roundId;
}

/** Saves one round of the planner's proposal. */
export function createProposedRound(store, { date, technicianIds, dueSites }) {
  const stops = dueSites.map(({ site }) => buildStopDraft(store.createId(), site.id));
  return createRound(store, { date, name: null, technician_ids: technicianIds, stops });
}

/** Saves what changed between `baseDraft`, from when the editor opened, and `draft`. */
export async function updateRound(store, { roundId, baseDraft, draft }) {
  const payload = diffRoundDrafts(baseDraft, draft);
  if (isEmpty(payload)) return;

  const { added_stops = [], updated_stops = [], removed_stop_ids = [], stop_order = [] } = payload;
  const savedStops = await listStops(store, roundId);
  const nextPosition = Math.max(0, ...savedStops.map((stop) => stop.position + 1));
  await store.enqueue({
    table: "rounds",
    rowId: roundId,
    op: "update",
    payload,
    patches: [
      buildUpdatePatch("rounds", roundId, pick(payload, ROUND_FIELDS)),
      ...removed_stop_ids.map((id) => buildDeletePatch("round_stops", id)),
      ...updated_stops.map((stop) => buildUpdatePatch("round_stops", stop.id, stop)),
      ...added_stops.map((stop, index) =>
        buildStopInsertPatch(roundId, stop, nextPosition + index),
      ),
      ...stop_order.map((id, position) => buildUpdatePatch("round_stops", id, { position })),
    ],
  });
}

export async function deleteRound(store, roundId) {
  const stops = await listStops(store, roundId);
  await store.enqueueDelete("rounds", roundId, {
    patches: stops.map((stop) => buildDeletePatch("round_stops", stop.id)),
  });
}

export function skipStop(store, { stopId, reason }) {
  return store.enqueueUpdate("round_stops", stopId, { skip_reason: reason.trim() });
}

export function restoreStop(store, stopId) {
  return store.enqueueUpdate("round_stops", stopId, { skip_reason: null });
}
