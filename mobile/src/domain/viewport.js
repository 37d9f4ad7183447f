/**
 * Geometry of zoomable content. `frame` is the visible size and `content` the size at scale 1.
 * `view` is `{ scale, x, y }`, where x and y offset the content's centre from the frame's.
 */
export const INITIAL_VIEW = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 12;

function clampValue(value, minimum, maximum) {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the largest size of `aspectRatio` that fits `frame`. */
export function fitSize(frame, aspectRatio) {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Keeps the content's edges outside the frame, or centres it on an axis where it is smaller. */
export function clampView({ scale, x, y }, frame, content) {
  "worklet";
  const maxX = Math.max(0, (content.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (content.height * scale - frame.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Multiplies the scale while `focus`, an offset from the frame's centre, stays in place. */
export function zoomView(view, factor, focus) {
  "worklet";
  const scale = clampValue(view.scale * factor, 1, MAX_SCALE);
  const ratio = scale / view.scale;
  return {
    scale,
    x: focus.x - (focus.x - view.x) * ratio,
    y: focus.y - (focus.y - view.y) * ratio,
  };
}

/** Returns the view that centres `point`, whose coordinates run from 0 to 1. */
export function centreView(point, scale, frame, content) {
  const x = (0.5 - point.x) * content.width * scale;
  const y = (0.5 - point.y) * content.height * scale;
  return clampView({ scale, x, y }, frame, content);
}

export function getZoomedSize({ content, view }) {
  return { width: content.width * view.scale, height: content.height * view.scale };
}

/** Converts a position in the frame to the nearest point of the content, from 0 to 1. */
export function toContentPoint(position, viewport) {
  const { frame, view } = viewport;
  const { width, height } = getZoomedSize(viewport);
  return {
    x: clampValue((position.x - frame.width / 2 - view.x) / width + 0.5, 0, 1),
    y: clampValue((position.y - frame.height / 2 - view.y) / height + 0.5, 0, 1),
  };
}

/** Returns the part of the zoomed content, in pixels, within half a frame of being visible. */
export function getRenderWindow(viewport) {
  const { frame } = viewport;
  const { width, height } = getZoomedSize(viewport);
  const start = toContentPoint({ x: -frame.width / 2, y: -frame.height / 2 }, viewport);
  const end = toContentPoint({ x: frame.width * 1.5, y: frame.height * 1.5 }, viewport);
  return {
    x: start.x * width,
    y: start.y * height,
    width: (end.x - start.x) * width,
    height: (end.y - start.y) * height,
  };
}
