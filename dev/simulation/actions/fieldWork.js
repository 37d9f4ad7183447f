// Interventions, from starting a stop to signing.
import * as answerActions from "../../../mobile/src/actions/answers";
import { attachFile, removeAttachment } from "../../../mobile/src/actions/attachments";
import * as inspectionActions from "../../../mobile/src/actions/inspections";
import * as interventionActions from "../../../mobile/src/actions/interventions";
import { saveNotes } from "../../../mobile/src/actions/notes";
import { signReport } from "../../../mobile/src/actions/reports";
import { skipStop } from "../../../mobile/src/actions/rounds";
import * as timeActions from "../../../mobile/src/actions/timeEntries";
import { buildReportDraft } from "../../../mobile/src/documents/report/reportDraft";
import { isUnitToDo } from "../../../mobile/src/domain/inspections";
import { canDoFieldWork, isAdmin, isOfficeRole } from "../../../mobile/src/domain/roles";
import { listUnits } from "../../../mobile/src/queries/inspections";
import { getVisitForSigning } from "../../../mobile/src/queries/signing";
import { fetchIntervention } from "../../../mobile/src/services/interventions";

const HAS_CHECKLIST = "checklist_version_id IN (SELECT id FROM checklist_versions)";
const SIGNATURE_STROKE = [
  { x: 50, y: 150 },
  { x: 200, y: 60 },
  { x: 400, y: 150 },
];

async function pickUnstartedStop({ store, user, listRows, pickRow, pickCandidate }) {
  const rounds = (await listRows("rounds")).filter(
    (round) => isOfficeRole(user.role) || round.technician_ids.includes(user.id),
  );
  const round = pickCandidate(rounds);
  const stop = await pickRow("round_stops", "round_id = ? AND intervention_id IS NULL", [round.id]);
  return { stop, round: await store.getRow("rounds", round.id) };
}

async function startStop(context) {
  await interventionActions.startStop(context.store, await pickUnstartedStop(context));
}

async function skipUnstartedStop(context) {
  const { stop } = await pickUnstartedStop(context);
  await skipStop(context.store, { stopId: stop.id, reason: "Closed today" });
}

async function startUnplannedVisit({ store, pickRow }) {
  const { id, site_id: siteId } = await pickRow("equipment", "retired_on IS NULL");
  await interventionActions.createIntervention(store, { siteId, equipmentIds: [id] });
}

async function openIntervention({ store, pickRow, transformChanges }) {
  const { id } = await pickRow("interventions", "seq > 0");
  await store.applyChanges(transformChanges((await fetchIntervention(store.api, id)).changes));
}

async function scanEquipment({ store, pickRow, pickEditableIntervention }) {
  const { id: interventionId, site_id: siteId } = await pickEditableIntervention();
  const { id: equipmentId } = await pickRow("equipment", "site_id = ?", [siteId]);
  await inspectionActions.openInspection(store, { interventionId, equipmentId, isScanned: true });
}

async function removeUnit({ store, pickEditableDetail }) {
  const hasNoAnswers = "id NOT IN (SELECT inspection_id FROM checklist_answers)";
  const { id } = await pickEditableDetail("inspections", hasNoAnswers);
  await inspectionActions.removeInspection(store, id);
}

async function answerItem({ store, random, pickEditableDetail }) {
  const { id: inspectionId } = await pickEditableDetail("inspections", HAS_CHECKLIST);
  const answer = random.pickItem([
    { itemKey: "seal", value: random.drawBoolean(0.7) },
    { itemKey: "pressure", value: random.drawInteger(9, 17) },
  ]);
  await answerActions.recordValue(store, { inspectionId, ...answer });
}

async function annotateAnswer({ store, random, pickEditableDetail }) {
  const { id: inspectionId } = await pickEditableDetail("inspections", HAS_CHECKLIST);
  const note = random.createText("Note");
  await answerActions.recordNote(store, { inspectionId, itemKey: "seal", note });
}

async function addAnswerPhoto({ store, pickEditableDetail, createPhotoSource }) {
  const { id: inspectionId } = await pickEditableDetail("inspections", HAS_CHECKLIST);
  const source = createPhotoSource();
  await answerActions.addPhoto(store, { inspectionId, itemKey: "photo", source });
}

async function addFile({ store, pickEditableIntervention, createPhotoSource }) {
  const { id } = await pickEditableIntervention();
  await attachFile(store, id, createPhotoSource());
}

async function deleteFile({ store, pickEditableDetail }) {
  const { id } = await pickEditableDetail("attachments", "owner_table = 'interventions'");
  await removeAttachment(store, id);
}

async function editNotes({ store, random, pickEditableIntervention }) {
  const { id: interventionId, notes: baseText } = await pickEditableIntervention();
  await saveNotes(store, { interventionId, baseText, text: baseText + random.createText("\n") });
}

async function trackTime({ store, random, pickEditableIntervention }) {
  const { id } = await pickEditableIntervention();
  await random.pickItem([timeActions.startClock, timeActions.stopClock])(store, id);
}

async function addManualTime({ store, random, pickEditableIntervention }) {
  const { id: interventionId } = await pickEditableIntervention();
  await timeActions.addTime(store, { interventionId, minutes: random.drawInteger(5, 90) });
}

async function removeOwnTime({ store, user, pickEditableDetail }) {
  const { id } = await pickEditableDetail("time_entries", `user_id = '${user.id}'`);
  await timeActions.removeTime(store, id);
}

async function completeUnits(store, interventionId) {
  for (const { id } of (await listUnits(store, interventionId)).filter(isUnitToDo)) {
    const { checklist_version_id: versionId } = await store.getRow("inspections", id);
    if (await store.getRow("checklist_versions", versionId)) {
      await answerActions.answerAllFine(store, id);
    }
  }
  for (const { id } of (await listUnits(store, interventionId)).filter(isUnitToDo)) {
    const values = { outcome: "not_accessible", note: "Room locked" };
    await inspectionActions.updateInspection(store, id, values);
  }
}

async function requestSignature({ store, pickEditableIntervention }) {
  const { id: interventionId } = await pickEditableIntervention();
  await completeUnits(store, interventionId);
  const status = "awaiting_signature";
  await interventionActions.setInterventionStatus(store, { interventionId, status });
}

export async function signVisit({ store, random, print, pickEditableIntervention, pickCandidate }) {
  const { id } = await pickEditableIntervention();
  const visits = [await getVisitForSigning(store, id)];
  pickCandidate(visits.filter(Boolean));
  await completeUnits(store, id);
  const options = { reportId: store.createId(), now: store.clock.getTimestamp(), language: "en" };
  await signReport(store, {
    draft: buildReportDraft(await getVisitForSigning(store, id), options),
    imageUriById: new Map(),
    signerName: random.createText("Signer"),
    strokes: [SIGNATURE_STROKE],
    recipients: random.drawBoolean(0.1) ? ["facilities@example.com"] : [],
    print,
  });
}

async function cancelVisit({ store, pickEditableIntervention }) {
  await interventionActions.cancelIntervention(store, await pickEditableIntervention());
}

export const FIELD_WORK_ACTIONS = [
  ...[
    { run: startStop, weight: 14 },
    { run: skipUnstartedStop, weight: 1 },
    { run: startUnplannedVisit, weight: 1 },
    { run: scanEquipment, weight: 3 },
    { run: removeUnit, weight: 1 },
    { run: answerItem, weight: 12 },
    { run: annotateAnswer, weight: 3 },
    { run: addAnswerPhoto, weight: 4 },
    { run: addFile, weight: 2 },
    { run: deleteFile, weight: 2 },
    { run: editNotes, weight: 7 },
    { run: trackTime, weight: 5 },
    { run: addManualTime, weight: 7 },
    { run: removeOwnTime, weight: 2 },
    { run: requestSignature, weight: 1 },
    { run: signVisit, weight: 8 },
  ].map((action) => ({ ...action, isAllowed: canDoFieldWork })),
  { run: cancelVisit, weight: 2, isAllowed: isAdmin },
  { run: openIntervention, weight: 2, isAllowed: () => true },
];
