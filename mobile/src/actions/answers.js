import { Mutex } from "async-mutex";
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";

import { getCurrentAnswers, getExpectedValue, listOpenYesNoItems } from "../domain/checklists";
import { listAnswers } from "../queries/inspections";
import { buildInsertPatch } from "../sync/patches";

const EMPTY_CONTENT = { value: null, note: null, is_not_applicable: false };

// An answer copies the fields of its predecessor, so two saves in flight must not read the same one.
const answerMutex = new Mutex();

function withCurrentAnswers(store, inspectionId, callback) {
  return answerMutex.runExclusive(async () => {
    const inspection = await store.getRow("inspections", inspectionId);
    return callback(inspection, getCurrentAnswers(await listAnswers(store, inspectionId)));
  });
}

function getContent(answer) {
  return { ...EMPTY_CONTENT, ...pick(answer, Object.keys(EMPTY_CONTENT)) };
}

function buildAnswer(store, { inspection, itemKey, changes, replacedAnswer }) {
  // As on the server, an answer outranks the one it replaces even if this clock is behind.
  const earliestTime = replacedAnswer ? Date.parse(replacedAnswer.answered_at) + 1 : 0;
  return {
    id: store.createId(),
    inspection_id: inspection.id,
    checklist_version_id: inspection.checklist_version_id,
    item_key: itemKey,
    ...getContent(replacedAnswer),
    ...changes,
    replaced_answer_id: replacedAnswer?.id ?? null,
    answered_at: new Date(Math.max(store.clock.now().getTime(), earliestTime)).toISOString(),
  };
}

function buildAnswerPatch(store, inspection, answer) {
  return buildInsertPatch("checklist_answers", {
    ...answer,
    intervention_id: inspection.intervention_id,
    author_id: store.userId,
  });
}

/** Appends an answer with `getChanges(currentContent)` applied, unless that changes nothing. */
function changeAnswer(store, { inspectionId, itemKey, getChanges, photo }) {
  return withCurrentAnswers(store, inspectionId, async (inspection, currentAnswers) => {
    const replacedAnswer = currentAnswers.get(itemKey);
    const changes = getChanges(getContent(replacedAnswer));
    const answer = buildAnswer(store, { inspection, itemKey, changes, replacedAnswer });
    if (isEqual(getContent(answer), getContent(replacedAnswer))) return;

    const { id: rowId, ...payload } = answer;
    const photoOwner = {
      owner_table: "inspections",
      owner_id: inspection.id,
      intervention_id: inspection.intervention_id,
    };
    await store.enqueue({
      table: "checklist_answers",
      rowId,
      op: "insert",
      payload: { ...payload, photo },
      patches: [buildAnswerPatch(store, inspection, answer)],
      attachments: photo ? [{ ...photo, ...photoOwner }] : [],
    });
  });
}

/** Sets the value and keeps the note. A null value clears the item. */
export function recordValue(store, { inspectionId, itemKey, value }) {
  const getChanges = () => ({ value, is_not_applicable: false });
  return changeAnswer(store, { inspectionId, itemKey, getChanges });
}

/** Sets the note and keeps the value. */
export function recordNote(store, { inspectionId, itemKey, note }) {
  return changeAnswer(store, { inspectionId, itemKey, getChanges: () => ({ note: note || null }) });
}

export function markNotApplicable(store, { inspectionId, itemKey }) {
  const getChanges = () => ({ value: null, is_not_applicable: true });
  return changeAnswer(store, { inspectionId, itemKey, getChanges });
}

/** @param {{ source: object }} input `source` is the argument of `store.prepareAttachment` */
export async function addPhoto(store, { inspectionId, itemKey, source }) {
  const photo = await store.prepareAttachment(source);
  const getChanges = ({ value }) => ({
    value: [...(Array.isArray(value) ? value : []), photo.id],
    is_not_applicable: false,
  });
  await changeAnswer(store, { inspectionId, itemKey, getChanges, photo });
}

/** The file stays, because the item's history refers to it. */
export function removePhoto(store, { inspectionId, itemKey, photoId }) {
  const getChanges = ({ value }) => ({ value: value?.filter((id) => id !== photoId) ?? null });
  return changeAnswer(store, { inspectionId, itemKey, getChanges });
}

/** Gives every unanswered yes/no item its expected value, in one outbox entry. */
export function answerAllFine(store, inspectionId) {
  return withCurrentAnswers(store, inspectionId, async (inspection, currentAnswers) => {
    const { items } = await store.getRow("checklist_versions", inspection.checklist_version_id);
    const answers = listOpenYesNoItems({ items, currentAnswers }).map((item) =>
      buildAnswer(store, {
        inspection,
        itemKey: item.key,
        changes: { value: getExpectedValue(item) },
        replacedAnswer: currentAnswers.get(item.key),
      }),
    );
    if (answers.length === 0) return;
    await store.enqueue({
      table: "inspections",
      rowId: inspectionId,
      op: "update",
      payload: { answers },
      patches: answers.map((answer) => buildAnswerPatch(store, inspection, answer)),
    });
  });
}
