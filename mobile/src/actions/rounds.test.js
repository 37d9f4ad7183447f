import { buildRoundRows, SITES, TODAY } from "../../../dev/testing/roundRows";
import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { buildRoundDraft, buildStopDraft } from "../domain/roundDrafts";
import { getRound } from "../queries/rounds";
import { createRound, deleteRound, restoreStop, skipStop, updateRound } from "./rounds";

let store;
let baseDraft;

beforeEach(async () => {
  store = await createTestStore({ rows: buildRoundRows() });
  baseDraft = buildRoundDraft(await getRound(store, "round"));
});

function saveChanges(values) {
  return updateRound(store, { roundId: "round", baseDraft, draft: { ...baseDraft, ...values } });
}

async function listStopIds() {
  return (await getRound(store, "round")).stops.map((stop) => stop.id);
}

test("a new round and its stops are one entry and show at once", async () => {
  const stops = SITES.map((site) => buildStopDraft(`new-${site.id}`, site.id));
  const draft = { date: TODAY, name: "North", technician_ids: [], stops };

  const roundId = await createRound(store, draft);

  expect(await listOutboxEntries(store)).toMatchObject([{ op: "insert", payload: draft }]);
  expect(buildRoundDraft(await getRound(store, roundId))).toEqual(draft);
});

test("saving an unchanged round makes no entry", async () => {
  await saveChanges({});

  expect(await listOutboxEntries(store)).toEqual([]);
});

test("an added stop shows after the remaining ones", async () => {
  await saveChanges({ stops: [baseDraft.stops[1], buildStopDraft("added-stop", "hotel")] });

  expect(await listStopIds()).toEqual(["depot-stop", "added-stop"]);
});

test("a new order shows at once, added stops included", async () => {
  const [hotelStop, depotStop] = baseDraft.stops;

  await saveChanges({ stops: [depotStop, buildStopDraft("added-stop", "hotel"), hotelStop] });

  expect(await listStopIds()).toEqual(["depot-stop", "added-stop", "hotel-stop"]);
});

test("deleting a round hides its stops", async () => {
  await deleteRound(store, "round");

  expect(await store.queryValues("SELECT id FROM round_stops")).toEqual([]);
});

test("skipping every stop finishes the round before it syncs", async () => {
  await skipStop(store, { stopId: "hotel-stop", reason: "No access" });
  await skipStop(store, { stopId: "depot-stop", reason: "No access" });

  expect(await getRound(store, "round")).toMatchObject({ status: "done", finishedCount: 2 });
});

test("restoring a skipped stop makes it planned again", async () => {
  await skipStop(store, { stopId: "hotel-stop", reason: "No access" });

  await restoreStop(store, "hotel-stop");

  expect((await getRound(store, "round")).stops[0].state).toBe("planned");
});
