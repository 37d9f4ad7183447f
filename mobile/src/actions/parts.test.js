import { INTERVENTION, PART, PART_LINE, SITE } from "../../../dev/testing/moneyRows";
import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { getBilling, listPartLines } from "../queries/billing";
import { findPartByCode } from "../queries/parts";
import { orderPartLines, setOrderStatus } from "./orders";
import { addPartLine, stepPartLine, updatePartLine } from "./partLines";
import { createPart, retirePart, updatePart } from "./parts";

function createPartsStore(partLines = []) {
  const rows = { sites: [SITE], interventions: [INTERVENTION], parts: [PART] };
  return createTestStore({ rows: { ...rows, part_lines: partLines } });
}

async function listQuantities(store) {
  return (await listPartLines(store, INTERVENTION.id)).map(({ qty }) => qty).sort();
}

async function submitOrder(store) {
  return store.getRow("part_orders", await orderPartLines(store, INTERVENTION));
}

test("a part is found by another spelling of its code", async () => {
  expect(await findPartByCode(await createPartsStore(), " pg-23\n")).toEqual(PART);
});

test("a retired part is not found by its code", async () => {
  const store = await createPartsStore();

  await retirePart(store, PART);

  expect(await findPartByCode(store, PART.code)).toBeNull();
});

test("a second part with the same code is refused with the owner's name", async () => {
  const store = await createPartsStore();

  await expect(createPart(store, { code: "pg-23", name: "Hose" })).rejects.toMatchObject({
    details: { owner_name: PART.name },
  });
});

test("editing a part sends only what changed, so a delivery's stock survives", async () => {
  const store = await createPartsStore();

  await updatePart(store, PART, { ...PART, unit_price_minor: 1600 });

  expect((await listOutboxEntries(store))[0].payload).toEqual({ unit_price_minor: 1600 });
});

test("adding a part again raises the user's own line", async () => {
  const store = await createPartsStore([PART_LINE]);

  await addPartLine(store, { interventionId: INTERVENTION.id, part: PART });

  expect(await listQuantities(store)).toEqual([3]);
});

test.each([
  ["a colleague's", { created_by: "colleague" }],
  ["an ordered", { order_id: "order" }],
])("raising %s line adds a line of its own", async (_, fields) => {
  const line = { ...PART_LINE, ...fields };
  const store = await createPartsStore([line]);

  await stepPartLine(store, line, 3);

  expect(await listQuantities(store)).toEqual([1, 2]);
});

test("a quantity of 0 removes the line", async () => {
  const store = await createPartsStore([PART_LINE]);

  await stepPartLine(store, PART_LINE, 0);

  expect(await listQuantities(store)).toEqual([]);
});

test("a line that is not billable leaves the estimate", async () => {
  const store = await createPartsStore([PART_LINE]);

  await updatePartLine(store, PART_LINE, { is_billable: false });

  expect((await getBilling(store, INTERVENTION.id)).total_minor).toBe(0);
});

test("an order takes only the lines that are in no order", async () => {
  const store = await createPartsStore([PART_LINE, { ...PART_LINE, id: "b", order_id: "order" }]);

  expect(await submitOrder(store)).toMatchObject({ total_minor: 3000, status: "submitted" });
});

test("the lines of a cancelled order can be ordered again", async () => {
  const store = await createPartsStore([PART_LINE]);
  await setOrderStatus(store, await submitOrder(store), "cancelled");

  expect((await submitOrder(store)).lines).toHaveLength(1);
});

test("a delivery reduces the stock before it is sent", async () => {
  const store = await createPartsStore([PART_LINE, { ...PART_LINE, id: "b", qty: 3 }]);

  await setOrderStatus(store, await submitOrder(store), "delivered");

  expect((await store.getRow("parts", PART.id)).stock).toBe(33);
});
