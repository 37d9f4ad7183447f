import { getDistance } from "geolib";
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";
import partition from "lodash/partition";
import sum from "lodash/sum";
import sumBy from "lodash/sumBy";
import without from "lodash/without";

/** @param {{ lat?: number | null, lng?: number | null } | null | undefined} location */
export function hasCoordinates(location) {
  return Number.isFinite(location?.lat) && Number.isFinite(location?.lng);
}

/** Returns the straight-line distance, or null when either location has no coordinates. */
export function getDistanceMetres(origin, destination) {
  if (!hasCoordinates(origin) || !hasCoordinates(destination)) return null;
  return getDistance(
    { latitude: origin.lat, longitude: origin.lng },
    { latitude: destination.lat, longitude: destination.lng },
  );
}

export function canGetDirections(destination) {
  return hasCoordinates(destination) || Boolean(destination?.address);
}

/**
 * Builds the link that opens the phone's maps app. On Android a `geo:` URI lets the user choose it.
 *
 * @param {{ lat?: number | null, lng?: number | null, address?: string | null }} destination
 * @param {string} operatingSystem React Native's `Platform.OS`.
 */
export function buildDirectionsUrl(destination, operatingSystem) {
  const query = hasCoordinates(destination)
    ? `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`
    : encodeURIComponent(destination.address);
  return operatingSystem === "android"
    ? `geo:0,0?q=${query}`
    : `https://maps.apple.com/?daddr=${query}`;
}

/**
 * Orders items into a short path: from the outermost one, always on to the nearest.
 * Items without coordinates follow in their given order.
 */
export function orderByDistance(items, getLocation) {
  const [locatedItems, unlocatedItems] = partition(items, (item) =>
    hasCoordinates(getLocation(item)),
  );
  const measure = (first, second) => getDistanceMetres(getLocation(first), getLocation(second));
  const path = [];
  let remainingItems = locatedItems;
  let nextItem = maxBy(locatedItems, (item) =>
    sumBy(locatedItems, (other) => measure(item, other)),
  );
  while (nextItem) {
    const currentItem = nextItem;
    path.push(currentItem);
    remainingItems = without(remainingItems, currentItem);
    nextItem = minBy(remainingItems, (item) => measure(currentItem, item));
  }
  return [...path, ...unlocatedItems];
}

/** Sums the legs between the consecutive locations that have coordinates. */
export function getPathLengthMetres(locations) {
  const points = locations.filter(hasCoordinates);
  return sum(points.slice(1).map((point, index) => getDistanceMetres(points[index], point)));
}
