import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { MAX_STROKE_COUNT, summarizeSteps } from "../domain/floorPlans";
import { getPlanDraftKey } from "../queries/floorPlans";
import { deleteFloorPlan, saveFloorPlan } from "./floorPlans";

const plan = { id: "basement", site_id: "hotel", name: "Basement", revision: 3, annotations: [] };
const unit = { id: "powder", site_id: "hotel", type: "Powder 6 kg", plan_id: null };
const placedUnit = { ...unit, plan_id: "basement", plan_x: 0.1, plan_y: 0.1 };
const placedMarker = { equipment_id: "powder", x: 0.25, y: 0.75 };

function createStore(equipment = unit) {
  return createTestStore({ rows: { floor_plans: [plan], equipment: [equipment] } });
}

function saveSteps(store, steps) {
  return saveFloorPlan(store, { planId: plan.id, baseRevision: 3, edits: summarizeSteps(steps) });
}

test("a save is one entry that carries only the edits", async () => {
  const store = await createStore();

  await saveSteps(store, [{ placedMarker }]);

  expect((await listOutboxEntries(store)).map((entry) => entry.payload)).toEqual([
    {
      plan_id: "basement",
      base_revision: 3,
      placed_markers: [placedMarker],
      removed_marker_ids: [],
      added_strokes: [],
      removed_stroke_ids: [],
    },
  ]);
});

test("a save shows its revision and markers before it is sent", async () => {
  const store = await createStore();

  await saveSteps(store, [{ placedMarker }]);

  expect(await store.getRow("floor_plans", plan.id)).toMatchObject({ revision: 4 });
  expect(await store.getRow("equipment", unit.id)).toMatchObject({ plan_x: 0.25, plan_y: 0.75 });
});

test("removing a marker leaves a unit that has since moved to another plan", async () => {
  const store = await createStore({ ...placedUnit, plan_id: "roof" });

  await saveSteps(store, [{ removedMarkerId: unit.id }]);

  expect(await store.getRow("equipment", unit.id)).toMatchObject({ plan_id: "roof" });
});

test("a save deletes the draft", async () => {
  const store = await createStore();
  await store.setDraft(getPlanDraftKey(plan.id), { steps: [{ placedMarker }] });

  await saveSteps(store, [{ placedMarker }]);

  expect(await store.getDraft(getPlanDraftKey(plan.id))).toBeNull();
});

test("a save with too many strokes is refused", async () => {
  const steps = Array.from({ length: MAX_STROKE_COUNT + 1 }, (_, index) => ({
    addedStroke: { id: `stroke-${index}`, points: [[0, 0]] },
  }));

  await expect(saveSteps(await createStore(), steps)).rejects.toMatchObject({
    code: "too_many_strokes",
  });
});

test("deleting a plan takes its equipment off it", async () => {
  const store = await createStore(placedUnit);

  await deleteFloorPlan(store, plan.id);

  expect(await store.getRow("equipment", unit.id)).toMatchObject({ plan_id: null });
});
