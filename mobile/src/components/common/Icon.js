import Ionicons from "@expo/vector-icons/Ionicons";

import { useDirection } from "../../hooks/useDirection";
import { useTheme } from "../../styles";
import { iconSizes } from "../../styles/tokens";

const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow)-(back|forward|undo|redo)|^(send|log-out|log-in)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Ionicon. Icons that point along the reading direction mirror in Arabic. */
export function Icon({ name, size = "medium", color = "textPrimary", tone }) {
  const { colors, tones } = useTheme();
  const { isRtl } = useDirection();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={tone ? tones[tone].text : colors[color]}
      style={isRtl && DIRECTIONAL_NAME_PATTERN.test(name) ? MIRRORED_STYLE : undefined}
    />
  );
}
