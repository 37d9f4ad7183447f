import { NavigationContext } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../components/common";
import { DetailPaneContext } from "../context/DetailPaneContext";
import { createUseStyles } from "../styles";
import { DESTINATIONS, DETAIL_ROUTE_NAMES } from "./menus";
import { routes } from "./routes";

const Stack = createNativeStackNavigator();

/** Remounts a detail screen when the list selects another record, so that no state carries over. */
function renderKeyedScreen({ route, children }) {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

/**
 * Shows a list tab beside a stack of its detail screens. The list gets that stack's `navigation`,
 * so its detail routes open in the pane and any other route bubbles up to the root stack.
 */
export function ListDetailNavigator({ route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const ListScreen = routes[route.name];

  function renderPanes({ state, descriptors, children }) {
    const { navigation } = descriptors[state.routes[0].key];
    return (
      <View style={styles.panes}>
        <View style={styles.listPane}>
          <NavigationContext value={navigation}>
            <ListScreen navigation={navigation} route={route} />
          </NavigationContext>
        </View>
        <View style={styles.detailPane}>
          <DetailPaneContext value>{children}</DetailPaneContext>
        </View>
      </View>
    );
  }

  return (
    <Stack.Navigator
      screenLayout={renderKeyedScreen}
      layout={renderPanes}
      screenOptions={{ headerShown: false, animation: "none" }}
    >
      <Stack.Screen name="NoSelection">
        {() => (
          <EmptyState
            icon={DESTINATIONS[route.name].icon}
            title={t("navigation.noSelectionTitle")}
            message={t("navigation.noSelectionMessage")}
          />
        )}
      </Stack.Screen>
      {DETAIL_ROUTE_NAMES[route.name]
        .filter((name) => name in routes)
        .map((name) => (
          <Stack.Screen key={name} name={name} component={routes[name]} />
        ))}
    </Stack.Navigator>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: "38%", minWidth: 340, borderEndWidth: 1, borderColor: colors.divider },
  detailPane: { flex: 1 },
}));
