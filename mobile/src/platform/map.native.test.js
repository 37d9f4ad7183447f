import "../../../dev/jest/setupNativeAdapterMocks";

import { Camera, MapView as MapboxView, ShapeSource } from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { buildPinFeature, buildPointFeature } from "../components/map/pinFeatures";
import { UiProvider } from "../context/UiProvider";
import { createMapAdapter } from "./map";

const PIN = { id: "hotel", lat: 45.46, lng: 9.19, title: "Hotel", tone: "error", icon: "business" };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 360, height: 500 } } };
const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;

async function renderMap(accessToken, props) {
  const { MapView } = createMapAdapter(accessToken);
  render(
    <UiProvider platform={{}}>
      <MapView pins={[PIN]} {...props} />
    </UiProvider>,
  );
  fireEvent(await screen.findByTestId("plain-map"), "layout", LAYOUT_EVENT);
  await act(async () => {});
}

/** Mapbox's MapView mounts its children after its first layout. */
async function renderLoadedMapbox(props) {
  await renderMap("pk.test", props);
  fireEvent(screen.getByTestId("mapbox-map"), "layout", LAYOUT_EVENT);
  await act(async () => screen.UNSAFE_getByType(MapboxView).props.onDidFinishLoadingStyle());
}

beforeEach(() => jest.clearAllMocks());

test("without a token the pins show and Mapbox is never touched", async () => {
  await renderMap(undefined);

  expect(screen.getByRole("button", { name: "Hotel" })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapboxView)).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test("Mapbox does not mount before the native side has the token", async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap("pk.test");

  expect(screen.UNSAFE_queryByType(MapboxView)).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test("telemetry is turned off", async () => {
  await renderMap("pk.test");

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test("the pins show while Mapbox has no style", async () => {
  await renderMap("pk.test");

  expect(screen.getByRole("button", { name: "Hotel" })).toBeOnTheScreen();
});

test("a loaded style replaces the plain map, centred on the pins", async () => {
  await renderLoadedMapbox();

  expect(screen.queryByTestId("plain-map")).toBeNull();
  expect(screen.UNSAFE_getByType(Camera).props.defaultSettings.centerCoordinate).toEqual([
    expect.closeTo(PIN.lng, 6),
    expect.closeTo(PIN.lat, 6),
  ]);
});

test("pressing a Mapbox pin reports its id", async () => {
  const onPinPress = jest.fn();
  await renderLoadedMapbox({ onPinPress });
  const [pinSource] = screen.UNSAFE_getAllByType(ShapeSource);

  await pinSource.props.onPress({ features: [buildPinFeature(PIN)] });

  expect(onPinPress).toHaveBeenCalledWith("hotel");
});

test("pressing the Mapbox background reports the location", async () => {
  const onMapPress = jest.fn();
  await renderLoadedMapbox({ onMapPress });

  screen.UNSAFE_getByType(MapboxView).props.onPress(buildPointFeature({ lat: 1, lng: 2 }));

  expect(onMapPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
