import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconButton } from "../../../components/common";
import { getDistanceMetres, hasCoordinates } from "../../../domain/geography";
import { useUserLocation } from "../../../hooks/useUserLocation";
import { SiteListSheet } from "./SiteListSheet";

const NEAREST_SITE_COUNT = 20;

function listNearestSites(places, location) {
  const sites = places
    .filter((place) => place.kind === "site" && hasCoordinates(place))
    .map((site) => ({ ...site, distance: getDistanceMetres(location, site) }));
  return sortBy(sites, "distance").slice(0, NEAREST_SITE_COUNT);
}

/** "Near me" needs a known location. The locate button asks for one, unless that is blocked. */
export function NearMeButton({ places, onLocate, onSelect }) {
  const { t } = useTranslation();
  const { location, canRequest, requestLocation } = useUserLocation();
  const [isListOpen, setIsListOpen] = useState(false);
  if (!location && !canRequest) return null;

  async function locateUser() {
    const freshLocation = await requestLocation();
    if (freshLocation) onLocate(freshLocation);
  }

  return (
    <>
      <IconButton icon="locate" label={t("map.locate")} onPress={locateUser} />
      {location && (
        <Button size="compact" label={t("map.nearMe")} onPress={() => setIsListOpen(true)} />
      )}
      {location && isListOpen && (
        <SiteListSheet
          title={t("map.nearMe")}
          sites={listNearestSites(places, location)}
          onSelect={(site) => {
            setIsListOpen(false);
            onSelect(site);
          }}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
