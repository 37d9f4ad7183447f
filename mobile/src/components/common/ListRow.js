import { useContext } from "react";
import { View } from "react-native";

import { SelectedRecordContext } from "../../context/DetailPaneContext";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { createUseStyles } from "../../styles";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A row of a RowCard or CardList. A pressable row without `trailing` shows a chevron. The row is
 * highlighted while the record `recordId` is open in a tablet's detail pane.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  recordId,
  onPress,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? undefined : 2;
  const isSelected = useContext(SelectedRecordContext) === recordId;
  return (
    <Container
      onPress={onPress}
      aria-selected={isSelected || undefined}
      style={styles.row}
      {...containerProps}
    >
      {isSelected && <View style={styles.highlight} />}
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
        {children}
        {isLargeText && Boolean(trailing) && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      {!isLargeText && !trailing && onPress && (
        <Icon name="chevron-forward" color="textSecondary" />
      )}
    </Container>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  highlight: {
    position: "absolute",
    top: spacing.xs,
    bottom: spacing.xs,
    start: -spacing.md,
    end: -spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
  stackedTrailing: { alignItems: "flex-start", paddingTop: spacing.xs },
  trailing: { maxWidth: "50%", alignItems: "flex-end" },
}));
