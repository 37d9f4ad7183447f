// Mocks for the libraries whose native half jest-expo does not cover.
import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

// The default of 1 s is too short for a screen's queries on a busy computer.
configure({ asyncUtilTimeout: 15_000 });

// Screens run on a real store, whose commits arrive at any time, so act() cannot enclose every
// update. Tests wait for the result with findBy and waitFor instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders no row until it has measured its viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

jest.mock("expo-crypto", () => require("./expoCryptoMock"));
jest.mock("expo-audio", () => require("./expoAudioMock"));
jest.mock("expo-video", () => require("./expoVideoMock"));
