import { MoreScreen } from "../../screens/common/MoreScreen";

export const menuRoutes = { More: MoreScreen };
