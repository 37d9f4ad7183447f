// The user's decisions about refused entries, which alone may remove an entry that was not applied.
import { moveToFollowUp } from "../../../mobile/src/actions/followUps";
import { resolveNotesConflict } from "../../../mobile/src/actions/notes";
import { dismissEntries, retryEntries } from "../../../mobile/src/actions/outboxEntries";
import { getClosedInterventionId } from "../../../mobile/src/domain/entryGroups";
import { canDoFieldWork } from "../../../mobile/src/domain/roles";
import { getNotesConflict } from "../../../mobile/src/queries/interventions";
import { listRefusedGroups } from "../../../mobile/src/queries/syncLog";

async function retryRefusedWork({ store, pickCandidate }) {
  await retryEntries(store, pickCandidate(await listRefusedGroups(store)));
}

async function discardRefusedWork({ store, pickCandidate }) {
  await dismissEntries(store, pickCandidate(await listRefusedGroups(store)));
}

async function moveRefusedWork({ store, pickCandidate }) {
  const groups = await listRefusedGroups(store);
  const group = pickCandidate(groups.filter(([entry]) => getClosedInterventionId(entry)));
  const { intervention_id: followUpOfId, site_id: siteId } = group[0].error.details;
  await moveToFollowUp(store, { siteId, followUpOfId, movedEntryIds: group.map(({ id }) => id) });
}

async function mergeNotes({ store, random, pickCandidate }) {
  const entries = (await listRefusedGroups(store)).flat();
  const { rowId } = pickCandidate(entries.filter(({ error }) => error.code === "notes_conflict"));
  await resolveNotesConflict(store, {
    interventionId: rowId,
    conflict: await getNotesConflict(store, rowId),
    choice: random.pickItem(["own", "server", "both"]),
  });
}

export const SYNC_LOG_ACTIONS = [
  { run: retryRefusedWork, weight: 4, isAllowed: () => true },
  { run: discardRefusedWork, weight: 2, isAllowed: () => true },
  { run: moveRefusedWork, weight: 8, isAllowed: canDoFieldWork },
  { run: mergeNotes, weight: 10, isAllowed: canDoFieldWork },
].map((action) => ({ ...action, isDecision: true }));
