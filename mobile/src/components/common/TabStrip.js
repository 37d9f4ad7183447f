import { ScrollView } from "react-native";

import { createUseStyles } from "../../styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Tabs within a screen. `tabs` is a list of `{ value, label }`. */
export function TabStrip({ tabs, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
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
            style={[styles.tab, isSelected && styles.selectedTab]}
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
  selectedTab: { backgroundColor: colors.brand },
  label: { fontSize: typography.caption.fontSize },
}));
