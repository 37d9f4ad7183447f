import { InspectionScreen } from "../../screens/technician/InspectionScreen";
import { InterventionScreen } from "../../screens/technician/InterventionScreen";
import { NewInterventionScreen } from "../../screens/technician/NewInterventionScreen";

export const interventionRoutes = {
  Intervention: InterventionScreen,
  Inspection: InspectionScreen,
  NewIntervention: NewInterventionScreen,
};
