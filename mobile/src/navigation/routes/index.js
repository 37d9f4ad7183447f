import { accountsRoutes } from "./accountsRoutes";
import { attachmentRoutes } from "./attachmentRoutes";
import { deadlinesRoutes } from "./deadlinesRoutes";
import { floorPlanRoutes } from "./floorPlanRoutes";
import { importsRoutes } from "./importsRoutes";
import { interventionRoutes } from "./interventionRoutes";
import { menuRoutes } from "./menuRoutes";
import { moneyRoutes } from "./moneyRoutes";
import { roundsRoutes } from "./roundsRoutes";
import { scanRoutes } from "./scanRoutes";
import { signingRoutes } from "./signingRoutes";
import { sitesRoutes } from "./sitesRoutes";
import { syncRoutes } from "./syncRoutes";

/** Every screen of a signed-in member, by route name. */
export const routes = {
  ...accountsRoutes,
  ...attachmentRoutes,
  ...deadlinesRoutes,
  ...floorPlanRoutes,
  ...importsRoutes,
  ...interventionRoutes,
  ...menuRoutes,
  ...moneyRoutes,
  ...roundsRoutes,
  ...scanRoutes,
  ...signingRoutes,
  ...sitesRoutes,
  ...syncRoutes,
};
