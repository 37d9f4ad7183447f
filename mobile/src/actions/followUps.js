import union from "lodash/union";

import { redirectEntries } from "../domain/movedWork";
import { getMovedWork } from "../queries/movedWork";
import { createIntervention } from "./interventions";

/**
 * Starts a follow-up with the refused work in `movedEntryIds`, and resolves with its id. Each moved
 * entry replaces its original in one transaction, so an interruption loses nothing.
 */
export async function moveToFollowUp(store, { movedEntryIds, equipmentIds = [], ...fields }) {
  const originalId = fields.followUpOfId;
  const work = await getMovedWork(store, { originalId, entryIds: movedEntryIds });
  const followUpId = await createIntervention(store, {
    ...fields,
    equipmentIds: union(equipmentIds, work.equipmentIds),
  });

  const { inspections } = work;
  for (const action of redirectEntries(work.moved, { originalId, followUpId, inspections })) {
    await store.enqueue(action);
  }
  await store.dismissEntries(work.redundant.map(({ id }) => id));
  return followUpId;
}
