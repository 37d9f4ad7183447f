import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getMetresPerPixel, getWorldSize } from "../../domain/mapViewport";
import { useFormat } from "../../hooks/useFormat";
import { createUseStyles, useTheme } from "../../styles";
import { Text } from "../common";

const MIN_CELL_SIZE = 48;

/** Lines that move with the map, and a scale bar one cell long. */
export function MapGrid({ viewport, size: { width, height } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDistance } = useFormat();
  const cellSize = MIN_CELL_SIZE * 2 ** (viewport.zoom % 1);

  function listLinePositions(center, length) {
    const edge = center * getWorldSize(viewport.zoom) - length / 2;
    return range(-(edge % cellSize), length, cellSize);
  }

  const lines = [
    ...listLinePositions(viewport.x, width).map((x) => `M${x.toFixed(1)} 0V${height}`),
    ...listLinePositions(viewport.y, height).map((y) => `M0 ${y.toFixed(1)}H${width}`),
  ];
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={lines.join("")} stroke={colors.divider} />
      </Svg>
      <View style={styles.scale}>
        <Text variant="caption">{formatDistance(cellSize * getMetresPerPixel(viewport))}</Text>
        <View style={[styles.scaleBar, { width: cellSize }]} />
      </View>
    </>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  scale: { position: "absolute", start: spacing.lg, bottom: spacing.lg },
  scaleBar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
