export { useTheme } from "../context/ThemeContext";
export { createUseStyles } from "./createUseStyles";
