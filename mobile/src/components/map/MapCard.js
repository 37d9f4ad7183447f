import { View } from "react-native";

import { usePlatform } from "../../context/PlatformContext";
import { createUseStyles } from "../../styles";
import { Row } from "../common";

/** The platform's map in a rounded frame. `children` are buttons that float at its top. */
export function MapCard({ children, ...mapProps }) {
  const styles = useStyles();
  const { MapView } = usePlatform().map;
  return (
    <View style={styles.card}>
      <MapView {...mapProps} />
      <Row style={styles.buttons}>{children}</Row>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  card: {
    flex: 1,
    minHeight: 140,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
  },
  buttons: { position: "absolute", top: spacing.md, start: spacing.md },
}));
