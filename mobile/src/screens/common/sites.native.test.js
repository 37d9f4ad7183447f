import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { renderScreen } from "../../../../dev/testing/renderScreen";
import { listOutboxEntries } from "../../../../dev/testing/testStore";
import { EquipmentDetailScreen } from "./EquipmentDetailScreen";
import { EquipmentFormScreen } from "./EquipmentFormScreen";
import { SiteDetailScreen } from "./SiteDetailScreen";
import { SitesScreen } from "./SitesScreen";

const UNIT = {
  id: "unit",
  site_id: "hotel",
  system_id: "extinguishers",
  type: "Powder 6 kg",
  qr_code: "EQ-0042",
  sort_index: 1,
  interval_days: 180,
  next_due: "2027-01-20",
};
const ROWS = {
  sites: [{ id: "hotel", name: "Harbour Hotel" }],
  systems: [{ id: "extinguishers", site_id: "hotel", name: "Extinguishers" }],
  equipment: [UNIT],
};

test("an admin without sites is asked to add the first one", async () => {
  await renderScreen(SitesScreen, { user: { role: "admin" } });

  expect(await screen.findByText("No sites yet — add your first site")).toBeOnTheScreen();
});

test("a safety manager gets no control that changes a site", async () => {
  await renderScreen(SiteDetailScreen, {
    user: { role: "safety_manager" },
    rows: ROWS,
    params: { siteId: "hotel" },
  });

  await screen.findByText("Powder 6 kg");
  expect(screen.queryByRole("button", { name: /^(Edit|Add|Start)/ })).toBeNull();
});

test("a unit with an open defect says so beside its due date", async () => {
  await renderScreen(EquipmentDetailScreen, {
    rows: {
      ...ROWS,
      defects: [{ id: "defect", equipment_id: "unit", severity: "major", raised_at: "2027-01-04" }],
    },
    params: { equipmentId: "unit" },
  });

  expect(await screen.findByText("Open defect · next due")).toBeOnTheScreen();
});

test("the due date follows the organisation's midnight without a restart", async () => {
  let systemTime = Date.parse("2027-01-11T22:59:00Z");
  await renderScreen(EquipmentDetailScreen, {
    rows: ROWS,
    params: { equipmentId: "unit" },
    getSystemTime: () => systemTime,
  });
  await screen.findByText(/in 9 days/);

  systemTime = Date.parse("2027-01-11T23:01:00Z");
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

  expect(await screen.findByText(/in 8 days/)).toBeOnTheScreen();
});

test("a duplicate code is shown at its field and nothing is saved", async () => {
  const { store } = await renderScreen(EquipmentFormScreen, {
    rows: ROWS,
    params: { systemId: "extinguishers", code: "eq-0042", codeField: "barcode" },
  });
  fireEvent.changeText(await screen.findByLabelText("Type"), "Foam 9 l");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText(/belongs to Powder 6 kg at Harbour Hotel/)).toBeOnTheScreen();
  expect(await listOutboxEntries(store)).toEqual([]);
});
