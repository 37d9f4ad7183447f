import times from "lodash/times";
import { StyleSheet, TextInput, View } from "react-native";

import { normalizeDigits } from "../../domain/numberInput";
import { useDirection } from "../../hooks/useDirection";
import { createUseStyles } from "../../styles";
import { Text } from "../common";
import { Field } from "../forms";

export const CODE_LENGTH = 6;

/** One cell per digit under a single invisible input, so that paste and autofill work. */
export function CodeField({ label, value, onChange, error }) {
  const styles = useStyles();
  const { isRtl } = useDirection();

  function changeText(text) {
    onChange(normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH));
  }

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={[styles.cells, isRtl && styles.leftToRight]}>
          {times(CODE_LENGTH, (index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalidCell,
                index === value.length && styles.currentCell,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          keyboardType="number-pad"
          value={value}
          onChangeText={changeText}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  cells: { flexDirection: "row", gap: spacing.sm },
  // Digits read from left to right in Arabic too.
  leftToRight: { flexDirection: "row-reverse" },
  cell: {
    flex: 1,
    minHeight: sizes.control + spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalidCell: { borderColor: colors.errorText },
  currentCell: { borderWidth: 2, borderColor: colors.brandText, backgroundColor: colors.brandTint },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: "transparent" },
}));
