import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the screen is focused, Android's back button calls `onBack`, if set, instead of leaving. */
export function useAndroidBack(onBack) {
  const isActive = useIsFocused() && Boolean(onBack) && Platform.OS === "android";
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
