import { screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import { pressButton } from "../../../../dev/testing/pressButton";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { buildRoundRows, buildStop } from "../../../../dev/testing/roundRows";
import { listOutboxEntries } from "../../../../dev/testing/testStore";
import { deriveInterventionId } from "../../domain/derivedIds";
import { RoundEditorScreen } from "../office/RoundEditorScreen";
import { TodayScreen } from "../technician/TodayScreen";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 45.46, longitude: 9.19 } })),
}));

beforeEach(() => jest.clearAllMocks());

describe("Today", () => {
  const renderToday = () => renderScreen(TodayScreen, { rows: buildRoundRows() });

  test("Start opens the next stop's intervention", async () => {
    const { requestedRoutes } = await renderToday();

    await pressButton("Start");

    const params = { interventionId: deriveInterventionId("hotel-stop", 0) };
    await waitFor(() => expect(requestedRoutes).toEqual([{ name: "Intervention", params }]));
  });

  test("Directions opens the platform's maps link", async () => {
    await renderToday();

    await pressButton("Directions");

    const scheme = Platform.select({ ios: "https://maps.apple.com/", android: "geo:" });
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(scheme));
  });

  test("opening the screen does not ask for location", async () => {
    await renderToday();

    await screen.findByRole("button", { name: "Show distances" });

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("distances appear once location is granted", async () => {
    await renderToday();

    await pressButton("Show distances");

    expect(await screen.findByText("Any time · 2.2 km")).toBeOnTheScreen();
  });

  test("a stop is not skipped without a reason", async () => {
    const { store } = await renderToday();

    await pressButton(/Mill Lane Depot/);
    await pressButton("Skip this stop");
    await pressButton("Skip stop");

    expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
    expect(await listOutboxEntries(store)).toEqual([]);
  });
});

describe("the round editor", () => {
  function renderEditor(rows) {
    const options = { params: { roundId: "round" }, user: { role: "dispatcher" } };
    return renderScreen(RoundEditorScreen, { ...options, rows: buildRoundRows(rows) });
  }

  test("moving a stop up saves the new order", async () => {
    const { store } = await renderEditor();

    await pressButton("Move Mill Lane Depot up");
    await pressButton("Save round");

    await screen.findByText("Previous screen");
    const [entry] = await listOutboxEntries(store);
    expect(entry.payload).toEqual({ stop_order: ["depot-stop", "hotel-stop"] });
  });

  test("a started stop cannot be removed", async () => {
    await renderEditor({
      round_stops: [buildStop("hotel", { intervention_id: "visit" }), buildStop("depot")],
      interventions: [{ id: "visit", status: "in_progress" }],
    });

    await screen.findByText("This site has no equipment yet");

    expect(screen.getByRole("button", { name: "Remove Mill Lane Depot" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Remove Harbour Hotel" })).toBeNull();
  });
});
