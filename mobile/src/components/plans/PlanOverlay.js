import groupBy from "lodash/groupBy";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { buildStrokePath } from "../../domain/signature";
import { getRenderWindow, getZoomedSize } from "../../domain/viewport";
import { useTheme } from "../../styles";
import { buildShapePath } from "./markerShapes";

const MARKER_RADIUS = 14;
const COMPACT_MARKER_RADIUS = 5;
const SELECTED_MARKER_RADIUS = 17;
const HALO_RADIUS = 30;
const STROKE_WIDTH = 3.5;
// Markers shrink and drop their labels where each has less room than this square.
const MIN_LABELLED_MARKER_SPACING = 48;
const MAX_LABEL_COUNT = 300;

function toPixels({ x, y }, size) {
  return { x: x * size.width, y: y * size.height };
}

function MarkerLabel({ label, centre }) {
  const { colors, typography } = useTheme();
  const { fontFamily, fontSize } = typography.chip;
  const labelSize = label.length > 2 ? fontSize * 0.85 : fontSize;
  return (
    <SvgText
      x={centre.x}
      y={centre.y + labelSize * 0.35}
      textAnchor="middle"
      fill={colors.onBrand}
      fontFamily={fontFamily}
      fontSize={labelSize}
    >
      {label}
    </SvgText>
  );
}

const StrokeLayer = memo(function StrokeLayer({ strokes, viewport }) {
  const { colors } = useTheme();
  const size = getZoomedSize(viewport);
  const paths = strokes.map(({ points }) =>
    buildStrokePath(points.map(([x, y]) => toPixels({ x, y }, size))),
  );
  if (paths.length === 0) return null;
  return (
    <Path
      d={paths.join("")}
      fill="none"
      stroke={colors.annotation}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** One path for each appearance, so the number of native views does not grow with the markers. */
const MarkerLayer = memo(function MarkerLayer({ markers, selectedId, viewport }) {
  const { colors, tones } = useTheme();
  const size = getZoomedSize(viewport);
  const { x, y, width, height } = getRenderWindow(viewport);
  const visibleMarkers = markers
    .filter((marker) => marker.equipment_id !== selectedId)
    .map((marker) => ({ ...marker, centre: toPixels(marker, size) }))
    .filter(({ centre }) => centre.x >= x && centre.x <= x + width)
    .filter(({ centre }) => centre.y >= y && centre.y <= y + height);
  const labelCapacity = (width * height) / MIN_LABELLED_MARKER_SPACING ** 2;
  const hasLabels = visibleMarkers.length <= Math.min(labelCapacity, MAX_LABEL_COUNT);
  const radius = hasLabels ? MARKER_RADIUS : COMPACT_MARKER_RADIUS;

  return (
    <G>
      {Object.entries(groupBy(visibleMarkers, "appearance.key")).map(([key, group]) => (
        <Path
          key={key}
          d={group
            .map(({ appearance, centre }) => buildShapePath(appearance.shape, centre, radius))
            .join("")}
          fill={tones[group[0].appearance.tone].solid}
          stroke={colors.paper}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      {hasLabels &&
        visibleMarkers.map(({ equipment_id, label, centre }) => (
          <MarkerLabel key={equipment_id} label={label} centre={centre} />
        ))}
    </G>
  );
});

function SelectedMarker({ marker, viewport }) {
  const { colors, tones } = useTheme();
  const centre = toPixels(marker, getZoomedSize(viewport));
  return (
    <G>
      <Circle cx={centre.x} cy={centre.y} r={HALO_RADIUS} fill={colors.brand} fillOpacity={0.25} />
      <Path
        d={buildShapePath(marker.appearance.shape, centre, SELECTED_MARKER_RADIUS)}
        fill={tones[marker.appearance.tone].solid}
        stroke={colors.paper}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <MarkerLabel label={marker.label} centre={centre} />
    </G>
  );
}

/**
 * Draws over zoomed content that centres its children. An SVG is rasterised at its own size, so
 * this one covers only the area near the frame, in screen pixels, and undoes the content's scale.
 */
export function PlanOverlay({ viewport, markers, strokes, selectedMarker, activeStroke }) {
  const { scale } = viewport.view;
  const size = getZoomedSize(viewport);
  const renderWindow = getRenderWindow(viewport);
  // The padding keeps a marker on the plan's edge whole.
  const [x, y] = [renderWindow.x - HALO_RADIUS, renderWindow.y - HALO_RADIUS];
  const [width, height] = [renderWindow.width, renderWindow.height].map(
    (length) => length + 2 * HALO_RADIUS,
  );
  const transform = [
    { scale: 1 / scale },
    { translateX: x + (width - size.width) / 2 },
    { translateY: y + (height - size.height) / 2 },
  ];
  return (
    <View style={[styles.overlay, { width, height, transform }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <StrokeLayer strokes={strokes} viewport={viewport} />
        {activeStroke && <StrokeLayer strokes={[activeStroke]} viewport={viewport} />}
        <MarkerLayer
          markers={markers}
          selectedId={selectedMarker?.equipment_id}
          viewport={viewport}
        />
        {selectedMarker && <SelectedMarker marker={selectedMarker} viewport={viewport} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: "absolute" } });
