import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { useSession } from "../context/sessionStore";
import { UiProvider } from "../context/UiProvider";
import { routes } from "./routes";
import { TabNavigator } from "./TabNavigator";

// Each route is replaced by a screen that shows its name and can open SiteDetail.
jest.mock("./routes", () => {
  const { ListRow, Screen } = require("../components/common");
  const { DESTINATIONS, DETAIL_ROUTE_NAMES } = require("./menus");
  const NamedScreen = ({ navigation, route }) => (
    <Screen title={route.name} hasSyncBadge={false}>
      <ListRow
        title="Open site"
        recordId="site-1"
        onPress={() => navigation.navigate("SiteDetail", { siteId: "site-1" })}
      />
    </Screen>
  );
  const routeNames = [...Object.keys(DESTINATIONS), ...Object.values(DETAIL_ROUTE_NAMES).flat()];
  return { routes: Object.fromEntries(routeNames.map((name) => [name, NamedScreen])) };
});

const Stack = createNativeStackNavigator();
const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1180;

async function renderTabs(role, width = PHONE_WIDTH) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  useSession.setState({ user: { role } });
  render(
    <UiProvider platform={{}}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="SiteDetail" component={routes.SiteDetail} />
        </Stack.Navigator>
      </NavigationContainer>
    </UiProvider>,
  );
  await screen.findByRole("tab", { name: "More" });
}

test.each([
  ["technician", "Today"],
  ["dispatcher", "Sites"],
  ["admin", "Sites"],
  ["safety_manager", "Deadlines"],
])("the role %s starts on %s", async (role, expected) => {
  await renderTabs(role);

  expect(screen.getByRole("heading", { name: expected })).toBeOnTheScreen();
});

test("pressing a tab opens its screen", async () => {
  await renderTabs("technician");

  fireEvent.press(screen.getByRole("tab", { name: "Scan" }));

  expect(await screen.findByRole("heading", { name: "Scan" })).toBeOnTheScreen();
});

test("a phone covers the list with the detail", async () => {
  await renderTabs("admin");

  fireEvent.press(screen.getByRole("button", { name: "Open site" }));

  expect(await screen.findByRole("heading", { name: "SiteDetail" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Sites" })).toBeNull();
});

test("a tablet shows the detail beside the list", async () => {
  await renderTabs("admin", TABLET_WIDTH);

  fireEvent.press(screen.getByRole("button", { name: "Open site" }));

  expect(await screen.findByRole("heading", { name: "SiteDetail" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Sites" })).toBeOnTheScreen();
});

test("a tablet's list marks the row that is open beside it", async () => {
  await renderTabs("admin", TABLET_WIDTH);

  fireEvent.press(screen.getByRole("button", { name: "Open site" }));

  expect(await screen.findByRole("button", { name: "Open site", selected: true })).toBeVisible();
});
