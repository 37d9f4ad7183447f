import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { FailureNotice } from "../components/common/FailureNotice";
import { useSession } from "../context/sessionStore";
import { useSessionController } from "../context/StoreContext";
import { useDirection } from "../hooks/useDirection";
import { CreateOrganisationScreen } from "../screens/auth/CreateOrganisationScreen";
import { OnboardingScreen } from "../screens/auth/OnboardingScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { useTheme } from "../styles";
import { routes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

function buildNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.brand, background: colors.background },
  };
}

function StartupError() {
  const { t } = useTranslation();
  const sessionController = useSessionController();
  return (
    <FailureNotice
      title={t("states.startupTitle")}
      message={t("states.startupMessage")}
      action={{
        label: t("common.retry"),
        icon: "refresh",
        onPress: () => sessionController.restoreSession(),
      }}
    />
  );
}

/** Offers the screens that the session's status allows. The splash screen stays while it loads. */
export function RootNavigator() {
  const status = useSession((session) => session.status);
  const theme = useTheme();
  const { direction } = useDirection();
  const isMotionReduced = useReducedMotion();
  if (status === "loading") return null;
  if (status === "failed") return <StartupError />;

  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "none" : "default",
          // From iOS 26, a drag anywhere would go back, also on a map.
          fullScreenGestureEnabled: false,
        }}
      >
        {status === "signedIn" && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(routes).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        )}
        {status === "onboarding" && (
          <Stack.Group>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
          </Stack.Group>
        )}
        {/* Also offered while signed in, to renew an expired token. A new status closes it. */}
        <Stack.Screen name="SignIn" navigationKey={status} component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
