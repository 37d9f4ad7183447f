import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { Linking } from "react-native";

import {
  buildEquipment,
  buildIntervention,
  buildInterventionRows,
  INTERVENTION_ID,
} from "../../../../dev/testing/interventionRows";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { createTestStore, listOutboxEntries, seedRows } from "../../../../dev/testing/testStore";
import { writeValue } from "../../database/keyValues";
import { MapScreen } from "./MapScreen";
import { ScannerScreen } from "./ScannerScreen";
import { ScanScreen } from "./ScanScreen";

jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  CameraView: "CameraView",
  useCameraPermissions: jest.fn(),
}));

const ROWS = buildInterventionRows({
  sites: [
    { id: "hotel", name: "Harbour Hotel", lat: 45, lng: 9 },
    { id: "depot", name: "Mill Lane Depot", lat: 46, lng: 9 },
    { id: "brewery", name: "Old Brewery" },
  ],
  equipment: [
    buildEquipment("powder", { qr_code: "EQ-1" }),
    buildEquipment("hose", { type: "Hose reel", qr_code: "EQ-2", site_id: "depot" }),
    buildEquipment("old", { type: "Halon", qr_code: "EQ-3", retired_on: "2026-01-01" }),
  ],
  defects: [{ id: "leak", equipment_id: "hose", site_id: "depot", resolved_at: null }],
  parts: [{ id: "gauge", code: "PG-23", name: "Pressure gauge", unit_price_minor: 1500 }],
});
const SCANNER_OPTIONS = { rows: ROWS, params: { interventionId: INTERVENTION_ID } };

function setCameraPermission(permission) {
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
}

// The repeat filter outlives a test, so each test scans a code that the previous one did not.
async function scanCode(data) {
  const camera = await screen.findByTestId("barcode-camera");
  await act(async () => camera.props.onBarcodeScanned({ data, type: "qr" }));
}

beforeEach(() => setCameraPermission({ status: "granted", granted: true }));

describe("Scan", () => {
  test("repeated reads of one label open its equipment once", async () => {
    const { requestedRoutes } = await renderScreen(ScanScreen, { rows: ROWS });

    await scanCode("EQ-1");
    await scanCode("EQ-1");

    await waitFor(() =>
      expect(requestedRoutes).toEqual([
        { name: "EquipmentDetail", params: { equipmentId: "powder" } },
      ]),
    );
  });

  test("the camera stops while another screen has the focus", async () => {
    const screens = { Other: () => null };
    const { navigationRef } = await renderScreen(ScanScreen, { screens });

    await act(async () => navigationRef.navigate("Other"));

    expect(screen.queryByTestId("barcode-camera", { includeHiddenElements: true })).toBeNull();
  });

  test("the NFC button is hidden on a device without a reader", async () => {
    await renderScreen(ScanScreen);

    expect(screen.getByRole("button", { name: "Torch" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "NFC tag" })).toBeNull();
  });

  test("a blocked camera leads to the system settings", async () => {
    setCameraPermission({ status: "denied", granted: false, canAskAgain: false });
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderScreen(ScanScreen);

    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalled();
  });

  test("a retired unit's code names that unit", async () => {
    await renderScreen(ScanScreen, { rows: ROWS });

    await scanCode("EQ-3");

    expect(await screen.findByText("This code was on a retired unit")).toBeOnTheScreen();
    expect(screen.getByText("Halon")).toBeOnTheScreen();
  });

  test("a safety manager is not offered link or create", async () => {
    await renderScreen(ScanScreen, { user: { role: "safety_manager" } });

    await scanCode("NEW-1");

    expect(await screen.findByText(/A technician or the office can link/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Create equipment" })).toBeNull();
  });

  test("link and create wait for the first pull", async () => {
    const store = await createTestStore();
    await store.runTransaction((transaction) =>
      writeValue(transaction, "sync_state", "last_pulled_at", null),
    );
    await renderScreen(ScanScreen, { store });

    await scanCode("NEW-2");

    expect(await screen.findByText(/still downloading/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Link to equipment" })).toBeNull();
  });

  test("linking a code that was taken meanwhile is refused, naming its owner", async () => {
    const rows = { ...ROWS, equipment: [buildEquipment("powder")] };
    const { store } = await renderScreen(ScanScreen, { rows });
    await scanCode("NEW-3");
    await pressButton("Link to equipment");
    const owner = buildEquipment("foam", { type: "Foam 9 l", qr_code: "NEW-3" });
    await act(() => seedRows(store, { equipment: [owner] }));

    fireEvent.press(await screen.findByRole("radio", { name: /Powder 6 kg/ }));

    expect(
      await screen.findByText("NEW-3 already belongs to Foam 9 l at Harbour Hotel."),
    ).toBeOnTheScreen();
  });
});

describe("Scanner", () => {
  test("a unit of another site is explained and not added", async () => {
    const { store } = await renderScreen(ScannerScreen, SCANNER_OPTIONS);

    await scanCode("EQ-2");

    expect(await screen.findByText(/This unit is at Mill Lane Depot/)).toBeOnTheScreen();
    expect(await listOutboxEntries(store)).toEqual([]);
  });

  test("a closed intervention accepts no scan", async () => {
    const rows = { ...ROWS, interventions: [buildIntervention({ status: "closed" })] };

    await renderScreen(ScannerScreen, { ...SCANNER_OPTIONS, rows });

    expect(await screen.findByText("This intervention can't be changed")).toBeOnTheScreen();
  });

  test("a part's code adds the part and goes back", async () => {
    const params = { interventionId: INTERVENTION_ID, purpose: "part" };
    const { store } = await renderScreen(ScannerScreen, { rows: ROWS, params });

    await scanCode("pg-23");

    expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
    expect(await listOutboxEntries(store)).toMatchObject([{ payload: { part_id: "gauge" } }]);
  });
});

describe("Map", () => {
  test("a pin has the tone of its site's most pressing equipment", async () => {
    await renderScreen(MapScreen, { rows: ROWS });

    const { pins } = (await screen.findByTestId("map-view")).props;

    expect(pins).toMatchObject([
      { id: "hotel", tone: "warning" },
      { id: "depot", tone: "error" },
    ]);
  });

  test("sites without a position are counted", async () => {
    await renderScreen(MapScreen, { rows: ROWS });

    expect(await screen.findByText("1 site has no position")).toBeOnTheScreen();
  });
});
