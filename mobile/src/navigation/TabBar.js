import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Logo, Text, Touchable } from "../components/common";
import { useIsTablet } from "../hooks/useIsTablet";
import { createUseStyles, useTheme } from "../styles";
import { DESTINATIONS } from "./menus";

const SCAN_BUTTON_SIZE = 62;

function Tab({ routeName, isSelected, isInRail, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { icon, labelKey } = DESTINATIONS[routeName];
  const color = isSelected ? "brandText" : "textSecondary";
  const isScan = routeName === "Scan";
  return (
    <Touchable
      role="tab"
      accessibilityLabel={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isInRail ? styles.railTab : styles.barTab,
        isInRail && isSelected && styles.selectedRailTab,
      ]}
    >
      {isScan ? (
        <View style={[styles.scanButton, !isInRail && styles.raised]}>
          <Icon name={icon} size="large" color="onBrand" />
        </View>
      ) : (
        <>
          <Icon name={isSelected ? icon : `${icon}-outline`} size="large" color={color} />
          <Text variant="tabLabel" color={color} align="center" numberOfLines={1}>
            {t(labelKey)}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** Bottom tabs with Scan raised in the centre, or a side rail on a tablet. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const isTablet = useIsTablet();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectRoute(route) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={
        isTablet
          ? [styles.rail, { paddingTop: insets.top + spacing.lg }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isTablet && (
        <View style={styles.logo}>
          <Logo size={44} />
        </View>
      )}
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          isInRail={isTablet}
          onPress={() => selectRoute(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, spacing }) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rail: {
    width: 100,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  logo: { alignItems: "center", paddingBottom: spacing.lg },
  tab: { alignItems: "center", justifyContent: "center", gap: spacing.xxs },
  barTab: { flex: 1, minHeight: 64 },
  railTab: { minHeight: 76, borderRadius: radii.button },
  selectedRailTab: { backgroundColor: colors.brandTint },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
  raised: { marginTop: -spacing.xxl },
}));
