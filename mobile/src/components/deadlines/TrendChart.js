import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline, Rect } from "react-native-svg";

import { getRangeViolation } from "../../domain/checklists";
import { getTrendAxis } from "../../domain/readingTrends";
import { useDirection } from "../../hooks/useDirection";
import { useTheme } from "../../styles";

const CHART_HEIGHT = 96;
const POINT_RADIUS = 5;
const HORIZONTAL_INSET = 14;

/** Draws `readings` at equal distances, in reading direction, over the range of `item`. */
export function TrendChart({ readings, item, label }) {
  const { colors, spacing } = useTheme();
  const { direction } = useDirection();
  const [width, setWidth] = useState(0);
  const { top, bottom } = getTrendAxis(readings, item);
  const hasRange = Number.isFinite(item.min) || Number.isFinite(item.max);

  const getY = (value) => (CHART_HEIGHT * (top - value)) / (top - bottom);
  function getX(index) {
    const fraction = readings.length > 1 ? index / (readings.length - 1) : 0.5;
    const x = HORIZONTAL_INSET + fraction * (width - 2 * HORIZONTAL_INSET);
    return direction === "rtl" ? width - x : x;
  }

  const rangeTop = getY(item.max ?? top);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {hasRange && (
          <Rect
            y={rangeTop}
            width={width}
            height={getY(item.min ?? bottom) - rangeTop}
            rx={spacing.sm}
            fill={colors.successText}
            fillOpacity={0.14}
          />
        )}
        <Polyline
          points={readings.map(({ value }, index) => `${getX(index)},${getY(value)}`).join(" ")}
          fill="none"
          stroke={colors.brandText}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {readings.map((reading, index) => (
          <Circle
            key={index}
            cx={getX(index)}
            cy={getY(reading.value)}
            r={POINT_RADIUS}
            fill={
              getRangeViolation(reading.item, reading.value) ? colors.errorText : colors.brandText
            }
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
