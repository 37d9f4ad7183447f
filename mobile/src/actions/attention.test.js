import { buildRefusal, COLLECTION, PARTLY_PAID_INVOICE } from "../../../dev/testing/moneyRows";
import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { countOpenAttention, listAttentionGroups } from "../queries/attention";
import { getInvoice } from "../queries/invoices";
import { recordRefusedCollection, settleAttentionGroup } from "./attention";

const ANSWERS = ["a", "b", "c"].map((id) => buildRefusal(id, { table: "checklist_answers" }));
const COLLECTION_TRIES = ["d", "e"].map((id) =>
  buildRefusal(id, { table: "collections", rowId: "refused", payload: COLLECTION }),
);

function createOfficeStore(rows) {
  return createTestStore({ user: { role: "dispatcher" }, rows });
}

async function getOpenGroup(store) {
  return (await listAttentionGroups(store, { isSettled: false }))[0];
}

test("one visit's refused answers, one collection's tries and a failed mail count as 3", async () => {
  const store = await createOfficeStore({
    attention_items: [...ANSWERS, ...COLLECTION_TRIES],
    deliveries: [{ id: "delivery", send_state: "failed", dismissed_at: null }],
  });

  expect(await countOpenAttention(store)).toBe(3);
});

test("one entry settles a whole group", async () => {
  const store = await createOfficeStore({ attention_items: ANSWERS });

  await settleAttentionGroup(store, { group: await getOpenGroup(store), note: "Entered again" });

  expect(await listOutboxEntries(store)).toHaveLength(1);
  expect(await countOpenAttention(store)).toBe(0);
});

test("recording part of a refused collection pays the invoice before it is sent", async () => {
  const invoice = PARTLY_PAID_INVOICE;
  const store = await createOfficeStore({ attention_items: COLLECTION_TRIES, invoices: [invoice] });
  const group = await getOpenGroup(store);

  await recordRefusedCollection(store, { group, note: "", invoice, amountMinor: 3540 });

  expect((await getInvoice(store, invoice.id)).status).toBe("paid");
});
