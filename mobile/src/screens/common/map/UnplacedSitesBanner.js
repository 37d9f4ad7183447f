import { useNavigation } from "@react-navigation/native";
import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/common";
import { hasCoordinates } from "../../../domain/geography";
import { isOfficeRole } from "../../../domain/roles";
import { useCurrentUser } from "../../../queries/users";
import { SiteListSheet } from "./SiteListSheet";

/** Counts the sites that have no pin. The office places one from the list; others open it. */
export function UnplacedSitesBanner({ places }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPlace = isOfficeRole(useCurrentUser().role);
  const [isListOpen, setIsListOpen] = useState(false);
  const sites = places.filter((place) => !hasCoordinates(place));
  if (sites.length === 0) return null;

  function openSite(site) {
    setIsListOpen(false);
    navigation.navigate(canPlace ? "SiteLocation" : "SiteDetail", { siteId: site.id });
  }

  return (
    <>
      <Banner
        icon="location-outline"
        message={t("map.unplacedCount", { count: sites.length })}
        action={{ label: t("map.showUnplaced"), onPress: () => setIsListOpen(true) }}
      />
      {isListOpen && (
        <SiteListSheet
          title={t("map.notPlaced")}
          hint={t(canPlace ? "map.placeHint" : "map.unplacedHint")}
          sites={sortBy(sites, "name")}
          onSelect={openSite}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
