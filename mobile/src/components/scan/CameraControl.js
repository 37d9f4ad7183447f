import { createUseStyles } from "../../styles";
import { Icon, Text, Touchable } from "../common";

/** A labelled button over the camera's picture, large enough for a gloved thumb. */
export function CameraControl({ icon, label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.control, isSelected && styles.selected]}
    >
      <Icon name={icon} size="large" color="onBrand" />
      <Text variant="chip" color="onBrand" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  control: {
    flex: 1,
    maxWidth: 120,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    borderRadius: radii.button,
    backgroundColor: colors.cameraControl,
  },
  selected: { backgroundColor: colors.brand },
}));
