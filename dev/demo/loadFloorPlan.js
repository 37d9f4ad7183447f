import times from "lodash/times";

import { createFloorPlan, saveFloorPlan } from "../../mobile/src/actions/floorPlans";
import { findEquipmentByCode } from "../../mobile/src/queries/equipmentCodes";

// Fractions of the drawing of drawBasementPlan.
const POSITION_BY_CODE = {
  "EQ-0040": { x: 0.14, y: 0.27 },
  "EQ-0041": { x: 0.87, y: 0.11 },
  "EQ-0042": { x: 0.15, y: 0.52 },
  "EQ-0043": { x: 0.79, y: 0.44 },
  "EQ-0044": { x: 0.77, y: 0.67 },
  "EQ-0045": { x: 0.22, y: 0.73 },
};
const CIRCLED_POSITION = POSITION_BY_CODE["EQ-0043"];
const CIRCLE_SEGMENT_COUNT = 32;

function buildCirclePoints({ x, y }) {
  return times(CIRCLE_SEGMENT_COUNT + 1, (index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [x + 0.12 * Math.cos(angle), y + 0.06 * Math.sin(angle)];
  });
}

/** Creates the plan of the hotel's basement, with its markers and one annotation. */
export async function loadFloorPlan(store, { images }) {
  const units = await Promise.all(
    Object.keys(POSITION_BY_CODE).map((code) => findEquipmentByCode(store, code)),
  );
  const planId = await createFloorPlan(store, {
    siteId: units[0].site_id,
    name: "Basement",
    imageSource: images.basementPlan.source,
  });
  const edits = {
    placed_markers: units.map(({ id, qr_code }) => ({
      equipment_id: id,
      ...POSITION_BY_CODE[qr_code],
    })),
    removed_marker_ids: [],
    added_strokes: [{ id: store.createId(), points: buildCirclePoints(CIRCLED_POSITION) }],
    removed_stroke_ids: [],
  };
  await saveFloorPlan(store, { planId, baseRevision: 1, edits });
}
