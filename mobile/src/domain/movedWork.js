// Moves entries that a closed intervention refused into its follow-up.

import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import { deriveInspectionId } from "./derivedIds";

// The follow-up has its own signature, payments and orders.
const MOVABLE_TABLES = [
  "attachments",
  "checklist_answers",
  "defects",
  "equipment",
  "inspections",
  "interventions",
  "part_lines",
  "time_entries",
];

function listAnswers(entry) {
  return entry.patches
    .filter(({ table }) => table === "checklist_answers")
    .map(({ values }) => values);
}

function getItemId(answer) {
  return `${answer.inspection_id}:${answer.item_key}`;
}

function isSameAnswer(first, second) {
  return ["value", "note", "is_not_applicable"].every((field) =>
    isEqual(first[field], second[field]),
  );
}

/** Lists the items whose latest refused answer differs from the signed one. */
function listUnsignedItemIds(entries, content) {
  const latestAnswers = new Map(entries.flatMap(listAnswers).map((row) => [getItemId(row), row]));
  const signedAnswers = new Map(
    content.inspections.flatMap(({ id, answers }) =>
      answers.map((answer) => [getItemId({ ...answer, inspection_id: id }), answer]),
    ),
  );
  return [...latestAnswers]
    .filter(([itemId, answer]) => !isSameAnswer(answer, signedAnswers.get(itemId) ?? {}))
    .map(([itemId]) => itemId);
}

/** `redundant`: the report holds it, or it means nothing in a follow-up. `kept`: it cannot move. */
function classifyEntry(entry, { content, signedRowIds, unsignedItemIds, insertedRowIds }) {
  const { table, op, rowId, payload } = entry;
  if (!MOVABLE_TABLES.includes(table)) return "kept";
  const answers = listAnswers(entry);
  if (answers.length > 0) {
    return answers.some((answer) => unsignedItemIds.includes(getItemId(answer)))
      ? "moved"
      : "redundant";
  }
  if (table === "interventions") {
    return "notes" in payload && payload.notes !== content.notes ? "moved" : "redundant";
  }
  if (table === "inspections") {
    const signedInspection = content.inspections.find(({ id }) => id === rowId);
    const isChange = ([field, value]) =>
      field !== "is_scanned" && !isEqual(signedInspection?.[field], value);
    if (op === "update") return Object.entries(payload).some(isChange) ? "moved" : "redundant";
    return op === "insert" && !signedInspection ? "moved" : "redundant";
  }
  if (op === "insert") return signedRowIds.includes(rowId) ? "redundant" : "moved";
  if (insertedRowIds.includes(rowId) && !signedRowIds.includes(rowId)) return "moved";
  // Signing stopped the clock, so the report holds the time up to then.
  return table === "time_entries" && !payload.is_manual && op === "update" ? "redundant" : "kept";
}

/**
 * @param {object[]} entries outbox entries in order, each with its `patches`
 * @param {?object} signedContent the closing report's content; null for a cancelled intervention
 * @returns {{ moved: object[], redundant: object[], kept: object[] }}
 */
export function classifyRefusedEntries(entries, signedContent) {
  const content = {
    inspections: [],
    part_lines: [],
    time_entries: [],
    attachments: [],
    ...signedContent,
  };
  const facts = {
    content,
    signedRowIds: [...content.part_lines, ...content.time_entries, ...content.attachments].map(
      ({ id }) => id,
    ),
    unsignedItemIds: listUnsignedItemIds(entries, content),
    insertedRowIds: entries.filter(({ op }) => op === "insert").map(({ rowId }) => rowId),
  };
  const groups = { moved: [], redundant: [], kept: [] };
  entries.forEach((entry) => groups[classifyEntry(entry, facts)].push(entry));
  return groups;
}

/** Lists the inspections that `entries` create or refer to. */
export function listInspectionIds(entries) {
  const inspectionIds = entries.flatMap(({ table, rowId, payload }) => [
    table === "inspections" && rowId,
    payload.inspection_id,
    payload.owner_table === "inspections" && payload.owner_id,
  ]);
  return uniq(inspectionIds.filter(Boolean));
}

function replaceIds(value, replacementsById) {
  if (Array.isArray(value)) return value.map((element) => replaceIds(element, replacementsById));
  if (value && typeof value === "object") {
    return mapValues(value, (fieldValue) => replaceIds(fieldValue, replacementsById));
  }
  return replacementsById.get(value) ?? value;
}

/** Photos that the closed intervention accepted belong to it, so an answer keeps only moved ones. */
function keepMovedPhotos(answer, movedAttachmentIds) {
  if (!Array.isArray(answer?.value)) return answer;
  return { ...answer, value: answer.value.filter((id) => movedAttachmentIds.includes(id)) };
}

/** An entry that was moved before holds two insert patches for each of its attachments. */
function listAttachments(patches) {
  const attachments = patches
    .filter(({ table, op }) => table === "attachments" && op === "insert")
    .map(({ values }) => values);
  return uniqBy(attachments, "id");
}

/**
 * Rewrites `entries` for the follow-up, as arguments of `store.enqueue` that dismiss the originals.
 * @param {object[]} options.inspections the original's inspections, refused ones included
 */
export function redirectEntries(entries, { originalId, followUpId, inspections }) {
  const replacementsById = new Map([
    [originalId, followUpId],
    ...inspections.map(({ id, equipment_id }) => [
      id,
      deriveInspectionId(followUpId, equipment_id),
    ]),
  ]);
  const movedAttachmentIds = entries
    .flatMap(({ patches }) => listAttachments(patches))
    .map(({ id }) => id);
  let notesBaseText = "";

  return entries.map((entry) => {
    const { table, op, rowId, payload, patches } = replaceIds(entry, replacementsById);
    const action = {
      table,
      op,
      rowId,
      payload: keepMovedPhotos(payload, movedAttachmentIds),
      patches: patches.map((patch) => ({
        ...patch,
        values: keepMovedPhotos(patch.values, movedAttachmentIds),
      })),
      attachments: listAttachments(patches),
      dismissedEntryIds: [entry.id],
    };
    if (table === "interventions") {
      action.payload = { notes: payload.notes, version: null, base_text: notesBaseText };
      notesBaseText = payload.notes;
    }
    return action;
  });
}
