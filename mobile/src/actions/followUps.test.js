import {
  buildAnswer,
  buildEquipment,
  buildInterventionRows,
  INSPECTION_ID,
  INTERVENTION_ID,
} from "../../../dev/testing/interventionRows";
import { settleEntries } from "../../../dev/testing/settleEntries";
import { createTestStore, listOutboxEntries, seedRows } from "../../../dev/testing/testStore";
import { deriveInspectionId } from "../domain/derivedIds";
import { listAnswers, listUnits } from "../queries/inspections";
import { listTimeEntries } from "../queries/timeEntries";
import { addPhoto, answerAllFine, recordValue } from "./answers";
import { moveToFollowUp } from "./followUps";
import { openInspection } from "./inspections";
import { saveNotes } from "./notes";
import { addTime } from "./timeEntries";

const SIGNED_CONTENT = {
  notes: "",
  inspections: [{ id: INSPECTION_ID, answers: [buildAnswer("seal", true)] }],
};

let store;

beforeEach(async () => {
  store = await createTestStore({ rows: buildInterventionRows() });
});

/** A colleague signs, the server refuses every pending entry, and the user moves them all. */
async function refuseAndMove() {
  await seedRows(store, {
    reports: [{ id: "report", intervention_id: INTERVENTION_ID, is_additional: false }],
    report_contents: [{ id: "report", content: SIGNED_CONTENT }],
  });
  await settleEntries(store, { status: "rejected", error: { code: "intervention_closed" } });
  const movedEntryIds = (await listOutboxEntries(store)).map(({ id }) => id);
  return moveToFollowUp(store, { siteId: "hotel", followUpOfId: INTERVENTION_ID, movedEntryIds });
}

const listMovedAnswers = (followUpId) =>
  listAnswers(store, deriveInspectionId(followUpId, "powder"));

async function listRefusedEntries() {
  return (await listOutboxEntries(store)).filter(({ status }) => status === "rejected");
}

test("an answer that differs from the signed one moves with its unit", async () => {
  await recordValue(store, { inspectionId: INSPECTION_ID, itemKey: "seal", value: false });

  const followUpId = await refuseAndMove();

  expect(await listUnits(store, followUpId)).toMatchObject([{ outcome: "failed" }]);
  expect(await listRefusedEntries()).toEqual([]);
});

test("an answer that the report holds is left out", async () => {
  await recordValue(store, { inspectionId: INSPECTION_ID, itemKey: "seal", value: true });

  const followUpId = await refuseAndMove();

  expect(await listUnits(store, followUpId)).toEqual([]);
  expect(await listRefusedEntries()).toEqual([]);
});

test("a unit that was added offline moves with its answers", async () => {
  await seedRows(store, { equipment: [buildEquipment("spare")] });
  const inspectionId = await openInspection(store, {
    interventionId: INTERVENTION_ID,
    equipmentId: "spare",
  });
  await answerAllFine(store, inspectionId);

  const followUpId = await refuseAndMove();

  expect(await listUnits(store, followUpId)).toMatchObject([
    { equipment: { id: "spare" }, outcome: "passed" },
  ]);
});

test("a photo moves without the photos that the closed intervention accepted", async () => {
  await seedRows(store, { checklist_answers: [buildAnswer("label", ["accepted-photo"])] });
  const source = { text: "pixels", kind: "photo", fileName: "a.jpg", mimeType: "image/jpeg" };
  await addPhoto(store, { inspectionId: INSPECTION_ID, itemKey: "label", source });

  const followUpId = await refuseAndMove();

  const [{ value: photoIds }] = await listMovedAnswers(followUpId);
  expect(photoIds).toHaveLength(1);
  expect(await store.getRows("attachments", photoIds)).toMatchObject([
    { intervention_id: followUpId },
  ]);
});

test("time moves", async () => {
  await addTime(store, { interventionId: INTERVENTION_ID, minutes: 30 });

  const followUpId = await refuseAndMove();

  expect(await listTimeEntries(store, followUpId)).toHaveLength(1);
});

test("notes move as an edit of the follow-up's empty notes", async () => {
  await saveNotes(store, { interventionId: INTERVENTION_ID, text: "Gate 4", baseText: "Gate" });

  const followUpId = await refuseAndMove();

  expect((await listOutboxEntries(store)).at(-1)).toMatchObject({
    rowId: followUpId,
    payload: { notes: "Gate 4", base_text: "" },
  });
});

test("a change to a row of the closed intervention stays in the sync log", async () => {
  await store.enqueueUpdate("part_lines", "signed-line", { qty: 3 });

  await refuseAndMove();

  expect(await listRefusedEntries()).toMatchObject([{ table: "part_lines" }]);
});
