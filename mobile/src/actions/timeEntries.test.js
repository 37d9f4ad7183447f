import { INTERVENTION_ID } from "../../../dev/testing/interventionRows";
import { createTestStore, seedRows, TEST_TIME } from "../../../dev/testing/testStore";
import { listTimeEntries } from "../queries/timeEntries";
import { addTime, correctTime, startClock, stopClock } from "./timeEntries";

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function seedClock(userId, startedAt) {
  const clock = {
    id: "clock",
    intervention_id: INTERVENTION_ID,
    user_id: userId,
    started_at: startedAt,
    stopped_at: null,
  };
  await seedRows(store, { time_entries: [clock] });
  return clock;
}

const listEntries = () => listTimeEntries(store, INTERVENTION_ID);

test("a double tap starts one clock", async () => {
  await Promise.all([startClock(store, INTERVENTION_ID), startClock(store, INTERVENTION_ID)]);

  expect(await listEntries()).toHaveLength(1);
});

test("stopping ends the user's clock now", async () => {
  await seedClock(store.userId, "2027-01-11T08:00:00.000Z");

  await stopClock(store, INTERVENTION_ID);

  expect(await listEntries()).toMatchObject([{ stopped_at: TEST_TIME }]);
});

test("stopping leaves a colleague's clock running", async () => {
  await seedClock("colleague", "2027-01-11T08:00:00.000Z");

  await stopClock(store, INTERVENTION_ID);

  expect(await listEntries()).toMatchObject([{ stopped_at: null }]);
});

test("typed time ends now", async () => {
  await addTime(store, { interventionId: INTERVENTION_ID, minutes: 60 });

  expect(await listEntries()).toMatchObject([
    { started_at: "2027-01-11T08:00:00.000Z", stopped_at: TEST_TIME, is_manual: true },
  ]);
});

test("a shorter correction keeps the start", async () => {
  const timeEntry = await seedClock(store.userId, "2027-01-11T08:00:00.000Z");

  await correctTime(store, { timeEntry, minutes: 20 });

  expect(await listEntries()).toMatchObject([{ stopped_at: "2027-01-11T08:20:00.000Z" }]);
});

test("a correction that would end in the future starts earlier instead", async () => {
  const timeEntry = await seedClock(store.userId, "2027-01-11T08:50:00.000Z");

  await correctTime(store, { timeEntry, minutes: 30 });

  expect(await listEntries()).toMatchObject([
    { started_at: "2027-01-11T08:30:00.000Z", stopped_at: TEST_TIME },
  ]);
});
