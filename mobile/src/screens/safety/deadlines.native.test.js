import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { pressButton } from "../../../../dev/testing/pressButton";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { createTestStore, listOutboxEntries } from "../../../../dev/testing/testStore";
import { DeadlineFormScreen } from "../office/DeadlineFormScreen";
import { DeadlinesScreen } from "./DeadlinesScreen";
import { DefectDetailScreen } from "./DefectDetailScreen";
import { RaiseDefectScreen } from "./RaiseDefectScreen";

const site = { id: "hotel", name: "Harbour Hotel" };
const unit = { id: "reel", site_id: site.id, type: "Hose reel", next_due: "2027-01-11" };
const defect = {
  id: "crack",
  equipment_id: unit.id,
  site_id: site.id,
  severity: "major",
  description: "Hose cracked",
  raised_at: "2027-01-04T10:00:00.000Z",
};
const rows = { sites: [site], equipment: [unit], defects: [defect] };

test("Deadlines without equipment has nothing to monitor", async () => {
  await renderScreen(DeadlinesScreen);

  expect(await screen.findByText("Nothing to monitor yet")).toBeOnTheScreen();
});

test("a unit becomes overdue at the organisation's midnight", async () => {
  let now = Date.parse("2027-01-11T22:59:00.000Z");
  const store = await createTestStore({ rows: { ...rows, defects: [] }, getSystemTime: () => now });
  await renderScreen(DeadlinesScreen, { store });
  await screen.findByRole("button", { name: "0 Overdue" });

  now = Date.parse("2027-01-11T23:00:00.000Z");
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener("active")));

  expect(await screen.findByRole("button", { name: "1 Overdue" })).toBeOnTheScreen();
});

test("a defect needs a description", async () => {
  await renderScreen(RaiseDefectScreen, { rows, params: { equipmentId: unit.id } });

  fireEvent.press(await screen.findByRole("button", { name: "Report defect" }));

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});

test("a safety manager is not offered a repair", async () => {
  const user = { role: "safety_manager" };
  await renderScreen(DefectDetailScreen, { rows, user, params: { defectId: defect.id } });

  await screen.findByText("Hose cracked");

  expect(screen.queryByRole("button", { name: "Start repair" })).toBeNull();
});

test("the office closes a defect with a reason", async () => {
  const user = { role: "dispatcher" };
  await renderScreen(DefectDetailScreen, { rows, user, params: { defectId: defect.id } });

  fireEvent.press(await screen.findByRole("button", { name: "Close without repair" }));
  fireEvent.changeText(screen.getByLabelText("Reason"), "Reported twice");
  await pressButton("Close defect");

  expect(await screen.findByText("Closed without repair")).toBeOnTheScreen();
});

test("a new deadline is due one interval from today", async () => {
  const store = await createTestStore({ rows, user: { role: "admin" } });
  await renderScreen(DeadlineFormScreen, { store, params: { equipmentId: unit.id } });

  fireEvent.press(await screen.findByRole("button", { name: "Pressure test" }));
  fireEvent.changeText(screen.getByLabelText("Repeats every (months)"), "60");
  await pressButton("Save");

  await waitFor(async () =>
    expect(await listOutboxEntries(store)).toMatchObject([
      { payload: { label: "Pressure test", interval_months: 60, next_due: "2032-01-11" } },
    ]),
  );
});
