import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";

import { Sheet, showToast } from "../components/common";
import { ErrorBoundary } from "../components/common/ErrorBoundary";
import { useSession } from "../context/sessionStore";
import { StoreScope } from "../context/StoreProvider";
import { UiProvider } from "../context/UiProvider";
import { RootNavigator } from "./RootNavigator";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

function TestProviders({ children }) {
  return <UiProvider platform={{}}>{children}</UiProvider>;
}

function renderInApp(element) {
  return render(element, { wrapper: TestProviders });
}

test("a render error offers a restart", async () => {
  function FailingScreen() {
    throw new Error("Render failed");
  }
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  renderInApp(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  fireEvent.press(await screen.findByRole("button", { name: "Restart" }));

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  consoleError.mockRestore();
});

test("a failed start offers to open the session again", async () => {
  const sessionController = { restoreSession: jest.fn() };
  useSession.setState({ status: "failed" });
  renderInApp(
    <StoreScope sessionController={sessionController}>
      <RootNavigator />
    </StoreScope>,
  );

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(sessionController.restoreSession).toHaveBeenCalledTimes(1);
});

describe("a toast", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("shows inside an open sheet", async () => {
    renderInApp(<Sheet isVisible title="Add time" />);

    await act(async () => showToast("Saved"));

    expect(within(screen.getByLabelText("Add time")).getByText("Saved")).toBeOnTheScreen();
  });

  test("outlives the sheet that it was shown in", async () => {
    renderInApp(<Sheet isVisible title="Add time" />);
    await act(async () => showToast("Saved"));

    screen.rerender(<Sheet isVisible={false} title="Add time" />);

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });
});
