import isEmpty from "lodash/isEmpty";

import { pickChangedValues, trimValues } from "../domain/rowChanges";
import { listEquipmentDeadlines } from "../queries/equipmentDeadlines";
import { updateInspection } from "./inspections";

/** `values` holds `label`, `interval_months`, `last_done` and `next_due`. */
export function createEquipmentDeadline(store, { equipmentId, values }) {
  const deadline = { id: store.createId(), equipment_id: equipmentId, ...trimValues(values) };
  return store.enqueueInsert("equipment_deadlines", deadline);
}

export async function updateEquipmentDeadline(store, { deadline, values }) {
  const changes = pickChangedValues(deadline, trimValues(values));
  if (!isEmpty(changes)) await store.enqueueUpdate("equipment_deadlines", deadline.id, changes);
}

export function deleteEquipmentDeadline(store, deadlineId) {
  return store.enqueueDelete("equipment_deadlines", deadlineId);
}

/** Also drops the ids of deleted deadlines, which the server would reject. */
export async function setDeadlineFulfilled(store, { inspectionId, deadlineId, isFulfilled }) {
  const inspection = await store.getRow("inspections", inspectionId);
  const deadlines = await listEquipmentDeadlines(store, inspection.equipment_id);
  const fulfilledIds = deadlines
    .map(({ id }) => id)
    .filter((id) =>
      id === deadlineId ? isFulfilled : inspection.fulfilled_deadline_ids.includes(id),
    );
  await updateInspection(store, inspectionId, { fulfilled_deadline_ids: fulfilledIds });
}
