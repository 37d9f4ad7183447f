import { ActivityIndicator } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { createUseStyles, useTheme } from "../../styles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Two buttons share a row, and a larger word would not fit in half a phone's width.
const MAX_LABEL_FONT_SCALE = 1.5;

// Values are keys of theme.colors.
const VARIANTS = {
  primary: { fill: "brand", content: "onBrand" },
  secondary: { fill: "surface", content: "brandText", border: "divider" },
  tinted: { fill: "brandTint", content: "brandText" },
  success: { fill: "successSolid", content: "onBrand" },
  warning: { fill: "warningSolid", content: "onBrand" },
  danger: { fill: "errorSolid", content: "onBrand" },
  dangerTinted: { fill: "errorFill", content: "errorText" },
  text: { content: "brandText" },
  onBrand: { fill: "onBrand", content: "brandDeep" },
  onBrandTinted: { fill: "onBrandShade", content: "onBrand" },
};

/** `isFlexible` takes a share of a Row's width. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  isFlexible,
  accessibilityLabel = label,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, content, border = fill } = VARIANTS[variant];
  const isCompact = size === "compact" || variant === "text";
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill ? { backgroundColor: colors[fill], borderColor: colors[border] } : styles.unfilled,
        border === fill && styles.borderless,
        isFlexible && styles.flexible,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} color={content} />}
      <Text
        variant={isCompact ? "label" : "rowTitle"}
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, borderRadius: radii.tile },
  unfilled: { paddingHorizontal: spacing.xs },
  borderless: { borderWidth: 0 },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
