import { DeadlineFormScreen } from "../../screens/office/DeadlineFormScreen";
import { DefectFormScreen } from "../../screens/office/DefectFormScreen";
import { DeadlinesScreen } from "../../screens/safety/DeadlinesScreen";
import { DefectDetailScreen } from "../../screens/safety/DefectDetailScreen";
import { DefectsScreen } from "../../screens/safety/DefectsScreen";
import { RaiseDefectScreen } from "../../screens/safety/RaiseDefectScreen";
import { RegisterScreen } from "../../screens/safety/RegisterScreen";

export const deadlinesRoutes = {
  Deadlines: DeadlinesScreen,
  DeadlineForm: DeadlineFormScreen,
  Defects: DefectsScreen,
  DefectDetail: DefectDetailScreen,
  DefectForm: DefectFormScreen,
  RaiseDefect: RaiseDefectScreen,
  Register: RegisterScreen,
};
