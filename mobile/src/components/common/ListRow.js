import { useContext } from "react";
import { View } from "react-native";

import { SelectedRecordContext } from "../../context/DetailPaneContext";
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
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        onPress && <Icon name="chevron-forward" color="textSecondary" />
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
  trailing: { maxWidth: "50%", alignItems: "flex-end" },
}));
