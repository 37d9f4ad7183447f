import { createUseStyles, useTheme } from "../../styles";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

// Values are keys of theme.colors.
const VARIANTS = {
  tinted: { fill: "brandTint", content: "brandText" },
  primary: { fill: "brand", content: "onBrand" },
  danger: { fill: "errorFill", content: "errorText" },
  plain: { content: "textSecondary" },
  camera: { fill: "cameraControl", content: "onBrand" },
};

/** `label` is the accessible name. */
export function IconButton({
  icon,
  label,
  variant = "tinted",
  isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[isSelected ? "primary" : variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
}));
