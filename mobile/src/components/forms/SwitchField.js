import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { Column, Text, Touchable } from "../common";
import { Field } from "./Field";

/** The whole row is the switch, so that it can be hit with gloves on. */
export function SwitchField({ label, hint, error, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        accessibilityLabel={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Column gap="xxs" isFlexible>
          <Text variant="label">{label}</Text>
          {Boolean(hint) && <Text variant="caption">{hint}</Text>}
        </Column>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Field>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  row: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", gap: spacing.md },
  track: {
    width: 52,
    padding: 3,
    alignItems: "flex-start",
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.brand },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.onBrand },
}));
