import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AvatarGroup,
  Banner,
  Button,
  Card,
  Column,
  Row,
  Screen,
  TabStrip,
  Text,
} from "../../components/common";
import { RoundMap } from "../../components/map/RoundMap";
import { RoundProgressBar } from "../../components/rounds/RoundProgressBar";
import { RoundStatusChip } from "../../components/rounds/RoundStatusChip";
import { ShowDistancesButton } from "../../components/rounds/ShowDistancesButton";
import { StopList } from "../../components/rounds/StopList";
import { useOpenStop } from "../../components/rounds/useOpenStop";
import { useRoundText } from "../../components/rounds/useRoundText";
import { isOfficeRole } from "../../domain/roles";
import { findNextStop, isStopStarted } from "../../domain/stops";
import { useFormat } from "../../hooks/useFormat";
import { useRound } from "../../queries/rounds";
import { useCurrentUser } from "../../queries/users";

const VIEWS = ["list", "map"];

export function RoundDetailScreen({ navigation, route }) {
  const { roundId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const user = useCurrentUser();
  const roundQuery = useRound(roundId);
  const [view, setView] = useState("list");
  const round = roundQuery.data;
  const nextStop = round && findNextStop(round.stops);
  const tabs = VIEWS.map((value) => ({ value, label: t(`rounds.detail.${value}`) }));

  const editAction = {
    icon: "create-outline",
    label: t("rounds.detail.edit"),
    onPress: () => navigation.navigate("RoundEditor", { roundId }),
  };
  const isWorkingOnRound = Boolean(nextStop) && round.technician_ids.includes(user.id);

  function renderFooter() {
    if (isWorkingOnRound) return <NextStopButton stop={nextStop} round={round} />;
    return isOfficeRole(user.role) && <Button isFlexible {...editAction} />;
  }

  return (
    <Screen
      title={round?.name ?? t("rounds.round")}
      subtitle={round && formatDate(round.date, "weekday")}
      layout={view === "map" ? "fixed" : "scroll"}
      action={isWorkingOnRound && isOfficeRole(user.role) ? editAction : undefined}
      toolbar={round && <TabStrip tabs={tabs} value={view} onChange={setView} />}
      footer={round && renderFooter()}
      query={roundQuery}
    >
      {() =>
        view === "map" ? (
          <RoundMap stops={round.stops} />
        ) : (
          <RoundOverview round={round} nextStopId={nextStop?.id} />
        )
      }
    </Screen>
  );
}

function RoundOverview({ round, nextStopId }) {
  const { t } = useTranslation();
  const { formatProgress, formatTechnicians, listTechnicianNames } = useRoundText();
  return (
    <>
      <Card>
        <Row isSpread isWrapping>
          <Text variant="section">{formatProgress(round)}</Text>
          <RoundStatusChip status={round.status} />
        </Row>
        <RoundProgressBar round={round} />
        <Row>
          <AvatarGroup names={listTechnicianNames(round.technician_ids)} />
          <Column isFlexible>
            <Text variant="caption">{formatTechnicians(round.technician_ids)}</Text>
          </Column>
        </Row>
      </Card>
      {round.stops.length > 0 ? (
        <StopList round={round} nextStopId={nextStopId} />
      ) : (
        <Banner message={t("rounds.detail.noStops")} />
      )}
      <ShowDistancesButton stops={round.stops} />
    </>
  );
}

function NextStopButton({ stop, round }) {
  const { t } = useTranslation();
  const { openStop, isStarting } = useOpenStop();
  const labelKey = isStopStarted(stop.state) ? "continueNumber" : "startNumber";
  return (
    <Button
      isFlexible
      icon="play"
      label={t(`rounds.stop.${labelKey}`, { number: round.stops.indexOf(stop) + 1 })}
      isLoading={isStarting}
      onPress={() => openStop(stop, round)}
    />
  );
}
