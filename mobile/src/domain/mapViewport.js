import clamp from "lodash/clamp";
import max from "lodash/max";
import min from "lodash/min";

/**
 * A map's centre in Web Mercator coordinates from 0 to 1, and its zoom level as Mapbox counts it.
 * An offset is `{ x, y }` in pixels from the centre of the view.
 * @typedef {{ x: number, y: number, zoom: number }} Viewport
 */

const MAX_ZOOM = 20;
export const STREET_ZOOM = 15;
export const CLUSTER_RADIUS = 50;
export const MAX_CLUSTER_ZOOM = 17;

const TILE_SIZE = 512;
const MAX_LATITUDE = 85.051129;
const EQUATOR_METRES = 40_075_017;
const FIT_PADDING = 64;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

export function projectLocation({ lat, lng }) {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  const latitude = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latitude / RADIANS_PER_DEGREE, lng: (x - 0.5) * 360 };
}

export function getLocationOffset(viewport, location) {
  const { x, y } = projectLocation(location);
  const worldSize = getWorldSize(viewport.zoom);
  return { x: (x - viewport.x) * worldSize, y: (y - viewport.y) * worldSize };
}

/** Moves the centre by `offset`, no further than the edge of the world. */
export function panViewport({ x, y, zoom }, offset) {
  const worldSize = getWorldSize(zoom);
  return {
    x: clamp(x + offset.x / worldSize, 0, 1),
    y: clamp(y + offset.y / worldSize, 0, 1),
    zoom,
  };
}

export function zoomViewport(viewport, levelCount) {
  return { ...viewport, zoom: clamp(viewport.zoom + levelCount, 0, MAX_ZOOM) };
}

export function getOffsetLocation(viewport, offset) {
  return unprojectPoint(panViewport(viewport, offset));
}

export function getMetresPerPixel(viewport) {
  const latitude = unprojectPoint(viewport).lat * RADIANS_PER_DEGREE;
  return (EQUATOR_METRES * Math.cos(latitude)) / getWorldSize(viewport.zoom);
}

/** Returns the viewport that shows all `locations`, no closer than STREET_ZOOM. */
export function fitViewport(locations, { width, height }) {
  if (locations.length === 0) return { x: 0.5, y: 0.5, zoom: 0 };
  const points = locations.map(projectLocation);

  function fitAxis(axis, length) {
    const values = points.map((point) => point[axis]);
    const [low, high] = [min(values), max(values)];
    const availableLength = Math.max(length - 2 * FIT_PADDING, FIT_PADDING);
    return {
      center: (low + high) / 2,
      zoom: Math.log2(availableLength / TILE_SIZE / (high - low)),
    };
  }

  const horizontal = fitAxis("x", width);
  const vertical = fitAxis("y", height);
  const zoom = clamp(Math.min(horizontal.zoom, vertical.zoom), 0, STREET_ZOOM);
  return { x: horizontal.center, y: vertical.center, zoom };
}
