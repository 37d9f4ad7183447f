import memoize from "lodash/memoize";
import { StyleSheet } from "react-native";

import { useTheme } from "../context/ThemeContext";

/** Returns a hook for a style sheet that is built once per theme. */
export function createUseStyles(buildStyles) {
  const getStyleSheet = memoize((theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
