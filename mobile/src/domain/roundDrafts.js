// A draft is a round as the editor holds it: `{ date, name, technician_ids, stops }`.
import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";
import pick from "lodash/pick";

export const ROUND_FIELDS = ["date", "name", "technician_ids"];
const WINDOW_FIELDS = ["window_start", "window_end"];
const STOP_FIELDS = ["id", "site_id", ...WINDOW_FIELDS, "equipment_ids"];

export function buildStopDraft(id, siteId) {
  return { id, site_id: siteId, window_start: null, window_end: null, equipment_ids: null };
}

/** Keeps the fields that the office edits, which are also the payload of a round's insert. */
export function buildRoundDraft(round) {
  return {
    ...pick(round, ROUND_FIELDS),
    stops: round.stops.map((stop) => pick(stop, STOP_FIELDS)),
  };
}

export function isWindowValid({ window_start, window_end }) {
  return !window_start || !window_end || window_start < window_end;
}

/**
 * Returns the payload of a round's update: only what differs between the two drafts, so that a
 * colleague's concurrent edit of anything else survives.
 */
export function diffRoundDrafts(baseDraft, draft) {
  const baseStopsById = keyBy(baseDraft.stops, "id");
  const baseStopIds = baseDraft.stops.map((stop) => stop.id);
  const stopIds = draft.stops.map((stop) => stop.id);

  const addedStops = draft.stops.filter((stop) => !baseStopsById[stop.id]);
  const removedStopIds = baseStopIds.filter((id) => !stopIds.includes(id));
  const updatedStops = draft.stops
    .filter((stop) => baseStopsById[stop.id])
    .map((stop) => diffStops(baseStopsById[stop.id], stop))
    .filter(Boolean);
  const defaultOrder = [
    ...baseStopIds.filter((id) => stopIds.includes(id)),
    ...addedStops.map((stop) => stop.id),
  ];

  return {
    ...pick(draft, listChangedFields(baseDraft, draft, ROUND_FIELDS)),
    ...(addedStops.length > 0 && { added_stops: addedStops }),
    ...(updatedStops.length > 0 && { updated_stops: updatedStops }),
    ...(removedStopIds.length > 0 && { removed_stop_ids: removedStopIds }),
    ...(!isEqual(defaultOrder, stopIds) && { stop_order: stopIds }),
  };
}

/** Both ends of a window travel together: merging them separately could invert the window. */
function diffStops(baseStop, stop) {
  const isWindowChanged = listChangedFields(baseStop, stop, WINDOW_FIELDS).length > 0;
  const fields = [
    ...(isWindowChanged ? WINDOW_FIELDS : []),
    ...listChangedFields(baseStop, stop, ["equipment_ids"]),
  ];
  return fields.length > 0 ? pick(stop, ["id", ...fields]) : null;
}

function listChangedFields(baseRow, row, fields) {
  return fields.filter((field) => !isEqual(baseRow[field], row[field]));
}
