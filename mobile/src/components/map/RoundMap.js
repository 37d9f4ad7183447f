import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { hasCoordinates } from "../../domain/geography";
import { useUserLocation } from "../../hooks/useUserLocation";
import { Banner, EmptyState } from "../common";
import { STOP_STATE_APPEARANCES } from "../rounds/StopRow";
import { MapCard } from "./MapCard";
import { SiteCard } from "./SiteCard";

function buildStopPins(stops) {
  return stops
    .map((stop, index) => ({
      id: stop.id,
      lat: stop.site.lat,
      lng: stop.site.lng,
      title: stop.site.name,
      label: String(index + 1),
      tone: stop.state === "planned" ? "brand" : STOP_STATE_APPEARANCES[stop.state].tone,
    }))
    .filter(hasCoordinates);
}

/** A round's stops as numbered pins. Each stop has its `site` and `state`. */
export function RoundMap({ stops }) {
  const { t } = useTranslation();
  const { location } = useUserLocation();
  const [selectedStopId, setSelectedStopId] = useState(null);
  const pins = useMemo(() => buildStopPins(stops), [stops]);
  const selectedStop = stops.find((stop) => stop.id === selectedStopId);
  const unplacedCount = stops.length - pins.length;
  const clearSelection = () => setSelectedStopId(null);

  if (pins.length === 0) {
    return <EmptyState icon="map" title={t("map.emptyTitle")} message={t("map.unplacedHint")} />;
  }
  return (
    <>
      {unplacedCount > 0 && !selectedStop && (
        <Banner message={t("map.unplacedCount", { count: unplacedCount })} />
      )}
      <MapCard
        pins={pins}
        selectedPinId={selectedStopId}
        userLocation={location}
        onPinPress={setSelectedStopId}
        onMapPress={clearSelection}
      />
      {selectedStop && <SiteCard siteId={selectedStop.site_id} onClose={clearSelection} />}
    </>
  );
}
