import { ScrollView } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { createUseStyles } from "../../styles";
import { StatusChip } from "./StatusChip";
import { Touchable } from "./Touchable";

/** A pressable chip inside a full-size touch target. */
export function FilterChip({
  label,
  icon,
  trailingIcon,
  tone,
  isSelected,
  accessibilityLabel = label,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <StatusChip
        label={label}
        icon={icon}
        trailingIcon={trailingIcon}
        tone={tone}
        isSolid={isSelected}
      />
    </Touchable>
  );
}

/** Scrolls its chips horizontally, out to the edges of the padded page. */
export function FilterChipRow({ children }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isLargeText && styles.largeTextRow]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page, marginVertical: -spacing.sm },
  largeTextRow: { marginVertical: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
}));
