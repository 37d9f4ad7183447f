import { useTranslation } from "react-i18next";

import { hasCoordinates } from "../../domain/geography";
import { useUserLocation } from "../../hooks/useUserLocation";
import { Button } from "../common";

/** The tap that asks for location. Hidden when it would reveal no distance. */
export function ShowDistancesButton({ stops }) {
  const { t } = useTranslation();
  const { canRequest, requestLocation } = useUserLocation();
  if (!canRequest || !stops.some((stop) => hasCoordinates(stop.site))) return null;
  return (
    <Button
      variant="text"
      icon="locate-outline"
      label={t("rounds.showDistances")}
      onPress={() => requestLocation()}
    />
  );
}
