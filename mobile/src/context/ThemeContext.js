import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { Appearance, useColorScheme } from "react-native";

import { themes } from "../styles/themes";

const STORAGE_KEY = "roundbook.theme";

export const THEME_PREFERENCES = ["system", "light", "dark"];

const ThemeContext = createContext(themes.light);
const ThemePreferenceContext = createContext(null);

export async function loadThemePreference() {
  return (await AsyncStorage.getItem(STORAGE_KEY)) ?? "system";
}

export function ThemeProvider({ initialPreference = "system", children }) {
  const systemScheme = useColorScheme();
  const [themePreference, setPreferenceState] = useState(initialPreference);
  const scheme = themePreference === "system" ? systemScheme : themePreference;

  // Keyboards, date pickers and share sheets follow the native scheme, which a browser cannot set.
  useEffect(() => {
    Appearance.setColorScheme?.(themePreference === "system" ? "unspecified" : themePreference);
  }, [themePreference]);

  const preferenceValue = useMemo(
    () => ({
      themePreference,
      setThemePreference(preference) {
        setPreferenceState(preference);
        return AsyncStorage.setItem(STORAGE_KEY, preference);
      },
    }),
    [themePreference],
  );

  return (
    <ThemePreferenceContext value={preferenceValue}>
      <ThemeContext value={scheme === "dark" ? themes.dark : themes.light}>{children}</ThemeContext>
    </ThemePreferenceContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `{ themePreference, setThemePreference }`; values are in THEME_PREFERENCES. */
export function useThemePreference() {
  return useContext(ThemePreferenceContext);
}
