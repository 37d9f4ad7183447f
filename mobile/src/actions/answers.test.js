import {
  buildAnswer,
  buildInterventionRows,
  INSPECTION_ID,
} from "../../../dev/testing/interventionRows";
import { createTestStore, listOutboxEntries, seedRows } from "../../../dev/testing/testStore";
import { getChecklist } from "../queries/inspections";
import { addPhoto, answerAllFine, markNotApplicable, recordNote, recordValue } from "./answers";

const PHOTO_SOURCE = { text: "pixels", kind: "photo", fileName: "a.jpg", mimeType: "image/jpeg" };
const getTarget = (itemKey) => ({ inspectionId: INSPECTION_ID, itemKey });

let store;

beforeEach(async () => {
  store = await createTestStore({ rows: buildInterventionRows() });
});

async function getItemRow(itemKey) {
  const { itemRows } = await getChecklist(store, INSPECTION_ID);
  return itemRows.find(({ item }) => item.key === itemKey);
}

async function getCurrentAnswer(itemKey) {
  return (await getItemRow(itemKey)).answers.at(-1);
}

test("a note and a value saved at the same moment are both kept", async () => {
  await Promise.all([
    recordNote(store, { ...getTarget("pressure"), note: "Gauge sticks" }),
    recordValue(store, { ...getTarget("pressure"), value: 11.2 }),
  ]);

  expect(await getCurrentAnswer("pressure")).toMatchObject({ value: 11.2, note: "Gauge sticks" });
});

test("an answer outranks one that is stamped a day ahead", async () => {
  const futureAnswer = buildAnswer("seal", true, { answered_at: "2027-01-12T09:00:00.000Z" });
  await seedRows(store, { checklist_answers: [futureAnswer] });

  await recordValue(store, { ...getTarget("seal"), value: false });

  expect((await getItemRow("seal")).answers).toMatchObject([
    { value: true },
    { value: false, replaced_answer_id: futureAnswer.id },
  ]);
});

test("repeating an answer makes no entry", async () => {
  await seedRows(store, { checklist_answers: [buildAnswer("seal", true)] });

  await recordValue(store, { ...getTarget("seal"), value: true });

  expect(await listOutboxEntries(store)).toEqual([]);
});

test("a value ends not applicable", async () => {
  await markNotApplicable(store, getTarget("seal"));

  await recordValue(store, { ...getTarget("seal"), value: true });

  expect(await getCurrentAnswer("seal")).toMatchObject({ value: true, is_not_applicable: false });
});

test("All fine passes the unit with one entry", async () => {
  await answerAllFine(store, INSPECTION_ID);

  expect(await getChecklist(store, INSPECTION_ID)).toMatchObject({
    outcome: "passed",
    answeredCount: 2,
  });
  expect(await listOutboxEntries(store)).toHaveLength(1);
});

test("All fine leaves a defect as it is", async () => {
  await recordValue(store, { ...getTarget("seal"), value: false });

  await answerAllFine(store, INSPECTION_ID);

  expect((await getCurrentAnswer("seal")).value).toBe(false);
});

test("each photo joins the answer with one entry", async () => {
  await addPhoto(store, { ...getTarget("label"), source: PHOTO_SOURCE });
  await addPhoto(store, { ...getTarget("label"), source: PHOTO_SOURCE });

  const photoIds = (await listOutboxEntries(store)).map(({ payload }) => payload.photo.id);
  expect(photoIds).toHaveLength(2);
  expect((await getCurrentAnswer("label")).value).toEqual(photoIds);
});

test("the previous reading comes from the latest visit that reached the unit", async () => {
  const buildVisit = (id, outcome, signed_at) => ({
    id,
    equipment_id: "powder",
    outcome,
    signed_at,
  });
  await seedRows(store, {
    inspections: [
      buildVisit("2025", "passed", "2025-07-01T10:00:00.000Z"),
      buildVisit("2026", "passed", "2026-01-05T10:00:00.000Z"),
      buildVisit("locked", "not_accessible", "2026-07-01T10:00:00.000Z"),
    ],
    checklist_answers: [
      buildAnswer("pressure", 14.4, { id: "older", inspection_id: "2025" }),
      buildAnswer("pressure", 14.1, { id: "newer", inspection_id: "2026" }),
    ],
  });

  expect((await getItemRow("pressure")).previousValue).toBe(14.1);
});
