import { SyncLogScreen } from "../../screens/common/SyncLogScreen";

export const syncRoutes = { SyncLog: SyncLogScreen };
