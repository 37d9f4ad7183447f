import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderScreen } from "../../../../dev/testing/renderScreen";
import { createTestStore, listOutboxEntries } from "../../../../dev/testing/testStore";
import { SyncBadge } from "../../components/common/SyncBadge";
import { SyncLogScreen } from "./SyncLogScreen";

const ROWS = {
  sites: [{ id: "site", name: "Harbour Hotel" }],
  equipment: [{ id: "unit", site_id: "site", type: "Powder 6 kg" }],
  interventions: [{ id: "visit", site_id: "site", status: "closed" }],
  inspections: [{ id: "inspection", intervention_id: "visit", equipment_id: "unit" }],
  checklist_versions: [{ id: "v1", items: [{ key: "pressure", label: "Pressure", unit: "bar" }] }],
};
const ANSWER = {
  id: "answer",
  inspection_id: "inspection",
  checklist_version_id: "v1",
  item_key: "pressure",
  value: 14.2,
};

async function renderWithRefusedAnswer() {
  const store = await createTestStore({ rows: ROWS });
  const entryId = await store.enqueueInsert("checklist_answers", ANSWER);
  const error = { code: "intervention_closed", details: { intervention_id: "visit" } };
  await store.runTransaction((transaction) =>
    transaction.write("outbox", "UPDATE outbox SET status = 'rejected', error = ?", [
      JSON.stringify(error),
    ]),
  );
  return { entryId, ...(await renderScreen(SyncLogScreen, { store })) };
}

test("the badge counts a save at once", async () => {
  const { store } = await renderScreen(SyncBadge, { rows: ROWS });

  await act(() => store.enqueueInsert("checklist_answers", ANSWER));

  expect(await screen.findByRole("button", { name: "1 pending" })).toBeOnTheScreen();
});

test("a refused answer is shown in the user's words", async () => {
  await renderWithRefusedAnswer();

  expect(await screen.findByText("14.2 bar")).toBeOnTheScreen();
  expect(screen.getByText("Powder 6 kg · Harbour Hotel")).toBeOnTheScreen();
});

test("work refused by a closed intervention can move to a follow-up", async () => {
  const { entryId, requestedRoutes } = await renderWithRefusedAnswer();

  fireEvent.press(await screen.findByRole("button", { name: "Move to a follow-up" }));

  const params = { siteId: "site", followUpOfId: "visit", movedEntryIds: [entryId] };
  expect(requestedRoutes).toEqual([{ name: "NewIntervention", params }]);
});

test("Discard deletes the entry only after a confirmation", async () => {
  const { store } = await renderWithRefusedAnswer();

  fireEvent.press(await screen.findByRole("button", { name: "Discard" }));
  await screen.findByText("Discard this change?");
  expect(await listOutboxEntries(store)).toHaveLength(1);
  fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1));

  await waitFor(async () => expect(await listOutboxEntries(store)).toEqual([]));
});

test("a failed upload can be tried again", async () => {
  const store = await createTestStore();
  const file = await store.prepareAttachment({
    text: "x",
    fileName: "a.txt",
    mimeType: "text/plain",
  });
  await store.enqueueAttachment(file);
  await store.runTransaction((transaction) =>
    transaction.executeScript(
      "UPDATE outbox SET status = 'settled', is_applied = 1; UPDATE uploads SET status = 'failed'",
    ),
  );
  await renderScreen(SyncLogScreen, { store });

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText(/Waiting to upload/)).toBeOnTheScreen();
});

test("an expired token leads to the sign-in screen", async () => {
  const session = { isTokenExpired: true };
  const { sessionController } = await renderScreen(SyncLogScreen, { session });

  fireEvent.press(await screen.findByRole("button", { name: "Sign in again" }));

  expect(sessionController.requestSignIn).toHaveBeenCalled();
});
