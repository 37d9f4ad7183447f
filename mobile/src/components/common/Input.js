import { useState } from "react";
import { TextInput, View } from "react-native";

import { useDirection } from "../../hooks/useDirection";
import { createUseStyles, useTheme } from "../../styles";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** The outlined box of every input. `tone` colours the outline. */
export function InputFrame({ icon, tone, isReadOnly, children }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        isReadOnly && styles.readOnly,
        tone && { borderColor: tones[tone].text },
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      {children}
    </View>
  );
}

/** A text input without a visible label. Other props go to TextInput. */
export function Input({
  accessibilityLabel,
  icon,
  suffix,
  trailing,
  tone,
  isLarge,
  disabled,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isRtl } = useDirection();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon={icon} tone={tone ?? (isFocused ? "brand" : undefined)} isReadOnly={disabled}>
      <TextInput
        aria-label={accessibilityLabel}
        readOnly={disabled}
        multiline={multiline}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brandText}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // Unlike Text, TextInput never swaps "left" and "right".
        style={[
          styles.input,
          { textAlign: isRtl ? "right" : "left" },
          isLarge && styles.large,
          multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(suffix) && <Text variant="caption">{suffix}</Text>}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </InputFrame>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing, typography }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.neutralFill },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  large: { fontFamily: typography.label.fontFamily, fontSize: typography.section.fontSize },
  multiline: { minHeight: 120, paddingVertical: spacing.lg, textAlignVertical: "top" },
  trailing: { marginEnd: -spacing.md },
}));
