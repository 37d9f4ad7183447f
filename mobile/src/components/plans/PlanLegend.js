import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../styles";
import { Row, Text } from "../common";
import { buildShapePath, MARKER_APPEARANCES } from "./markerShapes";

const ICON_SIZE = 16;
const ICON_CENTRE = { x: ICON_SIZE / 2, y: ICON_SIZE / 2 };
const ICON_RADIUS = 5.5;

/** Explains the shapes. The retired one appears only if `markers` has it. */
export function PlanLegend({ markers }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const hasRetiredUnit = markers.some(({ unit }) => unit.retired_on);
  const appearances = MARKER_APPEARANCES.filter(({ key }) => key !== "retired" || hasRetiredUnit);
  return (
    <Row isWrapping gap="sm" style={styles.legend}>
      {appearances.map(({ key, tone, shape }) => (
        <Row key={key} gap="xs">
          <Svg width={ICON_SIZE} height={ICON_SIZE}>
            <Path d={buildShapePath(shape, ICON_CENTRE, ICON_RADIUS)} fill={tones[tone].solid} />
          </Svg>
          <Text variant="tabLabel" color="textSecondary">
            {t(`plans.legend.${key}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: "center" } });
