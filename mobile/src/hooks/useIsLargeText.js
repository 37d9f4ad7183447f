import { useWindowDimensions } from "react-native";

// Above this system font scale, a title no longer fits beside a chip on a phone.
const MAX_REGULAR_FONT_SCALE = 1.3;

export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
