import * as Haptics from "expo-haptics";

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {"selection" | "success" | "warning" | "error"} kind */
export function playHaptic(kind) {
  HAPTIC_PLAYERS[kind]();
}
