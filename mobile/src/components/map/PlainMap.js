import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Supercluster from "supercluster";

import {
  CLUSTER_RADIUS,
  fitViewport,
  getLocationOffset,
  getOffsetLocation,
  MAX_CLUSTER_ZOOM,
  panViewport,
  projectLocation,
  STREET_ZOOM,
  zoomViewport,
} from "../../domain/mapViewport";
import { createUseStyles } from "../../styles";
import { Column, IconButton } from "../common";
import { MapGrid } from "./MapGrid";
import { MapMarker, UserMarker } from "./MapMarker";
import {
  buildPinFeature,
  CLUSTER_LABEL_PREFIX,
  CLUSTER_TONES,
  getFeatureLocation,
} from "./pinFeatures";

function buildClusterIndex(pins) {
  return new Supercluster({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ urgency }) => ({ urgency }),
    reduce(cluster, { urgency }) {
      cluster.urgency = Math.max(cluster.urgency, urgency);
    },
  }).load(pins.map(buildPinFeature));
}

function listVisibleFeatures(clusterIndex, viewport, { width, height }) {
  const [x, y] = [width / 2 + CLUSTER_RADIUS, height / 2 + CLUSTER_RADIUS];
  const southWest = getOffsetLocation(viewport, { x: -x, y });
  const northEast = getOffsetLocation(viewport, { x, y: -y });
  const bounds = [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
  return clusterIndex.getClusters(bounds, Math.floor(viewport.zoom));
}

function centerViewport(location, zoom = 0) {
  return { ...projectLocation(location), zoom: Math.max(zoom, STREET_ZOOM) };
}

function MapSurface({ size, pins, selectedPinId, userLocation, center, onPinPress, onMapPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const clusterIndex = useMemo(() => buildClusterIndex(pins), [pins]);
  const [viewport, setViewport] = useState(() =>
    center ? centerViewport(center) : fitViewport(pins, size),
  );
  const [appliedCenter, setAppliedCenter] = useState(center);
  if (center !== appliedCenter) {
    setAppliedCenter(center);
    if (center) setViewport(centerViewport(center, viewport.zoom));
  }

  const changeZoom = (levelCount) => setViewport((current) => zoomViewport(current, levelCount));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setViewport((current) => panViewport(current, { x: -changeX, y: -changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) =>
      onMapPress?.(getOffsetLocation(viewport, { x: x - size.width / 2, y: y - size.height / 2 })),
    );

  function renderFeature(feature) {
    const { properties } = feature;
    const location = getFeatureLocation(feature);
    const offset = getLocationOffset(viewport, location);
    if (properties.cluster) {
      const expandCluster = () =>
        setViewport({
          ...projectLocation(location),
          zoom: clusterIndex.getClusterExpansionZoom(properties.cluster_id),
        });
      return (
        <MapMarker
          isCluster
          key={properties.cluster_id}
          offset={offset}
          name={t("map.cluster", { pinCount: properties.point_count })}
          label={`${CLUSTER_LABEL_PREFIX}${properties.point_count_abbreviated}`}
          tone={CLUSTER_TONES[properties.urgency]}
          onPress={expandCluster}
        />
      );
    }
    return (
      <MapMarker
        key={properties.id}
        offset={offset}
        name={properties.title}
        label={properties.label}
        icon={properties.icon}
        tone={properties.tone}
        isSelected={properties.id === selectedPinId}
        onPress={() => onPinPress?.(properties.id)}
      />
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={styles.surface}>
        <GestureDetector gesture={tap}>
          <View collapsable={false} testID="map-background" style={StyleSheet.absoluteFill}>
            <MapGrid viewport={viewport} size={size} />
          </View>
        </GestureDetector>
        {listVisibleFeatures(clusterIndex, viewport, size).map(renderFeature)}
        {userLocation && (
          <UserMarker offset={getLocationOffset(viewport, userLocation)} name={t("map.you")} />
        )}
        <Column gap="sm" style={styles.zoomButtons}>
          <IconButton icon="add" label={t("map.zoomIn")} onPress={() => changeZoom(1)} />
          <IconButton icon="remove" label={t("map.zoomOut")} onPress={() => changeZoom(-1)} />
        </Column>
      </View>
    </GestureDetector>
  );
}

/**
 * Clustered pins on a blank background: the map that needs no token and no network. It starts with
 * all `pins` in view, and moves to `center` whenever that is a new object.
 * @param {object} props
 * @param {import("./pinFeatures").Pin[]} props.pins
 * @param {(pinId: string) => void} [props.onPinPress]
 * @param {(location: { lat: number, lng: number }) => void} [props.onMapPress]
 */
export function PlainMap(props) {
  const styles = useStyles();
  const [size, setSize] = useState(null);

  function measureMap({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View testID="plain-map" style={styles.map} onLayout={measureMap}>
      {size && <MapSurface size={size} {...props} />}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.surface },
  // Markers start at the centre and are translated, which a right-to-left layout does not mirror.
  surface: { flex: 1, alignItems: "center", justifyContent: "center", userSelect: "none" },
  zoomButtons: { position: "absolute", end: spacing.md, bottom: spacing.md },
}));
