import groupBy from "lodash/groupBy";
import isEmpty from "lodash/isEmpty";
import sumBy from "lodash/sumBy";

import { calculateLineMinor } from "../domain/invoices";
import { buildPricedPart } from "../domain/orders";
import { pickChangedValues } from "../domain/rowChanges";
import { listPartLines } from "../queries/billing";
import { buildUpdatePatch } from "../sync/patches";

function buildLinkPatches(lines, orderId) {
  return lines
    .filter((line) => line.part_line_id)
    .map((line) => buildUpdatePatch("part_lines", line.part_line_id, { order_id: orderId }));
}

async function buildStockPatches(store, lines) {
  const linesByPartId = groupBy(lines, "part_id");
  const parts = await store.getRows("parts", Object.keys(linesByPartId));
  return parts
    .filter((part) => part.stock !== null)
    .map(({ id, stock }) =>
      buildUpdatePatch("parts", id, { stock: stock - sumBy(linesByPartId[id], "qty") }),
    );
}

/** `fields` has lines and status, and may have intervention_id, site_id and note. */
export async function createOrder(store, fields) {
  const now = store.clock.getTimestamp();
  const order = {
    id: store.createId(),
    intervention_id: null,
    site_id: null,
    note: null,
    ...fields,
    created_at: now,
  };
  await store.enqueueInsert("part_orders", order, {
    localValues: {
      total_minor: sumBy(order.lines, calculateLineMinor),
      created_by: store.userId,
      updated_at: now,
    },
    patches: buildLinkPatches(order.lines, order.id),
  });
  return order.id;
}

/** Submits one order for the intervention's part lines that are in no order yet. */
export async function orderPartLines(store, intervention) {
  const lines = (await listPartLines(store, intervention.id))
    .filter((line) => !line.order_id)
    .map((line) => ({
      ...buildPricedPart({ ...line, id: line.part_id }, line.qty),
      part_line_id: line.id,
    }));
  if (lines.length === 0) return null;
  return createOrder(store, {
    intervention_id: intervention.id,
    site_id: intervention.site_id,
    lines,
    status: "submitted",
  });
}

/** `fields` has lines, site_id, note and status. */
export async function updateDraftOrder(store, order, fields) {
  const values = pickChangedValues(order, fields);
  if (isEmpty(values)) return;
  await store.enqueueUpdate("part_orders", order.id, values, {
    localValues: {
      total_minor: sumBy(fields.lines, calculateLineMinor),
      updated_at: store.clock.getTimestamp(),
    },
  });
}

export async function setOrderStatus(store, order, status) {
  const patches = [
    ...(status === "cancelled" ? buildLinkPatches(order.lines, null) : []),
    ...(status === "delivered" ? await buildStockPatches(store, order.lines) : []),
  ];
  const localValues = { updated_at: store.clock.getTimestamp() };
  await store.enqueueUpdate("part_orders", order.id, { status }, { localValues, patches });
}
