import { SvgXml } from "react-native-svg";

import { useTheme } from "../../styles";
import { buildLogoSvg } from "../../styles/logo";

/** `isOnBrand` inverts the colours, for a violet background. */
export function Logo({ size = 72, isOnBrand }) {
  const { colors } = useTheme();
  const invertedColors = isOnBrand
    ? { tileColor: colors.onBrand, markColor: colors.brandDeep }
    : {};
  return <SvgXml aria-hidden xml={buildLogoSvg({ size, ...invertedColors })} />;
}
