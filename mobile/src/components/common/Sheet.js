import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDirection } from "../../hooks/useDirection";
import { useIsTablet } from "../../hooks/useIsTablet";
import { createUseStyles, useTheme } from "../../styles";
import { AppModal } from "./AppModal";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { SideInsets } from "./SideInsets";
import { Text } from "./Text";
import { ModalToast } from "./Toast";

/** The rounded surface of a sheet, for a panel that is part of a screen and not modal. */
export function SheetPanel({ style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <Column style={[styles.panel, style]} {...viewProps}>
      <View style={styles.handle} />
      {children}
    </Column>
  );
}

/** A modal bottom sheet, centred on a tablet. `layout="list"` gives a CardList a fixed height. */
export function Sheet({ isVisible, title, onClose, layout = "scroll", toolbar, footer, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { t } = useTranslation();
  const { direction } = useDirection();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isMotionReduced = useReducedMotion();
  if (!isVisible) return null;

  return (
    <AppModal
      transparent
      aria-label={title}
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SideInsets
          dir={direction}
          onAccessibilityEscape={onClose}
          style={[
            styles.frame,
            isTablet && styles.tabletFrame,
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          <SheetPanel
            style={[
              styles.sheet,
              layout === "list" && styles.listSheet,
              isTablet ? styles.tabletSheet : { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <Row style={styles.padded}>
              <Text role="heading" variant="section" style={styles.flexible}>
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </Row>
            {Boolean(toolbar) && <Column style={styles.padded}>{toolbar}</Column>}
            {layout === "list" ? (
              <View style={styles.flexible}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollArea}>
                <Column style={styles.padded}>{children}</Column>
              </ScrollView>
            )}
            {Boolean(footer) && (
              <Row gap="md" style={styles.padded}>
                {footer}
              </Row>
            )}
          </SheetPanel>
          <ModalToast />
        </SideInsets>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  panel: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { justifyContent: "flex-end", pointerEvents: "box-none" },
  tabletFrame: { justifyContent: "center", paddingBottom: spacing.xl },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.formMaxWidth,
    alignSelf: "center",
    paddingHorizontal: 0,
  },
  listSheet: { height: 680 },
  tabletSheet: { borderRadius: radii.sheet },
  padded: { paddingHorizontal: spacing.page },
  flexible: { flex: 1 },
  scrollArea: { flexGrow: 0 },
}));
