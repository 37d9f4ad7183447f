import { useWindowDimensions } from "react-native";

import { sizes } from "../styles/tokens";

/** A phone in landscape is as wide as a tablet, so the height counts too. */
export function useIsTablet() {
  const { width, height } = useWindowDimensions();
  return width >= sizes.tabletMinWidth && height >= sizes.tabletMinHeight;
}
