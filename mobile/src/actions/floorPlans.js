import { applyPlanEdits, assertDrawingWithinLimits, getPlanDrawing } from "../domain/floorPlans";
import { getPlanDraftKey, listPlacedEquipment } from "../queries/floorPlans";
import { buildUpdatePatch } from "../sync/patches";

function buildRemovedMarkerPatch(equipmentId) {
  return buildUpdatePatch("equipment", equipmentId, { plan_id: null, plan_x: null, plan_y: null });
}

/** `imageSource` is the argument of `store.prepareAttachment`. Resolves with the plan's id. */
export async function createFloorPlan(store, { siteId, name, imageSource }) {
  const image = await store.prepareAttachment(imageSource);
  const plan = { id: store.createId(), site_id: siteId, name, image };
  await store.enqueueInsert("floor_plans", plan, {
    localValues: {
      image_attachment_id: image.id,
      image_width: image.width,
      image_height: image.height,
      revision: 1,
      annotations: [],
      updated_by: store.userId,
      updated_at: store.clock.getTimestamp(),
    },
    attachments: [{ ...image, owner_table: "floor_plans", owner_id: plan.id }],
  });
  return plan.id;
}

export function renameFloorPlan(store, planId, name) {
  return store.enqueueUpdate("floor_plans", planId, { name });
}

export async function deleteFloorPlan(store, planId) {
  const units = await listPlacedEquipment(store, planId);
  await store.enqueueDelete("floor_plans", planId, {
    patches: units.map((unit) => buildRemovedMarkerPatch(unit.id)),
    draftKey: getPlanDraftKey(planId),
  });
}

/** Saves `edits` as the next revision. The server may give it a later number. */
export async function saveFloorPlan(store, { planId, baseRevision, edits }) {
  const plan = await store.getRow("floor_plans", planId);
  const units = await listPlacedEquipment(store, planId);
  const drawing = applyPlanEdits(getPlanDrawing(plan, units), edits);
  assertDrawingWithinLimits(drawing);

  const revision = plan.revision + 1;
  const savedAt = store.clock.getTimestamp();
  const removedUnits = units.filter((unit) => edits.removed_marker_ids.includes(unit.id));
  await store.enqueueInsert(
    "floor_plan_revisions",
    { id: store.createId(), plan_id: planId, base_revision: baseRevision, ...edits },
    {
      localValues: { ...drawing, revision, created_by: store.userId, created_at: savedAt },
      patches: [
        buildUpdatePatch("floor_plans", planId, {
          revision,
          annotations: drawing.strokes,
          updated_by: store.userId,
          updated_at: savedAt,
        }),
        ...edits.placed_markers.map(({ equipment_id, x, y }) =>
          buildUpdatePatch("equipment", equipment_id, { plan_id: planId, plan_x: x, plan_y: y }),
        ),
        ...removedUnits.map((unit) => buildRemovedMarkerPatch(unit.id)),
      ],
      draftKey: getPlanDraftKey(planId),
    },
  );
}
