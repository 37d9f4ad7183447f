import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Three tiles share a row.
const MAX_LABEL_FONT_SCALE = 1.4;

/** A count and its label. Tiles in a Row share its width. */
export function StatTile({ value, label, tone = "brand", isSelected, onPress }) {
  const styles = useStyles();
  const { fill, text } = useTheme().tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      accessibilityLabel={`${value} ${label}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill, borderColor: isSelected ? text : fill }]}
    >
      <Text variant="heroTitle" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="chip" tone={tone} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Container>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  tile: {
    flex: 1,
    alignSelf: "stretch",
    paddingStart: 10,
    paddingEnd: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 2,
  },
}));
