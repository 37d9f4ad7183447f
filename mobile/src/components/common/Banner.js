import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const TONE_ICONS = {
  brand: "information-circle-outline",
  neutral: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  error: "alert-circle-outline",
};

/** An inline notice. `action` is `{ label, onPress }`. */
export function Banner({ title, message, tone = "brand", icon = TONE_ICONS[tone], action }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="captionStrong" tone={tone}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="chip" tone={tone} align="end">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ radii, sizes, spacing }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "40%",
    justifyContent: "center",
  },
}));
