import { Camera, CircleLayer, MapView, ShapeSource, StyleURL, SymbolLayer } from "@rnmapbox/maps";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import {
  buildPinFeature,
  buildPointFeature,
  CLUSTER_LABEL_PREFIX,
  CLUSTER_TONES,
  getFeatureLocation,
  toCoordinates,
} from "../components/map/pinFeatures";
import {
  CLUSTER_RADIUS,
  fitViewport,
  MAX_CLUSTER_ZOOM,
  STREET_ZOOM,
  unprojectPoint,
} from "../domain/mapViewport";
import { useTheme } from "../styles";

const MOVE_DURATION_MS = 400;
const IS_CLUSTER = ["has", "point_count"];
const CLUSTER_OPTIONS = {
  cluster: true,
  clusterRadius: CLUSTER_RADIUS,
  clusterMaxZoomLevel: MAX_CLUSTER_ZOOM,
  maxZoomLevel: MAX_CLUSTER_ZOOM + 1,
  clusterProperties: {
    urgency: [
      ["max", ["accumulated"], ["get", "urgency"]],
      ["get", "urgency"],
    ],
  },
};

function buildLayerStyles({ colors, tones, typography }) {
  const matchColor = (property, entries) => [
    "match",
    ["get", property],
    ...entries.flat(),
    colors.brand,
  ];
  const clusterColor = matchColor(
    "urgency",
    CLUSTER_TONES.map((tone, urgency) => [urgency, tones[tone].solid]),
  );
  const pinColor = matchColor(
    "tone",
    Object.entries(tones).map(([tone, { solid }]) => [tone, solid]),
  );
  const outline = { circleStrokeWidth: 3, circleStrokeColor: colors.onBrand };
  const textSize = typography.chip.fontSize;
  return {
    selection: { circleRadius: 27, circleColor: pinColor, circleOpacity: 0.25 },
    pin: {
      ...outline,
      circleRadius: ["case", IS_CLUSTER, 20, 14],
      circleColor: ["case", IS_CLUSTER, clusterColor, pinColor],
    },
    label: {
      textField: [
        "case",
        IS_CLUSTER,
        ["concat", CLUSTER_LABEL_PREFIX, ["get", "point_count_abbreviated"]],
        ["to-string", ["get", "label"]],
      ],
      textSize,
      textColor: colors.onBrand,
      textAllowOverlap: true,
    },
    title: {
      textField: ["get", "title"],
      textSize,
      textAnchor: "top",
      textOffset: [0, 1.6],
      textColor: colors.textPrimary,
      textHaloColor: colors.surface,
      textHaloWidth: 1.5,
    },
    user: { ...outline, circleRadius: 7, circleColor: colors.annotation },
  };
}

function buildInitialCamera({ pins, center }, { width, height }) {
  // The map has no size yet; it takes at least half of the window's height.
  const viewport = fitViewport(center ? [center] : pins, { width, height: height / 2 });
  return { centerCoordinate: toCoordinates(unprojectPoint(viewport)), zoomLevel: viewport.zoom };
}

/** Takes PlainMap's props. Mount it only after Mapbox has its access token. */
export function MapboxMap(props) {
  const { pins, selectedPinId, userLocation, center, onPinPress, onMapPress, onStyleLoad } = props;
  const theme = useTheme();
  const windowSize = useWindowDimensions();
  const cameraRef = useRef(null);
  const sourceRef = useRef(null);
  const [initialCamera] = useState(() => buildInitialCamera(props, windowSize));
  const layerStyles = useMemo(() => buildLayerStyles(theme), [theme]);
  const shape = useMemo(
    () => ({ type: "FeatureCollection", features: pins.map(buildPinFeature) }),
    [pins],
  );

  function moveCamera(location, zoomLevel) {
    cameraRef.current?.setCamera({
      centerCoordinate: toCoordinates(location),
      zoomLevel,
      animationDuration: MOVE_DURATION_MS,
    });
  }

  useEffect(() => {
    if (center) moveCamera(center, STREET_ZOOM);
  }, [center]);

  async function pressFeature({ features: [feature] }) {
    if (feature.properties.cluster) {
      const zoomLevel = await sourceRef.current.getClusterExpansionZoom(feature);
      moveCamera(getFeatureLocation(feature), zoomLevel);
    } else {
      onPinPress?.(feature.properties.id);
    }
  }

  return (
    <MapView
      testID="mapbox-map"
      style={StyleSheet.absoluteFill}
      styleURL={theme.isDark ? StyleURL.Dark : StyleURL.Street}
      // Android's SurfaceView ignores the rounded corners of its parent.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingStyle={onStyleLoad}
      onPress={(feature) => onMapPress?.(getFeatureLocation(feature))}
    >
      <Camera ref={cameraRef} defaultSettings={initialCamera} />
      <ShapeSource
        ref={sourceRef}
        id="pins"
        shape={shape}
        onPress={pressFeature}
        {...CLUSTER_OPTIONS}
      >
        <CircleLayer
          id="selection"
          filter={["==", ["get", "id"], selectedPinId ?? ""]}
          style={layerStyles.selection}
        />
        <CircleLayer id="pin" style={layerStyles.pin} />
      </ShapeSource>
      {/* Text has its own source, so that the pins never wait for glyphs from the network. */}
      <ShapeSource id="pinTexts" shape={shape} {...CLUSTER_OPTIONS}>
        <SymbolLayer id="title" filter={["!", IS_CLUSTER]} style={layerStyles.title} />
        <SymbolLayer id="label" style={layerStyles.label} />
      </ShapeSource>
      {userLocation && (
        <ShapeSource id="userLocation" shape={buildPointFeature(userLocation)}>
          <CircleLayer id="user" style={layerStyles.user} />
        </ShapeSource>
      )}
    </MapView>
  );
}
