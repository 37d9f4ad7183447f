import { useTranslation } from "react-i18next";
import { I18nManager } from "react-native";

/** Returns the language's direction and the `textAlign` values of a line's start and end. */
export function useDirection() {
  const { i18n } = useTranslation();
  const direction = i18n.dir();
  const isRtl = direction === "rtl";
  // Text already swaps "left" and "right" while I18nManager.isRTL is set.
  const isStartLeft = isRtl === Boolean(I18nManager.isRTL);
  return {
    direction,
    isRtl,
    textAlignStart: isStartLeft ? "left" : "right",
    textAlignEnd: isStartLeft ? "right" : "left",
  };
}
