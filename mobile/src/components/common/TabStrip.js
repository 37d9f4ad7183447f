import { ScrollView } from "react-native";

import { createUseStyles } from "../../styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// More tabs than this share the width, so that the last one is not hidden on a phone.
const MAX_PADDED_TAB_COUNT = 4;

/** Tabs within a screen. `tabs` is a list of `{ value, label }`. */
export function TabStrip({ tabs, value, onChange }) {
  const styles = useStyles();
  const isDense = tabs.length > MAX_PADDED_TAB_COUNT;
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, isDense && styles.denseContent]}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            accessibilityLabel={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isDense && styles.denseTab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="chip"
              color={isSelected ? "onBrand" : "textSecondary"}
              style={styles.label}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing, typography }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  content: { gap: spacing.xxs, paddingHorizontal: spacing.page },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: radii.tile,
  },
  denseContent: { flexGrow: 1, gap: 0 },
  denseTab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  selectedTab: { backgroundColor: colors.brand },
  label: { fontSize: typography.caption.fontSize },
}));
