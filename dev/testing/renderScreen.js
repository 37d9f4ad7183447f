import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { notifyManager } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { Text } from "react-native";

import { useSession } from "../../mobile/src/context/sessionStore";
import { StoreScope } from "../../mobile/src/context/StoreProvider";
import { UiProvider } from "../../mobile/src/context/UiProvider";
import { i18n } from "../../mobile/src/i18n";
import { createFakePlatform } from "./fakePlatform";
import { createTestSession, createTestStore } from "./testStore";

const Stack = createNativeStackNavigator();

// react-query notifies from a timer, which React reports as an update outside act().
notifyManager.setNotifyFunction((notify) => act(notify));

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders a screen with the app's providers, on an offline store in real SQLite. Going back shows
 * the text "Previous screen".
 * @param {object} [options] also takes createTestStore's options: rows, user, organisation, now
 * @param {object} [options.params] the route's params
 * @param {object} [options.store] a store from createTestStore, to use instead of a new one
 * @param {object} [options.screens] `{RouteName: Component}` that the screen can navigate to
 * @param {object} [options.platform] replaces adapters of the fake platform
 * @param {object} [options.session] replaces fields of the session state
 * @param {object} [options.sessionController] replaces methods of the session controller
 * @returns requestedRoutes collects `{name, params}` of each navigation to a route not in screens
 */
export async function renderScreen(ScreenComponent, options = {}) {
  const { params, screens = {}, language = "en" } = options;
  const store = options.store ?? (await createTestStore(options));
  const platform = { ...createFakePlatform(store), ...options.platform };
  const sessionController = {
    api: store.api,
    startSession: jest.fn(),
    signOut: jest.fn(),
    requestSignIn: jest.fn(),
    cancelSignIn: jest.fn(),
    ...options.sessionController,
  };
  const navigationRef = createNavigationContainerRef();
  const requestedRoutes = [];
  await i18n.changeLanguage(language);
  useSession.setState({ ...(await createTestSession(store)), ...options.session });

  render(
    <UiProvider platform={platform}>
      <StoreScope sessionController={sessionController}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: "Previous" }, { name: "UnderTest", params }] }}
          onUnhandledAction={({ payload }) =>
            requestedRoutes.push({ name: payload?.name, params: payload?.params })
          }
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="UnderTest" component={ScreenComponent} />
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </StoreScope>
    </UiProvider>,
  );
  // Lets the screen's first queries settle.
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  return { store, platform, sessionController, navigationRef, requestedRoutes };
}
