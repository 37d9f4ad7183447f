import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A row of a RowCard or CardList. A pressable row without `trailing` shows a chevron. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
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

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  trailing: { maxWidth: "50%", alignItems: "flex-end" },
}));
