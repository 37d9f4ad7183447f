import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, EmptyState, Row, Screen, Skeleton, StatusChip } from "../../components/common";
import { SitePickerSheet } from "../../components/forms/SitePicker";
import { MapCard } from "../../components/map/MapCard";
import { SiteCard } from "../../components/map/SiteCard";
import { hasCoordinates } from "../../domain/geography";
import { useUserLocation } from "../../hooks/useUserLocation";
import { useMapPlaces } from "../../queries/mapPlaces";
import { useHasFinishedFirstPull } from "../../queries/syncState";
import { useToday } from "../../queries/useToday";
import { createUseStyles } from "../../styles";
import { NearMeButton } from "./map/NearMeButton";
import { buildPlacePins } from "./map/placePins";
import { UnplacedSitesBanner } from "./map/UnplacedSitesBanner";

const LEGEND_TONES = ["error", "warning", "brand"];

function MapLegend() {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap="xs">
      {LEGEND_TONES.map((tone) => (
        <StatusChip key={tone} icon="ellipse" tone={tone} label={t(`map.legend.${tone}`)} />
      ))}
    </Row>
  );
}

function NoPinsState({ places }) {
  const { t } = useTranslation();
  const hasFinishedFirstPull = useHasFinishedFirstPull();
  if (!hasFinishedFirstPull) return <Skeleton />;
  return (
    <EmptyState icon="map" title={t("map.emptyTitle")} message={t("map.unplacedHint")}>
      <UnplacedSitesBanner places={places} />
    </EmptyState>
  );
}

export function MapScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const { location } = useUserLocation();
  const placesQuery = useMapPlaces({ today, isEnabled: useIsFocused() });
  const places = placesQuery.data;
  const pins = useMemo(() => buildPlacePins(places ?? [], today), [places, today]);
  const [selectedId, setSelectedId] = useState(null);
  const [center, setCenter] = useState(null);
  const [isSearching, setIsSearching] = useState(false);
  const selectedPlace = places?.find((place) => place.id === selectedId);
  const clearSelection = () => setSelectedId(null);

  function showSite(site) {
    setIsSearching(false);
    setSelectedId(site.id);
    if (hasCoordinates(site)) setCenter({ lat: site.lat, lng: site.lng });
  }

  if (pins.length === 0) {
    return (
      <Screen title={t("map.title")} query={placesQuery}>
        {() => <NoPinsState places={places} />}
      </Screen>
    );
  }
  return (
    <Screen
      isWide
      layout="fixed"
      title={t("map.title")}
      action={{ icon: "search", label: t("map.findSite"), onPress: () => setIsSearching(true) }}
    >
      {!selectedPlace && <UnplacedSitesBanner places={places} />}
      <MapCard
        pins={pins}
        selectedPinId={selectedId}
        userLocation={location}
        center={center}
        onPinPress={setSelectedId}
        onMapPress={clearSelection}
      >
        <NearMeButton places={places} onLocate={setCenter} onSelect={showSite} />
      </MapCard>
      <Column style={styles.details}>
        {selectedPlace ? (
          <SiteCard siteId={selectedPlace.site_id} systemId={selectedId} onClose={clearSelection} />
        ) : (
          <MapLegend />
        )}
      </Column>
      {isSearching && (
        <SitePickerSheet
          title={t("map.findSite")}
          selectedIds={[selectedId]}
          onSelect={showSite}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Screen>
  );
}

// The Scan button rises over the top edge of the tab bar.
const useStyles = createUseStyles(({ spacing }) => ({ details: { paddingBottom: spacing.md } }));
