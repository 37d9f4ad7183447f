import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A status as a colour, an icon and a word. Leave `icon` out where the row's tile shows it. */
export function StatusChip({ label, icon, trailingIcon, tone = "brand", isSolid }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const contentColor = isSolid ? { color: "onBrand" } : { tone };
  return (
    <View
      style={[styles.chip, { backgroundColor: isSolid ? tones[tone].solid : tones[tone].fill }]}
    >
      {icon && <Icon name={icon} size="small" {...contentColor} />}
      {label !== null && (
        <Text variant="chip" numberOfLines={2} style={styles.label} {...contentColor}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size="small" {...contentColor} />}
    </View>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: 30,
    gap: spacing.xs,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
