import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { buildItem, buildItemDraft } from "../domain/checklistItems";
import { createChecklistTemplate, updateChecklistTemplate } from "./checklistTemplates";

const SEAL_ITEM = { key: "seal", label: "Seal intact", type: "bool", required: true };

async function createTemplate() {
  const store = await createTestStore();
  const id = await createChecklistTemplate(store, { name: "Extinguisher", items: [SEAL_ITEM] });
  return { store, template: await store.getRow("checklist_templates", id) };
}

test("editing the items adds a version and keeps the earlier one", async () => {
  const { store, template } = await createTemplate();
  const items = [{ ...SEAL_ITEM, label: "Pin intact" }];

  await updateChecklistTemplate(store, { template, values: { items } });

  const versions = await store.queryRows("SELECT data FROM checklist_versions ORDER BY version");
  expect(versions.map((version) => version.items)).toEqual([[SEAL_ITEM], items]);
});

test("renaming sends no items", async () => {
  const { store, template } = await createTemplate();

  await updateChecklistTemplate(store, { template, values: { name: "Foam", items: [SEAL_ITEM] } });

  expect((await listOutboxEntries(store))[1].payload).toEqual({ name: "Foam" });
});

test("a number item's limits accept zero and a decimal comma", () => {
  const draft = { ...buildItemDraft(), label: "Pressure", type: "number", min: "0", max: "16,5" };

  expect(buildItem("pressure", draft)).toMatchObject({ min: 0, max: 16.5 });
});

test("an item drops the limits of its earlier type", () => {
  const draft = buildItemDraft({ label: "Pressure", type: "number", unit: "bar", min: 12 });

  expect(buildItem("pressure", { ...draft, type: "text" })).toMatchObject({
    unit: null,
    min: null,
  });
});
