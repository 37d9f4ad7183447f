import cases from "../../../contract/floor-plan-merge.json";
import { applyPlanEdits } from "./floorPlans";

test.each(cases)("$name", ({ drawing, edits, expected }) => {
  expect(applyPlanEdits(drawing, edits)).toEqual(expected);
});
