import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { Column } from "./Layout";
import { Text } from "./Text";

/** The violet card for a screen's main fact. `isAmount` enlarges the title. */
export function HeroCard({ eyebrow, title, subtitle, isAmount, children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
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
    backgroundColor: colors.brand,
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
