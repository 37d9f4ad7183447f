/**
 * A signature is a list of strokes; a stroke is a list of `{ x, y }` points in the pad's
 * coordinate system, which does not depend on the size of the screen.
 */
export const SIGNATURE_SIZE = { width: 600, height: 260 };
export const SIGNATURE_STROKE_WIDTH = 4;

// Shorter ink is an accidental touch.
const MIN_INK_LENGTH = 60;

function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getSegments(stroke) {
  return stroke.slice(1).map((end, index) => ({ start: stroke[index], end }));
}

/** Returns SVG path data that curves through the midpoints of `stroke`. One point is a dot. */
export function buildStrokePath(stroke) {
  const curves = getSegments(stroke).map(({ start, end }) => {
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return `Q${formatPoint(start)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(stroke[0])}${curves.join("")}L${formatPoint(stroke.at(-1))}`;
}

export function isSignatureDrawn(strokes) {
  const inkLength = strokes
    .flatMap(getSegments)
    .reduce((sum, { start, end }) => sum + Math.hypot(end.x - start.x, end.y - start.y), 0);
  return inkLength >= MIN_INK_LENGTH;
}

/** Returns a standalone SVG image of `strokes`. */
export function buildSignatureSvg(strokes) {
  const { width, height } = SIGNATURE_SIZE;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
    `<path d="${strokes.map(buildStrokePath).join("")}" fill="none" stroke="black" ` +
    `stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>` +
    `</svg>`
  );
}
