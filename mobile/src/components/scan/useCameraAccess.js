import { PermissionStatus, useCameraPermissions } from "expo-camera";
import { useEffect, useRef } from "react";
import { AppState } from "react-native";

/** Asks for the camera once `isNeeded`, and notices a change made in the system settings. */
export function useCameraAccess(isNeeded) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const hasAskedRef = useRef(false);
  const isUndetermined = permission?.status === PermissionStatus.UNDETERMINED;

  useEffect(() => {
    if (isNeeded && isUndetermined && !hasAskedRef.current) {
      hasAskedRef.current = true;
      requestPermission();
    }
  }, [isNeeded, isUndetermined, requestPermission]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    isGranted: Boolean(permission?.granted),
    isDenied: permission?.status === PermissionStatus.DENIED,
    canAskAgain: Boolean(permission?.canAskAgain),
    requestPermission,
  };
}
