/**
 * @typedef {object} Pin
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} title its caption and accessible name
 * @property {string} tone
 * @property {string} [label] a short text inside the pin, such as a stop's number
 * @property {string} [icon] drawn instead of a label, on PlainMap only
 */

/** A cluster takes the tone of its most urgent pin: the one with the highest index here. */
export const CLUSTER_TONES = ["brand", "warning", "error"];

/** Tells the size of a cluster from the number of a stop. */
export const CLUSTER_LABEL_PREFIX = "×";

export function toCoordinates({ lat, lng }) {
  return [lng, lat];
}

export function getFeatureLocation(feature) {
  const [lng, lat] = feature.geometry.coordinates;
  return { lat, lng };
}

export function buildPointFeature(location, properties = {}) {
  return {
    type: "Feature",
    geometry: { type: "Point", coordinates: toCoordinates(location) },
    properties,
  };
}

/** @param {Pin} pin */
export function buildPinFeature(pin) {
  const urgency = Math.max(CLUSTER_TONES.indexOf(pin.tone), 0);
  return buildPointFeature(pin, { ...pin, urgency });
}
