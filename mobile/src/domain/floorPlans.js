/**
 * A drawing is `{ markers, strokes }`. A marker is `{ equipment_id, x, y }` and a stroke is
 * `{ id, points: [[x, y]] }`, with coordinates from 0 to 1. An editor keeps a list of steps, each
 * one of `{ placedMarker }`, `{ removedMarkerId }`, `{ addedStroke }` and `{ removedStrokeId }`.
 */
import round from "lodash/round";

import { getEquipmentIdentifier } from "./equipment";
import { CodedError } from "./errors";

export const MAX_PLAN_EDGE_PX = 4096;
export const MAX_MARKER_COUNT = 2000;
export const MAX_STROKE_COUNT = 300;
export const MAX_STROKE_POINT_COUNT = 200;

// Less than half a pixel of the largest image.
const COORDINATE_PRECISION = 4;
const MAX_LABEL_LENGTH = 3;

function mergeItems(items, addedItems, removedIds, idField) {
  const itemsById = new Map([...items, ...addedItems].map((item) => [item[idField], item]));
  removedIds.forEach((id) => itemsById.delete(id));
  return [...itemsById.values()];
}

/** The merge rule. `contract/floor-plan-merge.json` keeps it equal to the server's. */
export function applyPlanEdits({ markers, strokes }, edits) {
  return {
    markers: mergeItems(markers, edits.placed_markers, edits.removed_marker_ids, "equipment_id"),
    strokes: mergeItems(strokes, edits.added_strokes, edits.removed_stroke_ids, "id"),
  };
}

/** Reduces an editor's steps to the edits that a save sends. */
export function summarizeSteps(steps) {
  const markersById = new Map();
  const addedStrokesById = new Map();
  const removedStrokeIds = [];
  for (const { placedMarker, removedMarkerId, addedStroke, removedStrokeId } of steps) {
    if (placedMarker) markersById.set(placedMarker.equipment_id, placedMarker);
    if (removedMarkerId) markersById.set(removedMarkerId, null);
    if (addedStroke) addedStrokesById.set(addedStroke.id, addedStroke);
    if (removedStrokeId && !addedStrokesById.delete(removedStrokeId)) {
      removedStrokeIds.push(removedStrokeId);
    }
  }
  return {
    placed_markers: [...markersById.values()].filter(Boolean),
    removed_marker_ids: [...markersById.keys()].filter((id) => markersById.get(id) === null),
    added_strokes: [...addedStrokesById.values()],
    removed_stroke_ids: removedStrokeIds,
  };
}

/** Returns the latest drawing of `plan`. `units` include the equipment that is on it. */
export function getPlanDrawing(plan, units) {
  return {
    markers: units
      .filter((unit) => unit.plan_id === plan.id)
      .map((unit) => ({ equipment_id: unit.id, x: unit.plan_x, y: unit.plan_y })),
    strokes: plan.annotations,
  };
}

export function assertDrawingWithinLimits({ markers, strokes }) {
  if (markers.length > MAX_MARKER_COUNT) {
    const message = `${markers.length} markers exceed the limit of ${MAX_MARKER_COUNT}`;
    throw new CodedError("too_many_markers", message, { limit: MAX_MARKER_COUNT });
  }
  if (strokes.length > MAX_STROKE_COUNT) {
    const message = `${strokes.length} strokes exceed the limit of ${MAX_STROKE_COUNT}`;
    throw new CodedError("too_many_strokes", message, { limit: MAX_STROKE_COUNT });
  }
}

export function buildMarker(equipmentId, { x, y }) {
  return {
    equipment_id: equipmentId,
    x: round(x, COORDINATE_PRECISION),
    y: round(y, COORDINATE_PRECISION),
  };
}

/** Samples a long drag of `{ x, y }` points evenly, keeping both of its ends. */
export function buildStroke(id, dragPoints) {
  const pointCount = Math.min(dragPoints.length, MAX_STROKE_POINT_COUNT);
  const stride = (dragPoints.length - 1) / Math.max(1, pointCount - 1);
  const points = Array.from({ length: pointCount }, (_, index) => {
    const { x, y } = dragPoints[Math.round(index * stride)];
    return [round(x, COORDINATE_PRECISION), round(y, COORDINATE_PRECISION)];
  });
  return { id, points };
}

/** The end of the unit's code or serial: "EQ-0042" gives "42". */
export function getMarkerLabel(unit) {
  const identifier = getEquipmentIdentifier(unit);
  if (!identifier) return Array.from(unit.type)[0];
  const number = /(\d+)$/.exec(identifier)?.[1].replace(/^0+(?=\d)/, "");
  return (number ?? identifier).slice(-MAX_LABEL_LENGTH);
}
