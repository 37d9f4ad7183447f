import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A tinted square with an icon, or with a short `text` such as a stop's number. */
export function IconTile({ icon, text, tone = "brand" }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Text variant="section" tone={tone}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ radii, sizes }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
}));
