import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { showToast } from "../components/common/Toast";
import { buildDirectionsUrl } from "../domain/geography";

/** Returns a function that opens the phone's maps app for `{ lat, lng, address }`. */
export function useDirections() {
  const { t } = useTranslation();

  return async function openDirections(destination) {
    try {
      await Linking.openURL(buildDirectionsUrl(destination, Platform.OS));
    } catch {
      showToast(t("rounds.directionsFailed"), "error");
    }
  };
}
