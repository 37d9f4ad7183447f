import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

function Illustration({ icon, tone }) {
  const styles = useStyles();
  const { fill, solid } = useTheme().tones[tone];
  return (
    <View style={[styles.halo, { backgroundColor: fill }]}>
      <View style={[styles.dot, styles.largeDot, { backgroundColor: solid }]} />
      <View style={[styles.dot, styles.smallDot, { backgroundColor: solid }]} />
      <View style={[styles.tile, { backgroundColor: solid }]}>
        <Icon name={icon} size="huge" color="onBrand" />
      </View>
    </View>
  );
}

/** `action` and `secondaryAction` are Button props. `isCompact` suits one section of a screen. */
export function EmptyState({
  icon,
  tone = "brand",
  title,
  message,
  action,
  secondaryAction,
  isCompact,
  children,
}) {
  const styles = useStyles();
  return (
    <Column
      gap={isCompact ? "md" : "xl"}
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      <Column gap={isCompact ? "xs" : "md"} style={styles.summary}>
        {isCompact ? (
          <Icon name={icon} size="large" tone={tone} />
        ) : (
          <Illustration icon={icon} tone={tone} />
        )}
        <Text role="heading" variant={isCompact ? "rowTitle" : "title"} align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant={isCompact ? "caption" : "body"} color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {Boolean(action || secondaryAction || children) && (
        <Column>
          {action && <Button variant={isCompact ? "tinted" : "primary"} {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          {children}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 354,
    alignSelf: "center",
    justifyContent: "center",
    paddingVertical: spacing.xxl,
  },
  compactContainer: { flexGrow: 0, paddingVertical: spacing.lg },
  summary: { alignItems: "center", paddingHorizontal: spacing.lg },
  halo: {
    width: 170,
    height: 170,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  tile: { width: 96, height: 96, alignItems: "center", justifyContent: "center", borderRadius: 34 },
  dot: { position: "absolute", borderRadius: radii.pill },
  largeDot: { top: 14, end: 16, width: 18, height: 18, opacity: 0.45 },
  smallDot: { bottom: 30, start: 8, width: 10, height: 10, opacity: 0.3 },
}));
