const COORDINATE_PAIR = /^\s*(-?\d{1,2}(?:\.\d+)?)\s*[,;\s]\s*(-?\d{1,3}(?:\.\d+)?)\s*$/;

/** Parses "45.4642, 9.19", as maps apps copy it. Returns null for anything else. */
export function parseCoordinates(text) {
  const match = COORDINATE_PAIR.exec(text);
  // Without a decimal point, "45,46" is more likely one number with a decimal comma.
  if (!match || !text.includes(".")) return null;
  const [lat, lng] = [Number(match[1]), Number(match[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
