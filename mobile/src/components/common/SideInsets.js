import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills its parent, clear of the notch and the system buttons of a phone in landscape. */
export function SideInsets({ style, ...viewProps }) {
  const { left, right } = useSafeAreaInsets();
  // Equal on both sides, because a right-to-left layout swaps paddingLeft and paddingRight.
  const paddingHorizontal = Math.max(left, right);
  return <View style={[{ flex: 1, paddingHorizontal }, style]} {...viewProps} />;
}
