/** Finds what a touch means. `size` is the plan's size on the screen, at the current zoom. */
import minBy from "lodash/minBy";

// Half of a touch target.
const HIT_RADIUS_PX = 24;

function findNearest(items, measureDistance) {
  const nearest = minBy(items, measureDistance);
  return nearest && measureDistance(nearest) <= HIT_RADIUS_PX ? nearest : null;
}

/** The distance from the origin to the segment between two points. */
function measureSegmentDistance(start, end) {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection = -(start.x * dx + start.y * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * dx, start.y + fraction * dy);
}

export function findMarkerAt(markers, point, size) {
  return findNearest(markers, ({ x, y }) =>
    Math.hypot((x - point.x) * size.width, (y - point.y) * size.height),
  );
}

export function findStrokeAt(strokes, point, size) {
  return findNearest(strokes, ({ points }) => {
    const offsets = points.map(([x, y]) => ({
      x: (x - point.x) * size.width,
      y: (y - point.y) * size.height,
    }));
    return Math.min(
      ...offsets.map((start, index) => measureSegmentDistance(start, offsets[index + 1] ?? start)),
    );
  });
}
