/** A marker's state shows as both a colour and a shape. */
const CIRCLE = { key: "ok", tone: "success", shape: "circle" };
const SQUARE = { key: "attention", tone: "warning", shape: "square" };
const DIAMOND = { key: "problem", tone: "error", shape: "diamond" };
const OCTAGON = { key: "retired", tone: "neutral", shape: "octagon" };

export const MARKER_APPEARANCES = [CIRCLE, SQUARE, DIAMOND, OCTAGON];
// An old revision records positions, not states.
export const STATELESS_APPEARANCE = { key: "stateless", tone: "brand", shape: "circle" };

/** The appearance of each result of `getEquipmentState`. */
export const APPEARANCES_BY_STATE = {
  later: CIRCLE,
  due_soon: SQUARE,
  not_reached: SQUARE,
  overdue: DIAMOND,
  defective: DIAMOND,
  retired: OCTAGON,
};

function buildPolygonPath({ x, y }, radius, cornerCount, startAngle) {
  const corners = Array.from({ length: cornerCount }, (_, index) => {
    const angle = startAngle + (2 * Math.PI * index) / cornerCount;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)]
      .map((value) => value.toFixed(1))
      .join(" ");
  });
  return `M${corners.join("L")}Z`;
}

/** Returns SVG path data. The polygons are scaled to about the area of the circle. */
export function buildShapePath(shape, centre, radius) {
  switch (shape) {
    case "square":
      return buildPolygonPath(centre, radius * 1.3, 4, Math.PI / 4);
    case "diamond":
      return buildPolygonPath(centre, radius * 1.35, 4, 0);
    case "octagon":
      return buildPolygonPath(centre, radius * 1.05, 8, Math.PI / 8);
    default: {
      const arc = `a${radius} ${radius} 0 1 0`;
      const start = `M${(centre.x - radius).toFixed(1)} ${centre.y.toFixed(1)}`;
      return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
    }
  }
}
