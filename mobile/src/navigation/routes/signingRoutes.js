import { ReportDetailScreen } from "../../screens/common/ReportDetailScreen";
import { ReportsScreen } from "../../screens/common/ReportsScreen";
import { SignatureScreen } from "../../screens/technician/SignatureScreen";

export const signingRoutes = {
  Signature: SignatureScreen,
  Reports: ReportsScreen,
  ReportDetail: ReportDetailScreen,
};
