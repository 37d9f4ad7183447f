import { menuRoutes } from "./menuRoutes";

/** Every screen of a signed-in member, by route name. */
export const routes = {
  ...menuRoutes,
};
