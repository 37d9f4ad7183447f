import { FloorPlanFormScreen } from "../../screens/common/FloorPlanFormScreen";
import { FloorPlanRevisionScreen } from "../../screens/common/FloorPlanRevisionScreen";
import { FloorPlanScreen } from "../../screens/common/FloorPlanScreen";

export const floorPlanRoutes = {
  FloorPlan: FloorPlanScreen,
  FloorPlanForm: FloorPlanFormScreen,
  FloorPlanRevision: FloorPlanRevisionScreen,
};
