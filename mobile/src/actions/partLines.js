import isEmpty from "lodash/isEmpty";

import { buildPricedPart } from "../domain/orders";
import { pickChangedValues } from "../domain/rowChanges";
import { listPartLines } from "../queries/billing";

/**
 * Adds one of `part` (a catalogue row) to the user's own unordered line of it, or as a new line.
 * A colleague's line is never raised, so additions made at the same time all count. Resolves with
 * the quantity of the line.
 */
export async function addPartLine(store, { interventionId, part, isBillable = true }) {
  const ownLine = (await listPartLines(store, interventionId)).find(
    (line) =>
      line.part_id === part.id &&
      line.created_by === store.userId &&
      line.unit_price_minor === part.unit_price_minor &&
      line.is_billable === isBillable &&
      !line.order_id,
  );
  if (ownLine) {
    await store.enqueueUpdate("part_lines", ownLine.id, { qty: ownLine.qty + 1 });
    return ownLine.qty + 1;
  }
  const line = {
    id: store.createId(),
    intervention_id: interventionId,
    ...buildPricedPart(part, 1),
    is_billable: isBillable,
    created_at: store.clock.getTimestamp(),
  };
  await store.enqueueInsert("part_lines", line, {
    localValues: { order_id: null, created_by: store.userId },
  });
  return line.qty;
}

/** `values` has `qty`, `is_billable` or both. */
export async function updatePartLine(store, line, values) {
  const changedValues = pickChangedValues(line, values);
  if (!isEmpty(changedValues)) await store.enqueueUpdate("part_lines", line.id, changedValues);
}

export function removePartLine(store, line) {
  return store.enqueueDelete("part_lines", line.id);
}

/** Sets the quantity; 0 removes the line. See `addPartLine` for raising another user's line. */
export function stepPartLine(store, line, qty) {
  if (qty === 0) return removePartLine(store, line);
  if (qty < line.qty || (line.created_by === store.userId && !line.order_id)) {
    return updatePartLine(store, line, { qty });
  }
  return addPartLine(store, {
    interventionId: line.intervention_id,
    part: { ...line, id: line.part_id },
    isBillable: line.is_billable,
  });
}
