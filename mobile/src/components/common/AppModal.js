import { useEffect, useLayoutEffect, useState } from "react";
import { Modal, Platform } from "react-native";

// Longer than the animation with which iOS dismisses a modal.
const DISMISSAL_DURATION_MS = 400;

const iosModals = { presentedCount: 0, dismissalEndTime: 0 };

function getDismissalDelayMs() {
  return Math.max(0, iosModals.dismissalEndTime - Date.now());
}

/**
 * A Modal that is open while mounted. iOS ignores a modal that is presented during the dismissal
 * of another, and React Native does not try again, so this one waits for the dismissal to end.
 */
export function AppModal(modalProps) {
  // A modal that is presented now may unmount in the commit that mounts this one.
  const [isPresentable, setIsPresentable] = useState(
    () => iosModals.presentedCount === 0 && getDismissalDelayMs() === 0,
  );
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (isPresentable) return undefined;
    const timer = setTimeout(() => setIsPresentable(true), getDismissalDelayMs());
    return () => clearTimeout(timer);
  }, [isPresentable]);

  useLayoutEffect(() => {
    if (!isPresented || Platform.OS !== "ios") return undefined;
    iosModals.presentedCount += 1;
    return () => {
      iosModals.presentedCount -= 1;
      iosModals.dismissalEndTime = Date.now() + DISMISSAL_DURATION_MS;
    };
  }, [isPresented]);

  if (!isPresentable) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onShow={() => setIsPresented(true)}
      {...modalProps}
    />
  );
}
