import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { create } from "zustand";

import { createUseStyles, useTheme } from "../../styles";
import { getErrorMessage } from "../../utils/errorMessages";
import { TONE_ICONS } from "./Banner";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

const VISIBILITY_TIME_MS = 3000;
const PROBLEM_VISIBILITY_TIME_MS = 6000;

const useToastState = create(() => ({ visibleToast: null, openModalCount: 0 }));

function addOpenModals(count) {
  useToastState.setState(({ openModalCount }) => ({ openModalCount: openModalCount + count }));
}

function ToastCard({ message, tone }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} />
      <Text variant="captionStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

function RootToast(toastProps) {
  const isUnderModal = useToastState((state) => state.openModalCount > 0);
  return isUnderModal ? null : <ToastCard {...toastProps} />;
}

const TOAST_CONFIG = {
  notice: ({ text1, props }) => <RootToast message={text1} tone={props.tone} />,
};

export function ToastHost() {
  const { spacing } = useTheme();
  return (
    <Toast
      swipeable={false}
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + spacing.sm}
    />
  );
}

/**
 * Shows the current toast inside a Modal, which covers ToastHost. A second ToastHost there would
 * lose a toast that is shown just before the Modal closes.
 */
export function ModalToast() {
  const styles = useStyles();
  const { spacing } = useTheme();
  const top = useSafeAreaInsets().top + spacing.sm;
  const visibleToast = useToastState((state) => state.visibleToast);
  useEffect(() => {
    addOpenModals(1);
    return () => addOpenModals(-1);
  }, []);
  if (!visibleToast) return null;
  return (
    <View style={[styles.modalLayer, { top }]}>
      <ToastCard {...visibleToast} />
    </View>
  );
}

export function showToast(message, tone = "success") {
  const isProblem = tone === "error" || tone === "warning";
  Toast.show({
    type: "notice",
    text1: message,
    props: { tone },
    visibilityTime: isProblem ? PROBLEM_VISIBILITY_TIME_MS : VISIBILITY_TIME_MS,
    onShow: () => useToastState.setState({ visibleToast: { message, tone } }),
    onHide: () => useToastState.setState({ visibleToast: null }),
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), "error");
}

const useStyles = createUseStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    // The header's buttons stay usable under a toast.
    pointerEvents: "none",
    width: "92%",
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1 },
  modalLayer: { position: "absolute", width: "100%", alignItems: "center", pointerEvents: "none" },
}));
