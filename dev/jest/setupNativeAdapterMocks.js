// Import this before mobile/src/platform: these libraries throw on import without a phone.
import "@rnmapbox/maps/setup-jest";

import { NativeModules } from "react-native";

import { nfcManagerMock } from "./nfcManagerMock";

NativeModules.NfcManager = nfcManagerMock;

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native-passkeys", () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
