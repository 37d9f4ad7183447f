import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createUseStyles, useTheme } from "../../styles";
import { IconButton, Row, SheetPanel, Text } from "../common";
import { SyncBadge } from "../common/SyncBadge";

const FRAME_SIZE = 250;

/** Draws the scanner's header, frame and `panel` over `camera`. */
export function Viewfinder({ title, hint, camera, controls, panel, hasSyncBadge, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) > 0;
  // The Scan button rises over the top edge of the tab bar.
  const paddingBottom = isAboveTabBar ? spacing.xxl : insets.bottom + spacing.lg;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {camera}
      <Row gap="md" style={styles.header}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            variant="camera"
            label={t("common.back")}
            onPress={onBack}
          />
        )}
        <Text
          role="heading"
          variant={onBack ? "section" : "pageTitle"}
          color="onBrand"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {hasSyncBadge && <SyncBadge />}
      </Row>
      <View style={styles.target}>
        <View style={styles.frame} />
        {!panel && (
          <Text variant="captionStrong" color="onBrand" align="center" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      {panel ? (
        <SheetPanel style={[styles.panel, { paddingBottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.panelContent}>
            {panel}
          </ScrollView>
        </SheetPanel>
      ) : (
        <Row gap="md" style={[styles.controls, { paddingBottom: paddingBottom + spacing.md }]}>
          {controls}
        </Row>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  header: { minHeight: 72, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  title: { flex: 1, textShadowColor: colors.ink, textShadowRadius: 8 },
  target: {
    flex: 1,
    gap: spacing.xl,
    padding: spacing.page,
    alignItems: "center",
    justifyContent: "center",
  },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    flexShrink: 1,
    borderWidth: 4,
    borderRadius: radii.sheet,
    borderColor: colors.onBrand,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    overflow: "hidden",
    backgroundColor: colors.cameraControl,
  },
  controls: { paddingHorizontal: spacing.page, alignItems: "stretch", justifyContent: "center" },
  panel: { width: "100%", maxWidth: sizes.formMaxWidth, maxHeight: "75%", alignSelf: "center" },
  panelContent: { flexGrow: 0 },
}));
