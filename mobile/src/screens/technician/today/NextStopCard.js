import { useTranslation } from "react-i18next";

import { Button, HeroCard, Row } from "../../../components/common";
import { useOpenStop } from "../../../components/rounds/useOpenStop";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { canGetDirections } from "../../../domain/geography";
import { isStopStarted } from "../../../domain/stops";
import { useDirections } from "../../../hooks/useDirections";
import { useUserLocation } from "../../../hooks/useUserLocation";
import { useStopCoverage } from "../../../queries/roundPlanning";
import { joinDetails } from "../../../utils/formatter";

export function NextStopCard({ stop, round }) {
  const { t } = useTranslation();
  const { formatWindow, formatDistanceTo } = useRoundText();
  const { location } = useUserLocation();
  const { openStop, isStarting } = useOpenStop();
  const openDirections = useDirections();
  const coverage = useStopCoverage(stop, round.date);
  const isStarted = isStopStarted(stop.state);
  const { site } = stop;

  return (
    <HeroCard
      eyebrow={joinDetails(
        t(isStarted ? "rounds.today.currentStop" : "rounds.today.nextStop"),
        formatWindow(stop),
      )}
      title={site.name}
      subtitle={joinDetails(
        site.address,
        formatDistanceTo(site, location),
        !isStarted && coverage && t("rounds.deviceCount", { count: coverage.equipment.length }),
      )}
    >
      <Row>
        <Button
          isFlexible
          variant="onBrand"
          icon="play"
          label={t(isStarted ? "rounds.stop.continue" : "rounds.stop.start")}
          isLoading={isStarting}
          onPress={() => openStop(stop, round)}
        />
        {canGetDirections(site) && (
          <Button
            isFlexible
            variant="onBrandTinted"
            icon="navigate"
            label={t("rounds.stop.directions")}
            onPress={() => openDirections(site)}
          />
        )}
      </Row>
    </HeroCard>
  );
}
