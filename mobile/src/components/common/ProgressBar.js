import clamp from "lodash/clamp";
import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";

/** `label` is the accessible name. */
export function ProgressBar({ value, total = 1, label, tone = "brand" }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = total > 0 ? Math.round(clamp(value / total, 0, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.brandTint },
  bar: { height: "100%", borderRadius: radii.pill },
}));
