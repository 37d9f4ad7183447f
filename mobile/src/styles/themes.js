import { opacities, radii, sizes, spacing } from "./tokens";
import { typography } from "./typography";

const sharedColors = {
  brand: "#7C3AED",
  onBrand: "#FFFFFF",
  brandDeep: "#5B21B6",
  onBrandHighlight: "rgba(255, 255, 255, 0.1)",
  onBrandShade: "rgba(31, 22, 51, 0.24)",
  onBrandDivider: "rgba(255, 255, 255, 0.3)",
  successSolid: "#15803D",
  warningSolid: "#B45309",
  errorSolid: "#B91C1C",
  neutralSolid: "#675A7E",
  annotation: "#EC4899",
  // Signatures, plans and document previews are dark on white in both themes.
  paper: "#FFFFFF",
  ink: "#1F1633",
  cameraBackground: "#1F1A2E",
  cameraControl: "rgba(76, 68, 96, 0.85)",
};

const lightColors = {
  ...sharedColors,
  brandText: "#5B21B6",
  brandTint: "#F3E8FF",
  background: "#FBFAFF",
  surface: "#FFFFFF",
  textPrimary: "#1F1633",
  textSecondary: "#675A7E",
  divider: "#EADCFB",
  inputBorder: "#8F7FB0",
  successText: "#15803D",
  successFill: "#F0FDF4",
  warningText: "#B45309",
  warningFill: "#FFF7ED",
  errorText: "#B91C1C",
  errorFill: "#FEF2F2",
  neutralFill: "#F1EEF7",
  backdrop: "rgba(31, 22, 51, 0.45)",
};

const darkColors = {
  ...sharedColors,
  brandText: "#C4B5FD",
  brandTint: "#2A1F4A",
  background: "#0F0D1A",
  surface: "#1A1726",
  textPrimary: "#E8E0F0",
  textSecondary: "#A79BC2",
  divider: "#2D2640",
  inputBorder: "#75679A",
  successText: "#4ADE80",
  successFill: "#052E16",
  warningText: "#FBBF24",
  warningFill: "#451A03",
  errorText: "#F87171",
  errorFill: "#2D0A0A",
  neutralFill: "#262136",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

export const avatarColors = ["#7C3AED", "#BE185D", "#0F766E", "#1D4ED8", "#B45309", "#A21CAF"];

function buildTheme(colors, isDark) {
  return {
    isDark,
    colors,
    // `text` is legible on `fill`, and `onBrand` on `solid`.
    tones: {
      brand: { text: colors.brandText, fill: colors.brandTint, solid: colors.brand },
      success: { text: colors.successText, fill: colors.successFill, solid: colors.successSolid },
      warning: { text: colors.warningText, fill: colors.warningFill, solid: colors.warningSolid },
      error: { text: colors.errorText, fill: colors.errorFill, solid: colors.errorSolid },
      neutral: { text: colors.textSecondary, fill: colors.neutralFill, solid: colors.neutralSolid },
    },
    shadows: {
      card: `0 6px 16px rgba(124, 58, 237, ${isDark ? 0.04 : 0.07})`,
      raised: "0 6px 16px rgba(124, 58, 237, 0.35)",
      overlay: `0 4px 24px rgba(15, 13, 26, ${isDark ? 0.6 : 0.18})`,
    },
    opacities,
    radii,
    sizes,
    spacing,
    typography,
  };
}

export const themes = { light: buildTheme(lightColors, false), dark: buildTheme(darkColors, true) };
