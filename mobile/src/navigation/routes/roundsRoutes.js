import { RoundDetailScreen } from "../../screens/common/RoundDetailScreen";
import { PlanRoundsScreen } from "../../screens/office/PlanRoundsScreen";
import { RoundEditorScreen } from "../../screens/office/RoundEditorScreen";
import { RoundsScreen } from "../../screens/office/RoundsScreen";
import { TodayScreen } from "../../screens/technician/TodayScreen";
import { UpcomingRoundsScreen } from "../../screens/technician/UpcomingRoundsScreen";

export const roundsRoutes = {
  Today: TodayScreen,
  UpcomingRounds: UpcomingRoundsScreen,
  Rounds: RoundsScreen,
  RoundDetail: RoundDetailScreen,
  RoundEditor: RoundEditorScreen,
  PlanRounds: PlanRoundsScreen,
};
