import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Column } from "./Layout";
import { Text } from "./Text";

/** The violet card for a screen's main fact. `isAmount` enlarges the title; `tone` recolours it. */
export function HeroCard({ eyebrow, title, subtitle, isAmount, tone = "brand", children }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: tones[tone].solid }]}>
      <View style={styles.circle} />
      <Column gap="sm">
        {Boolean(eyebrow) && (
          <Text variant="eyebrow" color="onBrand">
            {eyebrow}
          </Text>
        )}
        {Boolean(title) && (
          <Text variant={isAmount ? "display" : "heroTitle"} color="onBrand">
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="onBrand">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.hero,
    overflow: "hidden",
  },
  circle: {
    position: "absolute",
    top: -70,
    end: -60,
    width: 190,
    height: 190,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandHighlight,
  },
}));
