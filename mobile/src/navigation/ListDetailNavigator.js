import { NavigationContext } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../components/common";
import { DetailPaneContext, SelectedRecordContext } from "../context/DetailPaneContext";
import { createUseStyles } from "../styles";
import { DESTINATIONS, DETAIL_ROUTE_NAMES } from "./menus";
import { routes } from "./routes";

const Stack = createNativeStackNavigator();

/** Remounts a detail screen when the list selects another record, so that no state carries over. */
function renderKeyedScreen({ route, children }) {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

/** The list's detail routes replace the pane's stack; any other route bubbles up to the root. */
function ListPane({ route, paneNavigation, selectedRoute }) {
  const ListScreen = routes[route.name];
  const navigation = useMemo(() => {
    function navigate(name, params) {
      if (DETAIL_ROUTE_NAMES[route.name].includes(name)) {
        paneNavigation.reset({ routes: [paneNavigation.getState().routes[0], { name, params }] });
      } else {
        paneNavigation.navigate(name, params);
      }
    }
    return { ...paneNavigation, navigate };
  }, [paneNavigation, route.name]);
  // The only parameter of a detail route is its record's id.
  const [selectedId = null] = Object.values(selectedRoute?.params ?? {});

  return (
    <NavigationContext value={navigation}>
      <SelectedRecordContext value={selectedId}>
        <ListScreen navigation={navigation} route={route} />
      </SelectedRecordContext>
    </NavigationContext>
  );
}

/** Shows a list tab beside a stack of its detail screens. */
export function ListDetailNavigator({ route }) {
  const styles = useStyles();
  const { t } = useTranslation();

  function renderPanes({ state, descriptors, children }) {
    const { navigation } = descriptors[state.routes[0].key];
    return (
      <View style={styles.panes}>
        <View style={styles.listPane}>
          <ListPane route={route} paneNavigation={navigation} selectedRoute={state.routes[1]} />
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
      {DETAIL_ROUTE_NAMES[route.name].map((name) => (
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
