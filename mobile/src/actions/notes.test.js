import {
  buildIntervention,
  buildInterventionRows,
  INTERVENTION_ID,
} from "../../../dev/testing/interventionRows";
import { settleEntries } from "../../../dev/testing/settleEntries";
import { createTestStore, listOutboxEntries, seedRows } from "../../../dev/testing/testStore";
import { getNotesConflict } from "../queries/interventions";
import { resolveNotesConflict, saveNotes } from "./notes";

let store;

beforeEach(async () => {
  store = await createTestStore({ rows: buildInterventionRows() });
});

const saveText = (text, baseText) =>
  saveNotes(store, { interventionId: INTERVENTION_ID, text, baseText });
const receiveNotes = (notes) =>
  seedRows(store, { interventions: [buildIntervention({ notes, version: 1 })] });
const getLastPayload = async () => (await listOutboxEntries(store)).at(-1).payload;

test("a save carries the version and the text that it started from", async () => {
  await saveText("Gate", "");

  expect(await getLastPayload()).toEqual({ notes: "Gate", version: 0, base_text: "" });
});

test("a save does not claim a version that arrived while typing", async () => {
  await receiveNotes("Lift out");

  await saveText("Gate", "");

  expect((await getLastPayload()).version).toBeNull();
});

test("a save does not claim a version that a pending save hides", async () => {
  await saveText("Gate", "");
  await receiveNotes("Lift out");

  await saveText("Gate 4", "Gate");

  expect((await getLastPayload()).version).toBe(0);
});

test.each([
  ["own", "Gate 4"],
  ["server", "Lift out"],
  ["both", "Lift out\n\nGate 4"],
])("keeping %s ends the conflict", async (choice, expectedNotes) => {
  await saveText("Gate", "");
  await saveText("Gate 4", "Gate");
  await receiveNotes("Lift out");
  await settleEntries(store, { status: "conflict", error: { code: "notes_conflict" } });
  const conflict = await getNotesConflict(store, INTERVENTION_ID);

  await resolveNotesConflict(store, { interventionId: INTERVENTION_ID, conflict, choice });

  expect((await store.getRow("interventions", INTERVENTION_ID)).notes).toBe(expectedNotes);
  expect(await getNotesConflict(store, INTERVENTION_ID)).toBeNull();
});
