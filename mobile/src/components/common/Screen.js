import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createUseStyles, useTheme } from "../../styles";
import { Column, Row } from "./Layout";
import { ScreenHeader } from "./ScreenHeader";
import { QueryState } from "./StateViews";

/**
 * The frame of every screen. `layout` is "scroll" (padded and scrolling), "list" (for a CardList)
 * or "fixed" (padded, for maps and canvases). `toolbar` stays under the header and `footer` above
 * the keyboard. With `query`, `children` is a function of its data.
 */
export function Screen({
  layout = "scroll",
  toolbar,
  footer,
  query,
  scrollRef,
  isNarrow,
  isWide,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isAboveTabBar = tabBarHeight > 0;
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const widthStyle = [!isWide && styles.centered, isNarrow && styles.narrow];
  const isShowingQueryState = query !== undefined && (query.data ?? null) === null;
  const content = query ? <QueryState query={query}>{children}</QueryState> : children;

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
    >
      <View style={[styles.body, widthStyle]}>
        <ScreenHeader {...headerProps} />
        {Boolean(toolbar) && <Column style={styles.toolbar}>{toolbar}</Column>}
        {layout === "scroll" || isShowingQueryState ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <Column style={styles.scrollColumn}>{content}</Column>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.body, layout === "fixed" && styles.fixedContent]}>{content}</View>
        )}
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: isAboveTabBar ? tabBarHeight : bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            // The Scan button rises over the top edge of the tab bar.
            style={[
              styles.footer,
              { paddingBottom: isAboveTabBar ? spacing.xl : bottomInset + spacing.md },
            ]}
          >
            <Row gap="md" style={[widthStyle, styles.footerRow]}>
              {footer}
            </Row>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { width: "100%", maxWidth: sizes.contentMaxWidth, alignSelf: "center" },
  narrow: { maxWidth: sizes.formMaxWidth },
  body: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  scrollContent: { flexGrow: 1 },
  scrollColumn: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.xxl },
  fixedContent: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerRow: { alignItems: "stretch", paddingHorizontal: spacing.page },
}));
