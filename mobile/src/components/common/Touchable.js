import { Pressable } from "react-native";

import { opacities } from "../../styles/tokens";

/** The base of every control: a role, and pressed and disabled states. */
export function Touchable({
  role = "button",
  accessibilityLabel,
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...pressableProps}
    />
  );
}
