import { buildInsertPatch, buildUpdatePatch } from "../sync/patches";
import { buildInvoiceStatusPatch, UNREVERSED_VALUES } from "./collections";

function enqueueSettlement(store, { group, note, payload, patches = [] }) {
  const values = {
    settled_at: store.clock.getTimestamp(),
    settled_by: store.userId,
    settlement_note: note.trim() || null,
  };
  const itemIds = group.items.map(({ id }) => id);
  return store.enqueue({
    table: "attention_items",
    rowId: group.id,
    op: "update",
    payload: {
      settlement_note: values.settlement_note,
      related_item_ids: itemIds.filter((id) => id !== group.id),
      ...payload,
    },
    patches: [...itemIds.map((id) => buildUpdatePatch("attention_items", id, values)), ...patches],
  });
}

/** Closes a result of `listAttentionGroups` with a note on what was done about it. */
export function settleAttentionGroup(store, { group, note }) {
  return enqueueSettlement(store, { group, note });
}

/** Records `amountMinor` of a refused collection on `invoice`, in the name of who took it. */
export function recordRefusedCollection(store, { group, note, invoice, amountMinor }) {
  const recordedValues = { invoice_id: invoice.id, amount_minor: amountMinor };
  const collection = {
    ...group.content.payload,
    ...recordedValues,
    ...UNREVERSED_VALUES,
    id: group.content.row_id,
    collected_by: group.user_id,
  };
  return enqueueSettlement(store, {
    group,
    note,
    payload: { collection: recordedValues },
    patches: [
      buildInsertPatch("collections", collection),
      buildInvoiceStatusPatch(invoice, { collectedMinor: amountMinor }),
    ],
  });
}

/** Has the server move unbilled work into a follow-up. Resolves with the follow-up's id. */
export async function billInFollowUp(store, { group, note }) {
  const followUpId = store.createId();
  await enqueueSettlement(store, { group, note, payload: { follow_up_id: followUpId } });
  return followUpId;
}
