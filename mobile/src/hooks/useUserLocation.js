import { useQuery, useQueryClient } from "@tanstack/react-query";
import * as Location from "expo-location";
import { useTranslation } from "react-i18next";

import { showToast } from "../components/common/Toast";

const QUERY_KEY = ["userLocation"];
const REFRESH_INTERVAL_MS = 60_000;

async function readLocation(options) {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    ...options,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

async function readLocationIfPermitted() {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  const location = granted ? await readLocation({ mayShowUserSettingsDialog: false }) : null;
  return { location, isBlocked: !granted && !canAskAgain };
}

/**
 * `location` is `{ lat, lng }`, or null without permission or a position. The hook never prompts:
 * call `requestLocation` from a tap. It resolves with a fresh location, or with null after telling
 * the user why there is none. `canRequest` says whether such a tap may reveal a missing location.
 */
export function useUserLocation() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readLocationIfPermitted,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  /** @param {Location.LocationOptions} [options] */
  async function requestLocation(options) {
    try {
      const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
      const location = granted ? await readLocation(options) : null;
      queryClient.setQueryData(QUERY_KEY, { location, isBlocked: !granted && !canAskAgain });
      if (!granted) showToast(t("rounds.locationDenied"), "warning");
      return location;
    } catch {
      showToast(t("rounds.locationUnavailable"), "warning");
      return null;
    }
  }

  const location = data?.location ?? null;
  return { location, canRequest: !isPending && !location && !data?.isBlocked, requestLocation };
}
