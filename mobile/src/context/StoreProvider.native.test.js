import NetInfo from "@react-native-community/netinfo";
import { render } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useSession } from "./sessionStore";
import { StoreProvider } from "./StoreProvider";

function renderProvider() {
  const syncEngine = {
    start: jest.fn(),
    enterBackground: jest.fn(),
    handleNetworkChange: jest.fn(),
  };
  useSession.setState({ syncEngine });
  render(<StoreProvider sessionController={{ restoreSession: jest.fn() }} />);
  return {
    syncEngine,
    emitAppState: AppState.addEventListener.mock.lastCall[1],
    emitNetworkState: NetInfo.addEventListener.mock.lastCall[0],
  };
}

test("returning from the background starts the engine again", () => {
  const { syncEngine, emitAppState } = renderProvider();

  ["inactive", "background", "active"].forEach((appState) => emitAppState(appState));

  expect(syncEngine.enterBackground).toHaveBeenCalledTimes(1);
  expect(syncEngine.start).toHaveBeenCalledTimes(2);
});

test("only a change of network interrupts the engine", () => {
  const { syncEngine, emitNetworkState } = renderProvider();

  emitNetworkState({ type: "wifi", isConnected: true, details: { strength: 90 } });
  emitNetworkState({ type: "wifi", isConnected: true, details: { strength: 40 } });
  emitNetworkState({ type: "cellular", isConnected: true });

  expect(syncEngine.handleNetworkChange).toHaveBeenCalledTimes(1);
});
