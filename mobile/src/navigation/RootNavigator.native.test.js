import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";

import { Sheet, showToast } from "../components/common";
import { ErrorBoundary } from "../components/common/ErrorBoundary";
import { useSession } from "../context/sessionStore";
import { StoreScope } from "../context/StoreProvider";
import { UiProvider } from "../context/UiProvider";
import { DESTINATIONS, DETAIL_ROUTE_NAMES, ROLE_MENUS } from "./menus";
import { RootNavigator } from "./RootNavigator";
import { routes } from "./routes";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

const SOURCE_DIRECTORY = path.resolve("mobile/src");
const ROOT_ROUTE_NAMES = ["Tabs", "SignIn", "Onboarding", "CreateOrganisation"];
const TARGET_PATTERN =
  /(?:\.(?:navigate|push|replace|popTo)\(\s*|(?:routeName|nextRoute|screen): )"([A-Z]\w+)"/g;

/** Returns the route names that the app's source passes to navigation as string literals. */
function listLiteralTargets() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith(".test.js"))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
    .flatMap((source) => [...source.matchAll(TARGET_PATTERN)].map((match) => match[1]));
}

function TestProviders({ children }) {
  return <UiProvider platform={{}}>{children}</UiProvider>;
}

function renderInApp(element) {
  return render(element, { wrapper: TestProviders });
}

test("every tab and More entry has a label and a route", () => {
  const routeNames = Object.values(ROLE_MENUS).flatMap(({ tabs, moreSections }) => [
    ...tabs,
    ...moreSections.flatMap((section) => section.routeNames),
  ]);

  expect(routeNames.filter((name) => !(name in DESTINATIONS && name in routes))).toEqual([]);
});

test("every navigation target has a route", () => {
  const targets = [...listLiteralTargets(), ...Object.values(DETAIL_ROUTE_NAMES).flat()];

  expect(targets).toContain("Signature");
  expect(targets.filter((name) => !(name in routes || ROOT_ROUTE_NAMES.includes(name)))).toEqual(
    [],
  );
});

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
