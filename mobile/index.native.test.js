import "../dev/jest/setupNativeAdapterMocks";

import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getItemAsync } from "expo-secure-store";
import { isTaskDefined } from "expo-task-manager";

import { TEST_ORGANISATION, TEST_USER } from "../dev/testing/testStore";
import "./index";
import { useSession } from "./src/context/sessionStore";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-constants", () => ({ expoConfig: { extra: { apiUrl: "http://127.0.0.1" } } }));
jest.mock("expo-secure-store", () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => require("../dev/node/sqlite").openNodeConnection(),
}));
// The phone is offline: the socket never connects, and each request fails.
jest.mock("socket.io-client", () => {
  const { io } = jest.requireActual("socket.io-client");
  return {
    io: (url, options) =>
      Object.assign(io(url, { ...options, autoConnect: false }), { connect() {} }),
  };
});
jest.mock("axios", () => {
  const axios = jest.requireActual("axios");
  axios.defaults.adapter = async (config) => {
    throw new axios.AxiosError("Network Error", axios.AxiosError.ERR_NETWORK, config);
  };
  return axios;
});

afterAll(() => useSession.getState().syncEngine?.stop());

test("the background task is defined before any component mounts", () => {
  expect(isTaskDefined("sync")).toBe(true);
});

test("the phone entry opens a stored session without a network", async () => {
  const session = { token: "token", user: TEST_USER, organisation: TEST_ORGANISATION };
  getItemAsync.mockResolvedValue(JSON.stringify(session));
  const [Root] = registerRootComponent.mock.calls[0];

  render(<Root />);

  expect(await screen.findByRole("tab", { name: "Today" }, { timeout: 30_000 })).toBeOnTheScreen();
  screen.unmount();
});
