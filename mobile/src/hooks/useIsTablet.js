import { useWindowDimensions } from "react-native";

import { sizes } from "../styles/tokens";

export function useIsTablet() {
  return useWindowDimensions().width >= sizes.tabletMinWidth;
}
