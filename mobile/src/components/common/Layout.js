import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";

/** A vertical stack. `gap` is a key of theme.spacing. */
export function Column({ gap = "md", isFlexible, style, ...viewProps }) {
  const { spacing } = useTheme();
  return <View style={[{ gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}

/** A horizontal stack, centred vertically. */
export function Row({ gap = "sm", isWrapping, isSpread, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <Column
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...viewProps}
    />
  );
}

export function Divider({ isOnBrand }) {
  const styles = useStyles();
  return <View style={[styles.divider, isOnBrand && styles.dividerOnBrand]} />;
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  divider: { height: 1, backgroundColor: colors.divider },
  dividerOnBrand: { backgroundColor: colors.onBrandDivider },
}));
