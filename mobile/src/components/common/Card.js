import { Children, Fragment } from "react";
import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Divider } from "./Layout";
import { Touchable } from "./Touchable";

/** `tone` draws a coloured outline, for a card that needs attention. */
export function Card({ tone, onPress, style, ...viewProps }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const cardStyle = [
    styles.card,
    tone && [styles.outlined, { borderColor: tones[tone].text }],
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

/** A card of a few rows with dividers between them. Unbounded lists use CardList. */
export function RowCard({ children, style, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.rowCard, style]} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  outlined: { borderWidth: 2, padding: spacing.lg - 1 },
  rowCard: { gap: 0, paddingVertical: spacing.xxs },
}));
