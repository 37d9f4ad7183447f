import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useIsTablet } from "../hooks/useIsTablet";
import { useCurrentUser } from "../queries/users";
import { ListDetailNavigator } from "./ListDetailNavigator";
import { DETAIL_ROUTE_NAMES, ROLE_MENUS } from "./menus";
import { routes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { role } = useCurrentUser();
  const isTablet = useIsTablet();
  return (
    <Tabs.Navigator
      key={role}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
    >
      {ROLE_MENUS[role].tabs.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={isTablet && name in DETAIL_ROUTE_NAMES ? ListDetailNavigator : routes[name]}
        />
      ))}
    </Tabs.Navigator>
  );
}
