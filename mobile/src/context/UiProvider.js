import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmProvider, ToastHost } from "../components/common";
import { SideInsets } from "../components/common/SideInsets";
import { useDirection } from "../hooks/useDirection";
import { i18n } from "../i18n";
import { createUseStyles, useTheme } from "../styles";
import { PlatformProvider } from "./PlatformContext";
import { ThemeProvider } from "./ThemeContext";

function RootView({ children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { direction } = useDirection();
  return (
    <View dir={direction} style={styles.root}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <SideInsets>
        <ConfirmProvider>{children}</ConfirmProvider>
      </SideInsets>
      <ToastHost />
    </View>
  );
}

/** Everything that the UI kit needs above it. */
export function UiProvider({ platform, themePreference, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <PlatformProvider platform={platform}>
              <ThemeProvider initialPreference={themePreference}>
                <RootView>{children}</RootView>
              </ThemeProvider>
            </PlatformProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  root: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
}));
