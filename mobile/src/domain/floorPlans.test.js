import fieldLimits from "../services/field-limits.json";
import {
  buildStroke,
  getMarkerLabel,
  MAX_MARKER_COUNT,
  MAX_PLAN_EDGE_PX,
  MAX_STROKE_COUNT,
  MAX_STROKE_POINT_COUNT,
  summarizeSteps,
} from "./floorPlans";
import { findMarkerAt, findStrokeAt } from "./planHitTest";

const marker = { equipment_id: "powder", x: 0.5, y: 0.5 };
const stroke = {
  id: "line",
  points: [
    [0, 0.2],
    [1, 0.2],
  ],
};

test("the limits equal the server's", () => {
  expect(fieldLimits).toMatchObject({
    FloorPlanRevisionCreate: {
      placed_markers: { maxItems: MAX_MARKER_COUNT },
      added_strokes: { maxItems: MAX_STROKE_COUNT },
    },
    PlanStroke: { points: { maxItems: MAX_STROKE_POINT_COUNT } },
    PlanImage: { width: { maximum: MAX_PLAN_EDGE_PX } },
  });
});

test("only a marker's last step is sent", () => {
  const steps = [{ removedMarkerId: "powder" }, { placedMarker: marker }];

  expect(summarizeSteps(steps)).toMatchObject({ placed_markers: [marker], removed_marker_ids: [] });
});

test("a stroke that is drawn and erased is not sent", () => {
  const steps = [{ addedStroke: stroke }, { removedStrokeId: "line" }];

  expect(summarizeSteps(steps)).toMatchObject({ added_strokes: [], removed_stroke_ids: [] });
});

test("a long drag is sampled to the limit and keeps its end", () => {
  const dragPoints = Array.from({ length: 1001 }, (_, index) => ({ x: index / 1000, y: 0.5 }));

  const { points } = buildStroke("line", dragPoints);

  expect(points).toHaveLength(MAX_STROKE_POINT_COUNT);
  expect(points.at(-1)).toEqual([1, 0.5]);
});

test.each([
  [{ qr_code: "EQ-0042" }, "42"],
  [{ serial: "22-88104" }, "104"],
  [{ serial: "NORTH" }, "RTH"],
  [{}, "P"],
])("the marker of %j reads %s", (fields, expected) => {
  expect(getMarkerLabel({ type: "Powder", ...fields })).toBe(expected);
});

test("a marker's touch radius is in screen pixels, so zooming separates markers", () => {
  const point = { x: 0.55, y: 0.5 };

  expect(findMarkerAt([marker], point, { width: 400, height: 400 })).toBe(marker);
  expect(findMarkerAt([marker], point, { width: 1600, height: 1600 })).toBeNull();
});

test("a stroke is found between its points", () => {
  expect(findStrokeAt([stroke], { x: 0.5, y: 0.22 }, { width: 400, height: 400 })).toBe(stroke);
});
