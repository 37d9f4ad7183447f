export const MAX_PHOTO_EDGE_PX = 2048;

/** Scales a size down, never up, so that its long edge is at most `maxEdgePx`. */
export function getScaledSize({ width, height }, maxEdgePx) {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
