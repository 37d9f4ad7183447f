// Floor plans, defects and further deadlines.
import * as defectActions from "../../../mobile/src/actions/defects";
import * as deadlineActions from "../../../mobile/src/actions/equipmentDeadlines";
import * as planActions from "../../../mobile/src/actions/floorPlans";
import { createIntervention } from "../../../mobile/src/actions/interventions";
import { buildMarker, buildStroke, summarizeSteps } from "../../../mobile/src/domain/floorPlans";
import { canDoFieldWork, isOfficeRole } from "../../../mobile/src/domain/roles";
import { getToday } from "../../../mobile/src/queries/today";

const IS_OPEN_DEFECT = "resolved_at IS NULL";

export async function addPlan({ store, pickRow, createPhotoSource }) {
  const { id: siteId } = await pickRow("sites", "retired_on IS NULL");
  const imageSource = { ...createPhotoSource(), width: 800, height: 600 };
  await planActions.createFloorPlan(store, { siteId, name: "Basement", imageSource });
}

async function editPlan({ store, random, pickRow }) {
  const plan = await pickRow("floor_plans");
  const equipment = await pickRow("equipment", "site_id = ?", [plan.site_id]);
  const point = { x: random.drawInteger(0, 100) / 100, y: random.drawInteger(0, 100) / 100 };
  const step = random.pickItem([
    { placedMarker: buildMarker(equipment.id, point) },
    { removedMarkerId: equipment.id },
    { addedStroke: buildStroke(store.createId(), [{ x: 0, y: 0 }, point]) },
  ]);
  const edits = summarizeSteps([step]);
  await planActions.saveFloorPlan(store, { planId: plan.id, baseRevision: plan.revision, edits });
}

async function deletePlan({ store, pickRow }) {
  await planActions.deleteFloorPlan(store, (await pickRow("floor_plans")).id);
}

async function reportDefect({ store, random, pickRow, createPhotoSource }) {
  await defectActions.raiseDefect(store, {
    equipment: await pickRow("equipment", "retired_on IS NULL"),
    severity: "major",
    description: random.createText("Hose split"),
    photoSources: random.drawBoolean(0.3) ? [createPhotoSource()] : [],
  });
}

async function startRepair({ store, pickRow }) {
  const defect = await pickRow("defects", IS_OPEN_DEFECT);
  await createIntervention(store, { siteId: defect.site_id, defectIds: [defect.id] });
}

async function markDefectRepaired({ store, pickRow, pickEditableIntervention }) {
  const { id: interventionId, site_id: siteId } = await pickEditableIntervention();
  const { id: defectId } = await pickRow("defects", `site_id = ? AND ${IS_OPEN_DEFECT}`, [siteId]);
  await defectActions.setDefectRepair(store, { defectId, interventionId });
}

async function dismissDefect({ store, pickRow }) {
  const { id: defectId } = await pickRow("defects", IS_OPEN_DEFECT);
  await defectActions.dismissDefect(store, { defectId, reason: "Raised twice" });
}

async function addDeadline({ store, pickRow }) {
  const { id: equipmentId } = await pickRow("equipment", "retired_on IS NULL");
  const nextDue = await getToday(store);
  const values = { label: "Overhaul", interval_months: 60, last_done: null, next_due: nextDue };
  await deadlineActions.createEquipmentDeadline(store, { equipmentId, values });
}

async function deleteDeadline({ store, pickRow }) {
  await deadlineActions.deleteEquipmentDeadline(store, (await pickRow("equipment_deadlines")).id);
}

async function fulfilDeadline({ store, pickRow, pickEditableDetail }) {
  const { id: inspectionId, equipment_id: equipmentId } = await pickEditableDetail("inspections");
  const { id: deadlineId } = await pickRow("equipment_deadlines", "equipment_id = ?", [
    equipmentId,
  ]);
  await deadlineActions.setDeadlineFulfilled(store, {
    inspectionId,
    deadlineId,
    isFulfilled: true,
  });
}

export const SITE_RECORD_ACTIONS = [
  { run: reportDefect, weight: 2, isAllowed: () => true },
  { run: addPlan, weight: 0.5, isAllowed: canDoFieldWork },
  { run: editPlan, weight: 4, isAllowed: canDoFieldWork },
  { run: startRepair, weight: 1, isAllowed: canDoFieldWork },
  { run: markDefectRepaired, weight: 3, isAllowed: canDoFieldWork },
  { run: fulfilDeadline, weight: 5, isAllowed: canDoFieldWork },
  { run: deletePlan, weight: 1, isAllowed: isOfficeRole },
  { run: dismissDefect, weight: 1, isAllowed: isOfficeRole },
  { run: addDeadline, weight: 2, isAllowed: isOfficeRole },
  { run: deleteDeadline, weight: 1, isAllowed: isOfficeRole },
];
