import { Text as NativeText } from "react-native";

import { useDirection } from "../../hooks/useDirection";
import { useTheme } from "../../styles";

const SECONDARY_VARIANTS = ["caption", "eyebrow"];
// Titles are large already; at 200 % a single word would not fit on a line.
const MAX_FONT_SCALES = {
  display: 1.2,
  pageTitle: 1.3,
  heroTitle: 1.4,
  title: 1.5,
  section: 1.6,
  tabLabel: 1.2,
};

/** `variant` is a key of theme.typography, `color` of theme.colors and `tone` of theme.tones. */
export function Text({ variant = "body", color, tone, align = "start", style, ...textProps }) {
  const { colors, tones, typography } = useTheme();
  const { textAlignStart, textAlignEnd } = useDirection();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? "textSecondary" : "textPrimary";
  const appearance = {
    color: tone ? tones[tone].text : colors[color ?? defaultColor],
    textAlign: { start: textAlignStart, center: "center", end: textAlignEnd }[align],
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], appearance, style]}
      {...textProps}
    />
  );
}
